import { createMovementMonitor } from "@/lib/detection/movement-monitor";
import type { SuspectedCrash } from "@/lib/detection/types";
import type { Fix } from "@/lib/geo/types";

import type { TripContext } from "../context";
import type { PhoneIncident } from "../types";
import { createPhoneIncident, hasUnresolvedIncident, isUnresolved } from "./incident-state";
import { createStoredIncident } from "./incident-storage";
import { runIncident, type RunningIncident } from "./running-incident";

/** Owns the phone's one current incident. */
export interface IncidentManager {
  restore(): Promise<void>;
  getCurrent(): RunningIncident | null;
  /** Needs every fix of the ride: a report looks back to before the detection. */
  addFix(fix: Fix): void;
  /** Starts a countdown, unless an incident is already unresolved. */
  reportCrash(tripId: string, crash: SuspectedCrash): void;
  /** Stops the incident and keeps it in storage. */
  stop(): void;
  /** Stops the incident and removes it. Its queued messages are still sent. */
  clear(): void;
}

export function createIncidentManager(context: TripContext): IncidentManager {
  const { adapters, clock, outbox, store } = context;
  const storedIncident = createStoredIncident(adapters.storage);
  const movementMonitor = createMovementMonitor();
  let current: RunningIncident | null = null;

  function stop(): void {
    current?.stop();
    current = null;
  }

  function queueCreation({ id, tripId, position, peakG, detectedAtMs }: PhoneIncident): void {
    const details = { tripId, position, peakG, detectedAtMs };
    outbox.addIncidentMessage({ kind: "incident_create", incidentId: id, ...details });
  }

  return {
    stop,
    getCurrent: () => current,
    addFix(fix) {
      movementMonitor.addFix(fix);
      current?.checkRiding();
    },
    async restore() {
      const incident = await storedIncident.read();
      if (!incident) return;
      // The incident's row may have been written when the outbox's was not.
      const isQueued = outbox
        .getIncidentMessages(incident.id)
        .some(({ kind }) => kind === "incident_create");
      if (isUnresolved(incident.status) && !incident.isDelivered && !isQueued)
        queueCreation(incident);
      current = runIncident(context, incident, movementMonitor);
    },
    reportCrash(tripId, crash) {
      if (hasUnresolvedIncident(store.getState())) return;
      stop();
      const incident = createPhoneIncident(
        adapters.random.createUuid(),
        tripId,
        crash,
        clock.now(),
      );
      queueCreation(incident);
      current = runIncident(context, incident, movementMonitor);
    },
    clear() {
      stop();
      void storedIncident.remove();
      store.setState({ incident: null });
    },
  };
}
