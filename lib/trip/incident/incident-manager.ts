import type { Incident } from "@/lib/api/types";
import { createMovementMonitor } from "@/lib/detection/movement-monitor";
import type { SuspectedCrash } from "@/lib/detection/types";
import type { Fix } from "@/lib/geo/types";
import { runSafely } from "@/lib/run-safely";

import type { TripContext } from "../context";
import type { PhoneIncident } from "../types";
import { pushMissedDispatch } from "./incident-alerts";
import {
  createPhoneIncident,
  expireCountdown,
  hasUnresolvedIncident,
  isUnresolved,
} from "./incident-state";
import { createStoredIncident } from "./incident-storage";
import { runIncident, type RunningIncident } from "./running-incident";

/** Owns the phone's one current incident. */
export interface IncidentManager {
  restore(): Promise<void>;
  getCurrent(): RunningIncident | null;
  /** Needs every fix of the ride: a report looks back to before the detection. */
  addFix(fix: Fix): void;
  /** Starts a countdown. While an incident is unresolved, the crash waits for its outcome. */
  reportCrash(tripId: string, crash: SuspectedCrash): void;
  /** Takes an event or an answer, which may concern an earlier incident. Undefined is a refusal. */
  applyServerIncident(incident: Incident | undefined): void;
  /** Stops the incident and keeps it in storage. */
  stop(): void;
  /** Stops the incident and removes it. Its queued messages are still sent. */
  clear(): void;
}

export function createIncidentManager(context: TripContext): IncidentManager {
  const { adapters, clock, outbox, store } = context;
  const storedIncident = createStoredIncident(adapters.storage);
  const movementMonitor = createMovementMonitor();
  const knownDispatchIds = new Set<string>();
  let current: RunningIncident | null = null;
  let deferredCrash: { tripId: string; crash: SuspectedCrash } | null = null;

  function stop(): void {
    const { incident } = store.getState();
    if (incident?.status === "rescue_sent") knownDispatchIds.add(incident.id);
    current?.stop();
    current = null;
    deferredCrash = null;
  }

  function queueCreation({ id, tripId, position, peakG, detectedAtMs }: PhoneIncident): void {
    const details = { tripId, position, peakG, detectedAtMs };
    outbox.addIncidentMessage({ kind: "incident_create", incidentId: id, ...details });
  }

  /** The incident's row may have been written when the outbox's was not. */
  function isCreationLost({ id, status, isDelivered }: PhoneIncident): boolean {
    const isQueued = outbox.getIncidentMessages(id).some(({ kind }) => kind === "incident_create");
    return isUnresolved(status) && !isDelivered && !isQueued;
  }

  function reportCrash(tripId: string, crash: SuspectedCrash): void {
    if (hasUnresolvedIncident(store.getState())) {
      deferredCrash = { tripId, crash };
      return;
    }
    stop();
    const incident = createPhoneIncident(adapters.random.createUuid(), tripId, crash, clock.now());
    queueCreation(incident);
    current = runIncident(context, incident, movementMonitor);
  }

  /** The distance between two crashes cancels the first incident as movement. */
  function reportDeferredCrash(): void {
    if (!deferredCrash || hasUnresolvedIncident(store.getState())) return;
    const { tripId, crash } = deferredCrash;
    deferredCrash = null;
    const isCancelledByMovement = store.getState().incident?.status === "cancelled_movement";
    const isRiding = movementMonitor.getReport(clock.now())?.isRiding;
    if (isCancelledByMovement && !isRiding) reportCrash(tripId, crash);
  }

  return {
    stop,
    reportCrash,
    getCurrent: () => current,
    addFix(fix) {
      movementMonitor.addFix(fix);
      current?.checkRiding();
      reportDeferredCrash();
    },
    async restore() {
      const incident = await storedIncident.read();
      if (!incident) return;
      if (isCreationLost(incident)) queueCreation(incident);
      // The killed process's notification is still on the lock screen.
      void runSafely("Dismissing the alarm", () => adapters.notifications.dismissAlarm());
      current = runIncident(context, expireCountdown(incident, clock.now()), movementMonitor);
    },
    applyServerIncident(incident) {
      current?.applyServerIncident(incident);
      if (incident?.status !== "rescue_sent" || incident.id === store.getState().incident?.id)
        return;
      if (!knownDispatchIds.has(incident.id)) pushMissedDispatch(context);
      knownDispatchIds.add(incident.id);
    },
    clear() {
      stop();
      void storedIncident.remove();
      store.setState({ incident: null });
    },
  };
}
