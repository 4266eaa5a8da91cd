import type { CallAttempt } from "@/lib/api/types";

import { createError } from "./errors";
import { updateIncident } from "./handlers/incidents";
import { formatTime, type FakeState } from "./state";

const MAX_CALL_COUNT = 3;

/** The rescue desk's actions. An illegal step throws the console's 409. */
export function createOperator(state: FakeState) {
  function listQueue() {
    return [...state.incidents.values()].filter(({ value }) =>
      ["open", "calling"].includes(value.status),
    );
  }

  function getQueued(incidentId: string) {
    const incident = listQueue().find(({ value }) => value.id === incidentId);
    if (incident) return incident;
    throw createError(409, "illegal_transition", "This incident is not open.");
  }

  return {
    listQueue: () => listQueue().map(({ value }) => value),
    logCall(incidentId: string, outcome: CallAttempt["outcome"]) {
      const incident = getQueued(incidentId);
      const n = incident.value.attempts + 1;
      if (n > MAX_CALL_COUNT) throw createError(409, "call_limit", "Three calls are logged.");
      const calls = [...incident.value.calls, { n, at: formatTime(state.clock.now()), outcome }];
      updateIncident(state, incident, { status: "calling", attempts: n, calls });
    },
    dispatchRescue(incidentId: string) {
      const incident = getQueued(incidentId);
      const { calls } = incident.value;
      if (calls.length < MAX_CALL_COUNT && calls.every(({ outcome }) => outcome === "no_answer")) {
        throw createError(409, "dispatch_locked", "Log three unanswered calls first.");
      }
      updateIncident(state, incident, { status: "rescue_sent" });
    },
    closeIncident(incidentId: string) {
      updateIncident(state, getQueued(incidentId), { status: "closed_ok" });
    },
  };
}
