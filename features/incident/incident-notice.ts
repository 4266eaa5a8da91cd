import type { IconName } from "@/components/ui/Icon";
import { formatTime } from "@/lib/format";
import type { Tone } from "@/lib/theme";
import type { PhoneIncident } from "@/lib/trip/types";

export const MAX_CALL_COUNT = 3;

/** `alerting` waits for the desk, `rescue` for the emergency service; `over` needs neither. */
export type IncidentPhase = "alerting" | "rescue" | "over";

export interface IncidentNotice {
  badge: { label: string; tone: Tone; icon: IconName };
  title: string;
  message: string;
}

export function getIncidentPhase({ status }: PhoneIncident): IncidentPhase {
  if (status === "countdown" || status === "open" || status === "calling") return "alerting";
  return status === "rescue_sent" ? "rescue" : "over";
}

/** What the rider reads after the countdown. It promises only what the desk has confirmed. */
export function getIncidentNotice(incident: PhoneIncident): IncidentNotice {
  switch (incident.status) {
    case "countdown":
    case "open":
    case "calling":
      return incident.isDelivered ? getDeliveredNotice(incident) : UNDELIVERED_NOTICE;
    case "rescue_sent":
      return {
        badge: { label: "Rescue sent", tone: "greenSolid", icon: "ambulance" },
        title: "Rescue is on its way",
        message: getRescueMessage(incident),
      };
    case "cancelled_by_rider":
      return getCancelledNotice(incident, "Glad you’re OK", "You cancelled the alert.");
    case "cancelled_movement":
      return getCancelledNotice(
        incident,
        "You’re moving again",
        "We cancelled the alert because you moved.",
      );
    case "closed_ok":
      return {
        badge: { label: "Alert closed", tone: "greenDark", icon: "shield-check" },
        title: "Glad you’re OK",
        message: "The response desk closed the alert. No rescue is being sent.",
      };
  }
}

const UNDELIVERED_NOTICE: IncidentNotice = {
  badge: { label: "Alert not sent yet", tone: "amberSolid", icon: "cloud-off-outline" },
  title: "Trying to reach help",
  message: "The response desk doesn’t have your alert yet. We keep trying. Call 112 if you can.",
};

function getDeliveredNotice(incident: PhoneIncident): IncidentNotice {
  const label = `Alert sent ${formatTime(incident.deadlineMs)}`;
  const badge = { label, tone: "redSolid", icon: "broadcast" } as const;
  if (!incident.isCovered) {
    return {
      badge,
      title: "Call 112 if you can",
      message: "You’re outside the covered area. We logged your alert, but can’t promise rescue.",
    };
  }
  return { badge, title: "Help is being contacted", message: getCallMessage(incident) };
}

function getCallMessage({ calls }: PhoneIncident): string {
  if (calls.some((call) => call.outcome === "answered")) {
    return "The response desk has spoken to you. Stay where you are and keep your phone close.";
  }
  return calls.length < MAX_CALL_COUNT
    ? "Pick up if you can. After 3 missed calls, we send rescue to your position."
    : "We couldn’t reach you. The response desk is arranging rescue.";
}

function getRescueMessage({ hasRiderCancelled, isCancelPending }: PhoneIncident): string {
  if (!hasRiderCancelled) {
    return "They have your position. Stay still if it’s safe, and keep your phone close.";
  }
  return isCancelPending
    ? "We’ll tell the response desk you’re OK as soon as we can reach it. Rescue may still arrive."
    : "The response desk knows you’re OK. Rescue may still arrive.";
}

function getCancelledNotice(
  { isCancelPending, isDelivered }: PhoneIncident,
  title: string,
  reason: string,
): IncidentNotice {
  if (isCancelPending && isDelivered) {
    return {
      badge: { label: "Cancelling", tone: "amberDark", icon: "cloud-sync-outline" },
      title,
      message: `${reason} The response desk doesn’t know yet, so pick up if it calls.`,
    };
  }
  return {
    badge: { label: "Alert cancelled", tone: "greenDark", icon: "shield-check" },
    title,
    message: `${reason} No rescue is being sent.`,
  };
}
