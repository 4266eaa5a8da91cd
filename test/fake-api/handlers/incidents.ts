import type { Incident, IncidentStatus, Rider } from "@/lib/api/types";
import { isCovered } from "@/lib/geo/coverage";
import { getDistanceM } from "@/lib/geo/distance";

import { createError } from "../errors";
import {
  formatTime,
  getOwned,
  type FakeState,
  type Handlers,
  type IncidentRecord,
  type Schemas,
} from "../state";
import { describePosition } from "./maps";

const COUNTDOWN_MS = 60_000;
const MOVEMENT_RADIUS_M = 50;
const MAX_TRUSTED_ACCURACY_M = 20;
const UNKNOWN_ACCURACY_M = 10_000;

function isUnresolved({ value }: IncidentRecord) {
  return ["countdown", "open", "calling"].includes(value.status);
}

export function checkNoUnresolvedIncident(incidents: IncidentRecord[]) {
  if (!incidents.some(isUnresolved)) return;
  const message = "You have a crash alert in progress. Cancel the alert first.";
  throw createError(409, "incident_unresolved", message);
}

export function updateIncident(
  state: FakeState,
  incident: IncidentRecord,
  changes: Partial<Incident>,
) {
  Object.assign(incident.value, changes, { revision: incident.value.revision + 1 });
  incident.wasOpened ||= changes.status === "open";
  state.incidentListeners.forEach((listener) => listener(incident));
}

function openIncident(state: FakeState, incident: IncidentRecord) {
  if (incident.value.status === "countdown") updateIncident(state, incident, { status: "open" });
}

function cancelIncident(state: FakeState, incident: IncidentRecord, status: IncidentStatus) {
  if (isUnresolved(incident)) updateIncident(state, incident, { status });
  else if (incident.value.status === "rescue_sent") incident.hasLateCancel = true;
}

function getIncident(state: FakeState, rider: Rider, path: { incident_id: string }) {
  return getOwned(state.incidents, rider, path.incident_id, "alert");
}

function clampAccuracy(accuracyM: number | null) {
  return accuracyM && accuracyM > 0 ? Math.min(accuracyM, UNKNOWN_ACCURACY_M) : UNKNOWN_ACCURACY_M;
}

function showsMovement(incident: Incident, report: Schemas["IncidentPosition"]) {
  const worstAccuracyM = Math.max(incident.accuracy_m, clampAccuracy(report.accuracy_m));
  const isFar = getDistanceM(incident, report) > MOVEMENT_RADIUS_M;
  return report.is_riding || (isFar && worstAccuracyM <= MAX_TRUSTED_ACCURACY_M);
}

export const incidentHandlers = {
  "PUT /incidents/{incident_id}": ({ state, rider, path, body }) => {
    const elapsedMs = Math.max(0, body.elapsed_s ?? 0) * 1000;
    if (!state.incidents.has(path.incident_id)) {
      state.incidents.set(path.incident_id, {
        riderId: rider.id,
        wasOpened: false,
        reports: [],
        hasLateCancel: false,
        value: {
          id: path.incident_id,
          trip_id: body.trip_id,
          status: "countdown",
          lat: body.lat,
          lon: body.lon,
          accuracy_m: clampAccuracy(body.accuracy_m),
          place_label: describePosition(body).label,
          is_covered: isCovered(body),
          detected_at: formatTime(state.clock.now() - elapsedMs),
          peak_g: body.peak_g ?? 0,
          attempts: 0,
          calls: [],
          revision: 1,
        },
      });
    }
    const incident = getIncident(state, rider, path);
    // Each attempt sets its own timer, so the earliest deadline wins.
    if (body.is_cancelled) cancelIncident(state, incident, "cancelled_by_rider");
    else if (elapsedMs >= COUNTDOWN_MS) openIncident(state, incident);
    else state.clock.schedule(() => openIncident(state, incident), COUNTDOWN_MS - elapsedMs);
    return incident.value;
  },
  "GET /incidents/{incident_id}": ({ state, rider, path }) => getIncident(state, rider, path).value,
  "POST /incidents/{incident_id}/escalate": ({ state, rider, path }) => {
    const incident = getIncident(state, rider, path);
    openIncident(state, incident);
    return incident.value;
  },
  "POST /incidents/{incident_id}/cancel": ({ state, rider, path }) => {
    const incident = getIncident(state, rider, path);
    cancelIncident(state, incident, "cancelled_by_rider");
    return incident.value;
  },
  "POST /incidents/{incident_id}/positions": ({ state, rider, path, body }) => {
    const incident = getIncident(state, rider, path);
    incident.reports.push(body);
    if (showsMovement(incident.value, body)) cancelIncident(state, incident, "cancelled_movement");
    return incident.value;
  },
} satisfies Partial<Handlers>;
