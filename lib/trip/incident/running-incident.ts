import { getData } from "@/lib/api/client";
import type { Incident } from "@/lib/api/types";
import type { MovementMonitor } from "@/lib/detection/types";
import { scheduleInterval } from "@/lib/timing";

import type { TripContext } from "../context";
import type { PhoneIncident } from "../types";
import { createEmergencyTexts } from "./emergency-texts";
import { pushStatusChange, updateAlarm } from "./incident-alerts";
import {
  COUNTDOWN_MS,
  isCancellingMessage,
  isUnresolved,
  mergeServerIncident,
  needsHelp,
} from "./incident-state";
import { createStoredIncident } from "./incident-storage";

export const POLL_INTERVAL_MS = 5_000;
export const REPORT_INTERVAL_MS = 10_000;

/** One incident, from its detection or restoration until `stop`. */
export interface RunningIncident {
  /** Ends the alarm as soon as the rider is riding, ahead of the periodic report. */
  checkRiding(): void;
  /** Takes the server's answer to a message, or undefined when it refused one. */
  applyServerIncident(incident: Incident | undefined): void;
  poll(): Promise<void>;
  escalate(): void;
  cancel(): void;
  sendCancellationText(): Promise<void>;
  stop(): void;
}

export function runIncident(
  context: TripContext,
  initialIncident: PhoneIncident,
  movementMonitor: MovementMonitor,
): RunningIncident {
  const { api, clock, outbox, store } = context;
  const incidentId = initialIncident.id;
  const storedIncident = createStoredIncident(context.adapters.storage);
  const texts = createEmergencyTexts(context, () => (isStopped ? null : incident), updateIncident);
  let incident = initialIncident;
  let serverRevision = -1;
  let isPolling = false;
  let isStopped = false;

  function publishIncident(previous: PhoneIncident | null): void {
    updateAlarm(context, incident, previous);
    void storedIncident.write(incident);
    texts.update();
    store.setState({ incident });
  }

  function updateIncident(changes: Partial<PhoneIncident>): void {
    const previous = incident;
    const next = { ...previous, ...changes };
    if (!needsHelp(next)) {
      next.contactTexts = next.contactTexts.filter(({ status }) => status !== "pending");
    }
    if (isStopped || JSON.stringify(next) === JSON.stringify(previous)) return;
    incident = next;
    pushStatusChange(context, incident, previous);
    publishIncident(previous);
  }

  function isCancelQueued(): boolean {
    return outbox.getIncidentMessages(incidentId).some(isCancellingMessage);
  }

  /** After a dispatch the desk still wants to know of a cancel or of movement. */
  function isDeskInvolved(): boolean {
    return isUnresolved(incident.status) || incident.status === "rescue_sent";
  }

  function applyServerIncident(server: Incident | undefined): void {
    const local = { ...incident, isCancelPending: incident.isCancelPending && isCancelQueued() };
    if (server?.id === incidentId && server.revision >= serverRevision) {
      serverRevision = server.revision;
      updateIncident(mergeServerIncident(local, server));
    } else {
      updateIncident(local);
    }
  }

  async function poll(): Promise<void> {
    if (isPolling || !incident.isDelivered || !isUnresolved(incident.status)) return;
    isPolling = true;
    const params = { path: { incident_id: incidentId } };
    // The next poll is the retry.
    const server = await getData(api.GET("/incidents/{incident_id}", { params })).catch(() => null);
    isPolling = false;
    if (server) applyServerIncident(server);
  }

  function sendMessage(kind: "incident_cancel" | "incident_escalate"): void {
    outbox.addIncidentMessage({ kind, incidentId });
  }

  function escalate(): void {
    if (incident.status !== "countdown") return;
    sendMessage("incident_escalate");
    updateIncident({ status: "open", deadlineMs: Math.min(incident.deadlineMs, clock.now()) });
  }

  function cancel(): void {
    if (!isDeskInvolved() || incident.hasRiderCancelled) return;
    sendMessage("incident_cancel");
    const status = incident.status === "rescue_sent" ? "rescue_sent" : "cancelled_by_rider";
    updateIncident({ status, hasRiderCancelled: true, isCancelPending: true });
  }

  function reportMovement(): void {
    const timeMs = clock.now();
    const report = movementMonitor.getReport(timeMs);
    if (!report || !isDeskInvolved()) return;
    const { lat, lon, accuracyM, isRiding } = report;
    const position = { lat, lon, accuracyM };
    outbox.addIncidentMessage({
      kind: "incident_position",
      incidentId,
      timeMs,
      position,
      isRiding,
    });
    if (!isRiding || !isUnresolved(incident.status)) return;

    // A countdown that never reached the desk must not open there when the link returns. An
    // incident past its countdown must, because a passer-by may have driven the rider away.
    if (incident.status === "countdown" && !incident.isDelivered) sendMessage("incident_cancel");
    updateIncident({ status: "cancelled_movement", isCancelPending: true });
  }

  publishIncident(null);
  // The upper bound holds when the phone's clock was set back while the app was not running.
  const remainingMs = Math.min(COUNTDOWN_MS, incident.deadlineMs - clock.now());
  const timers = [
    clock.schedule(escalate, remainingMs),
    scheduleInterval(clock, () => void poll(), POLL_INTERVAL_MS),
    scheduleInterval(clock, reportMovement, REPORT_INTERVAL_MS),
  ];

  return {
    applyServerIncident,
    poll,
    escalate,
    cancel,
    sendCancellationText: texts.sendCancellation,
    checkRiding() {
      const isRiding = movementMonitor.getReport(clock.now())?.isRiding;
      if (isRiding && isUnresolved(incident.status)) reportMovement();
    },
    stop() {
      isStopped = true;
      timers.forEach((cancelTimer) => cancelTimer());
      texts.stop();
      updateAlarm(context, null, incident);
    },
  };
}
