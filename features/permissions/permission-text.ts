import type { IconName } from "@/components/ui/Icon";
import type { PermissionKind, PermissionStatus } from "@/lib/adapters";
import type { Tone } from "@/lib/theme";

interface PermissionText {
  title: string;
  icon: IconName;
  purpose: string;
  /** What the rider loses without the permission. */
  consequence: string;
  /** Replaces `consequence` for a particular status. */
  byStatus: Partial<Record<PermissionStatus, string>>;
}

export const PERMISSION_TEXTS: Record<PermissionKind, PermissionText> = {
  location: {
    title: "Location",
    icon: "crosshairs-gps",
    purpose: "With “Always”, rescue can find you even when your phone is locked in a pocket.",
    consequence:
      "You can’t start a protected ride without it: we wouldn’t know where to send help.",
    byStatus: {
      foreground_only:
        "Protected rides need “Always”, because your phone is locked while you ride. Change it in Settings.",
      approximate:
        "Rescue needs your exact position. Turn on precise location in Settings to start a protected ride.",
    },
  },
  motion: {
    title: "Motion",
    icon: "vibrate",
    purpose: "Your phone’s accelerometer is how we notice an impact or a fall.",
    consequence: "Crash detection is off without it. Navigation and sharing still work.",
    byStatus: {
      unavailable:
        "This phone has no motion sensor we can use, so crash detection is off. Navigation and sharing still work.",
    },
  },
  notifications: {
    title: "Notifications",
    icon: "bell-ring-outline",
    purpose: "After a fall, you can tap “I’m OK” straight from the lock screen.",
    consequence: "You’ll have to unlock your phone and open Outrider to stop a false alarm.",
    byStatus: {},
  },
  sms: {
    title: "Emergency texts",
    icon: "message-alert-outline",
    purpose:
      "If you crash where there’s no data, your phone texts your position to your contacts by itself.",
    consequence:
      "If you crash where there’s no data, we open the text for your contacts, but someone has to tap Send.",
    byStatus: {
      unavailable:
        "iPhones, and phones without SMS, don’t let an app send a text by itself. If you crash where there’s no data, we sound an alarm and open the text for your contacts, but someone has to tap Send.",
    },
  },
};

export const STATUS_BADGES: Record<
  PermissionStatus | "checking" | "asking",
  { label: string; tone: Tone }
> = {
  checking: { label: "Checking", tone: "neutral" },
  asking: { label: "Asking", tone: "blue" },
  undetermined: { label: "Needed", tone: "neutral" },
  granted: { label: "Allowed", tone: "green" },
  denied: { label: "Denied", tone: "amber" },
  blocked: { label: "Blocked", tone: "amber" },
  unavailable: { label: "Unavailable", tone: "amber" },
  foreground_only: { label: "Only in use", tone: "amber" },
  approximate: { label: "Approximate", tone: "amber" },
};

/** The permissions that a protected ride uses, in the order in which onboarding asks. */
export const RIDE_PERMISSIONS = ["location", "motion", "notifications"] as const;

export function getPermissionMessage(kind: PermissionKind, status?: PermissionStatus): string {
  const { purpose, consequence, byStatus } = PERMISSION_TEXTS[kind];
  if (!status || status === "undetermined" || status === "granted") return purpose;
  return byStatus[status] ?? consequence;
}
