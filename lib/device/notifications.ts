import * as Notifications from "expo-notifications";

import type { NotificationsAdapter } from "@/lib/adapters";

const ALARM_ID = "crash-alarm";
const NOTICE_CHANNEL_ID = "ride-status";
const OK_ACTION_ID = "rider-ok";
const ALARM_SOUND = "alarm_tone.wav";

function registerChannelsAndActions(): Promise<unknown> {
  return Promise.allSettled([
    // Alarm usage sounds on the loudspeaker at alarm volume, also on a silenced phone.
    Notifications.setNotificationChannelAsync(ALARM_ID, {
      name: "Crash alarm",
      importance: Notifications.AndroidImportance.MAX,
      lockscreenVisibility: Notifications.AndroidNotificationVisibility.PUBLIC,
      bypassDnd: true,
      enableVibrate: true,
      sound: ALARM_SOUND,
      audioAttributes: {
        usage: Notifications.AndroidAudioUsage.ALARM,
        contentType: Notifications.AndroidAudioContentType.SONIFICATION,
      },
    }),
    Notifications.setNotificationChannelAsync(NOTICE_CHANNEL_ID, {
      name: "Protection and rescue status",
      importance: Notifications.AndroidImportance.HIGH,
      enableVibrate: true,
    }),
    Notifications.setNotificationCategoryAsync(ALARM_ID, [
      {
        identifier: OK_ACTION_ID,
        buttonTitle: "I’m OK",
        options: { opensAppToForeground: false, isAuthenticationRequired: false },
      },
    ]),
  ]);
}

export function createNotifications(): NotificationsAdapter {
  const registration = registerChannelsAndActions();

  // Without a handler, the system hides notifications while the app is in the foreground.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    async showAlarm({ title, body, hasOkAction }) {
      await registration;
      await Notifications.scheduleNotificationAsync({
        identifier: ALARM_ID,
        content: {
          title,
          body,
          sound: ALARM_SOUND,
          sticky: true,
          interruptionLevel: "timeSensitive",
          ...(hasOkAction && { categoryIdentifier: ALARM_ID }),
        },
        trigger: { channelId: ALARM_ID },
      });
    },
    async dismissAlarm() {
      // Keeps the order of a `showAlarm` that is still waiting for the registration.
      await registration;
      await Notifications.dismissNotificationAsync(ALARM_ID);
    },
    async showNotice(title, body) {
      await registration;
      await Notifications.scheduleNotificationAsync({
        content: { title, body, interruptionLevel: "timeSensitive" },
        trigger: { channelId: NOTICE_CHANNEL_ID },
      });
    },
    subscribeToOkAction(listener) {
      function handleResponse(response: Notifications.NotificationResponse | null): void {
        if (response?.actionIdentifier !== OK_ACTION_ID) return;
        Notifications.clearLastNotificationResponse();
        listener();
      }
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      // A tap that starts a killed app is emitted before any listener exists.
      handleResponse(Notifications.getLastNotificationResponse());
      return () => subscription.remove();
    },
  };
}
