/** Pure rules for the phone's view of an incident. */
import type { IncidentMessage } from "@/lib/api/outbox/messages";
import type { Contact, Incident, IncidentStatus } from "@/lib/api/types";
import type { SuspectedCrash } from "@/lib/detection/types";
import { isCovered } from "@/lib/geo/coverage";

import type { PhoneIncident, TripState } from "../types";

export const COUNTDOWN_MS = 60_000;
/** After "I need help now", how long the server has to acknowledge before contacts are texted. */
export const ESCALATED_TEXT_DELAY_MS = 10_000;

export function isUnresolved(status: IncidentStatus): boolean {
  return status === "countdown" || status === "open" || status === "calling";
}

export function hasUnresolvedIncident({ incident }: TripState): boolean {
  return incident !== null && isUnresolved(incident.status);
}

/** The countdown has ended, and nobody has said that the rider is OK. */
export function needsHelp({ status, hasRiderCancelled }: PhoneIncident): boolean {
  return (
    status === "open" || status === "calling" || (status === "rescue_sent" && !hasRiderCancelled)
  );
}

/** The contacts who have, or may have, received the emergency text. */
export function getTextedContacts({ contactTexts }: PhoneIncident): Contact[] {
  return contactTexts.filter(({ status }) => status !== "pending").map(({ contact }) => contact);
}

export function createPhoneIncident(
  id: string,
  tripId: string,
  crash: SuspectedCrash,
  nowMs: number,
): PhoneIncident {
  const { lat, lon, accuracyM } = crash.position;
  return {
    id,
    tripId,
    status: "countdown",
    peakG: crash.peakG,
    position: { lat, lon, accuracyM },
    placeLabel: null,
    isCovered: isCovered(crash.position),
    detectedAtMs: nowMs,
    deadlineMs: nowMs + COUNTDOWN_MS,
    isDelivered: false,
    calls: [],
    contactTexts: [],
    needsComposer: false,
    isCancelPending: false,
    hasRiderCancelled: false,
    isCancellationTextSent: false,
  };
}

/** Ends a countdown that ran out while the app was not running. The server ends its own. */
export function expireCountdown(incident: PhoneIncident, nowMs: number): PhoneIncident {
  const isOverdue = incident.status === "countdown" && incident.deadlineMs <= nowMs;
  return isOverdue ? { ...incident, status: "open" } : incident;
}

/** The time from which contacts must be texted, or null when the rescue desk suffices. */
export function getTextDeadlineMs(incident: PhoneIncident): number | null {
  if (!needsHelp(incident)) return null;
  if (!incident.isCovered) return incident.deadlineMs;
  if (incident.isDelivered) return null;
  return Math.min(
    incident.detectedAtMs + COUNTDOWN_MS,
    incident.deadlineMs + ESCALATED_TEXT_DELAY_MS,
  );
}

export function isCancellingMessage(message: IncidentMessage): boolean {
  return (
    message.kind === "incident_cancel" || (message.kind === "incident_position" && message.isRiding)
  );
}

/** The server's status wins, except where the phone knows of a step that is still on its way. */
function mergeStatus(local: PhoneIncident, serverStatus: IncidentStatus): IncidentStatus {
  if (local.isCancelPending && isUnresolved(serverStatus)) return local.status;
  if (local.status === "open" && serverStatus === "countdown") return local.status;
  // Riding away before delivery reaches the server as a cancelled creation.
  if (local.status === "cancelled_movement" && serverStatus === "cancelled_by_rider") {
    return local.status;
  }
  return serverStatus;
}

export function mergeServerIncident(local: PhoneIncident, server: Incident): PhoneIncident {
  return {
    ...local,
    status: mergeStatus(local, server.status),
    placeLabel: server.place_label,
    isCovered: server.is_covered,
    calls: server.calls,
    isDelivered: true,
  };
}
