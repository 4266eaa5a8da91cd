import type { Adapters, SmsResult } from "@/lib/adapters";

import { appendRecord, type PhoneStore } from "./phone-state";

type RecordingAdapters = Pick<
  Adapters,
  "sms" | "audio" | "vibration" | "notifications" | "pushSender" | "system"
>;

/** Output adapters that write what they are asked to do into `store`. */
export function createRecordingAdapters(
  store: PhoneStore,
  okActionListeners: Set<() => void>,
): RecordingAdapters {
  async function sendText(
    phoneNumbers: string[],
    body: string,
    isSilent: boolean,
  ): Promise<SmsResult> {
    const result = store.getState().smsResult;
    appendRecord(store, "textMessages", { phoneNumbers, body, isSilent, result });
    return result;
  }

  return {
    sms: {
      compose: (phoneNumbers, body) => sendText(phoneNumbers, body, false),
      canSendSilently: async () => store.getState().permissions.sms === "granted",
      sendSilently: (phoneNumber, body) => sendText([phoneNumber], body, true),
    },
    audio: {
      startAlarm: (alarm) => store.setState({ alarm }),
      stopAlarm: () => store.setState({ alarm: null }),
      playClip: (clip) => appendRecord(store, "clips", clip),
      speak: (text) => appendRecord(store, "spokenTexts", text),
      stopSpeaking() {},
    },
    vibration: {
      startAlarm: () => store.setState({ isVibrating: true }),
      stopAlarm: () => store.setState({ isVibrating: false }),
      playHaptic() {},
    },
    notifications: {
      showAlarm: async (alarmNotification) => store.setState({ alarmNotification }),
      dismissAlarm: async () => store.setState({ alarmNotification: null }),
      showNotice: async (title, body) => appendRecord(store, "notices", { title, body }),
      subscribeToOkAction(listener) {
        okActionListeners.add(listener);
        return () => okActionListeners.delete(listener);
      },
    },
    pushSender: {
      async send(riderId, title, body) {
        if (store.getState().isPushFailing) throw new Error("Push failed: isPushFailing is true");
        appendRecord(store, "pushMessages", { riderId, title, body });
      },
    },
    system: {
      dial: async (phoneNumber) => appendRecord(store, "dialledNumbers", phoneNumber),
      openUrl: async (url) => appendRecord(store, "openedUrls", url),
      shareFile: async (fileName, content) =>
        appendRecord(store, "sharedFiles", { fileName, content }),
      keepScreenAwake() {
        store.setState({ isScreenKeptAwake: true });
        return () => store.setState({ isScreenKeptAwake: false });
      },
      getRegionCode: () => "FR",
    },
  };
}
