/** The sounds, vibration and notifications that follow from an incident's state. */
import type { AlarmKind, NotificationsAdapter } from "@/lib/adapters";
import { runSafely } from "@/lib/run-safely";

import type { TripContext } from "../context";
import type { PhoneIncident } from "../types";
import { needsHelp } from "./incident-state";

type AlarmNotification = Parameters<NotificationsAdapter["showAlarm"]>[0];

interface StatusNotice {
  title: string;
  body: string;
}

const COUNTDOWN_NOTIFICATION: AlarmNotification = {
  title: "Crash detected. Are you OK?",
  body: 'Tap "I\'m OK" within 60 seconds, or Outrider raises the alert.',
  hasOkAction: true,
};

// After the countdown a cancel needs confirmation, so these two have no action.
const COMPOSER_NOTIFICATION: AlarmNotification = {
  title: "Send the emergency text",
  body: "Open Outrider and press Send to tell your contacts where you are, or call 112.",
  hasOkAction: false,
};

const UNDELIVERED_NOTIFICATION: AlarmNotification = {
  title: "Motorcycle crash: call 112",
  body: "This phone can't reach the rescue desk yet. It keeps trying.",
  hasOkAction: false,
};

function getAlarmKind(incident: PhoneIncident | null): AlarmKind | null {
  if (incident?.status === "countdown") return "countdown";
  return incident && needsHelp(incident) && !incident.isDelivered ? "bystander" : null;
}

function getAlarmNotification(incident: PhoneIncident | null): AlarmNotification | null {
  if (incident?.status === "countdown") return COUNTDOWN_NOTIFICATION;
  if (!incident || !needsHelp(incident)) return null;
  const hasPendingText = incident.contactTexts.some(({ status }) => status === "pending");
  if (incident.needsComposer && hasPendingText) return COMPOSER_NOTIFICATION;
  return incident.isDelivered ? null : UNDELIVERED_NOTIFICATION;
}

function getStatusNotice(incident: PhoneIncident): StatusNotice | null {
  switch (incident.status) {
    case "open":
      if (!incident.isDelivered) return null;
      return incident.isCovered
        ? { title: "Help is being contacted", body: "The rescue desk is about to call you." }
        : { title: "Alert logged", body: "You are outside the covered area. Call 112 for rescue." };
    case "calling":
      return { title: "The rescue desk is calling you", body: "Answer if you can." };
    case "rescue_sent":
      return { title: "Rescue is on its way", body: "Stay where you are if it is safe." };
    case "cancelled_by_rider":
      if (incident.isCancelPending) return null;
      return { title: "Alert cancelled", body: "You said that you are OK." };
    case "cancelled_movement":
      return { title: "Alert cancelled", body: "Outrider saw that you are moving again." };
    case "closed_ok":
      return { title: "Alert closed", body: "The rescue desk confirmed that you are OK." };
    case "countdown":
      return null;
  }
}

/** Starts, changes or stops the alarm. Each output fails on its own. */
export function updateAlarm(
  { adapters: { audio, vibration, notifications } }: TripContext,
  incident: PhoneIncident | null,
  previous: PhoneIncident | null,
): void {
  const alarmKind = getAlarmKind(incident);
  if (alarmKind !== getAlarmKind(previous)) {
    void runSafely("Setting the alarm sound", () =>
      alarmKind ? audio.startAlarm(alarmKind) : audio.stopAlarm(),
    );
    void runSafely("Setting the alarm vibration", () =>
      alarmKind === "countdown" ? vibration.startAlarm() : vibration.stopAlarm(),
    );
  }

  const notification = getAlarmNotification(incident);
  if (notification !== getAlarmNotification(previous)) {
    void runSafely("Setting the alarm notification", () =>
      notification ? notifications.showAlarm(notification) : notifications.dismissAlarm(),
    );
  }
}

function pushNotice(context: TripContext, { title, body }: StatusNotice): void {
  const riderId = context.getRider()?.id;
  if (!riderId) return;
  void runSafely("Sending a push message", () =>
    context.adapters.pushSender.send(riderId, title, body),
  );
}

export function pushStatusChange(
  context: TripContext,
  incident: PhoneIncident,
  previous: PhoneIncident,
): void {
  const notice = getStatusNotice(incident);
  if (notice && notice.title !== getStatusNotice(previous)?.title) pushNotice(context, notice);
}

/** For a rider who cancelled offline, closed the alert, and does not know of the dispatch. */
export function pushMissedDispatch(context: TripContext): void {
  pushNotice(context, {
    title: "Rescue was already sent",
    body: "Your cancellation reached the rescue desk too late. Call 112 to say that you are OK.",
  });
}
