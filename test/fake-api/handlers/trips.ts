import type { Rider } from "@/lib/api/types";
import { getDistanceM } from "@/lib/geo/distance";
import { encodePolyline } from "@/lib/geo/polyline";

import { findNearestPlace } from "../sample-map";
import {
  formatTime,
  getOwned,
  getPage,
  listOwned,
  type FakeState,
  type Handlers,
  type TripRecord,
} from "../state";
import { checkNoUnresolvedIncident } from "./incidents";

const SHARE_LIFETIME_MS = 24 * 3_600_000;

export function listPoints(trip: TripRecord) {
  return [...trip.points.values()].sort((left, right) => Date.parse(left.t) - Date.parse(right.t));
}

export function createTripRecord(state: FakeState, rider: Rider, id: string): TripRecord {
  const trip: TripRecord = {
    riderId: rider.id,
    points: new Map(),
    shareMessages: [],
    value: {
      id,
      status: "active",
      started_at: formatTime(state.clock.now()),
      ended_at: null,
      route_mode: null,
      destination_lat: null,
      destination_lon: null,
      distance_m: 0,
      share_token: null,
      share_expires_at: null,
      has_arrived: false,
      start_label: null,
      end_label: null,
      preview_polyline: "",
    },
  };
  state.trips.set(id, trip);
  return trip;
}

/** Recomputes the derived fields of an ended trip. Unlike the server, it filters no noise. */
export function summarizeTrip(trip: TripRecord) {
  const { value } = trip;
  if (value.ended_at === null) return;
  const points = listPoints(trip);
  const stepsM = points.slice(1).map((point, index) => getDistanceM(points[index]!, point));
  value.distance_m = Math.round(stepsM.reduce((total, stepM) => total + stepM, 0));
  value.preview_polyline = encodePolyline(points);
  value.start_label = points[0] ? findNearestPlace(points[0]).name : null;
  value.end_label = points[0] ? findNearestPlace(points.at(-1)!).name : null;
  value.share_expires_at =
    value.share_token && formatTime(Date.parse(value.ended_at) + SHARE_LIFETIME_MS);
}

function getTrip(state: FakeState, rider: Rider, tripId: string) {
  return getOwned(state.trips, rider, tripId, "trip");
}

function listEndedTrips(state: FakeState, rider: Rider) {
  return listOwned(state.trips, rider)
    .map(({ value }) => value)
    .filter(({ status }) => status === "ended")
    .sort((left, right) => Date.parse(right.started_at) - Date.parse(left.started_at));
}

function checkTripHasNoIncident(state: FakeState, tripId: string) {
  const incidents = [...state.incidents.values()];
  checkNoUnresolvedIncident(incidents.filter(({ value }) => value.trip_id === tripId));
}

export const tripHandlers = {
  "PUT /trips/{trip_id}": ({ state, rider, path, body }) => {
    const { started_at: startedAt, ...changes } = body;
    if (!state.trips.has(path.trip_id)) {
      const { value } = createTripRecord(state, rider, path.trip_id);
      if (startedAt && Date.parse(startedAt) <= state.clock.now()) value.started_at = startedAt;
    }
    const trip = getTrip(state, rider, path.trip_id);
    Object.assign(trip.value, changes, rider.share_default ? {} : { share_token: null });
    summarizeTrip(trip);
    return trip.value;
  },
  "POST /trips/{trip_id}/points": ({ state, rider, path, body }) => {
    const trip = getTrip(state, rider, path.trip_id);
    for (const point of body.points) trip.points.set(point.t, point);
    summarizeTrip(trip);
  },
  "POST /trips/{trip_id}/end": ({ state, rider, path, body }) => {
    const trip = getTrip(state, rider, path.trip_id);
    if (trip.value.status === "ended") return trip.value;
    checkTripHasNoIncident(state, path.trip_id);
    const phoneEndMs = body.ended_at ? Date.parse(body.ended_at) : Infinity;
    trip.value.status = "ended";
    trip.value.ended_at = formatTime(Math.min(phoneEndMs, state.clock.now()));
    trip.value.has_arrived = body.has_arrived ?? false;
    summarizeTrip(trip);
    return trip.value;
  },
  "PUT /trips/{trip_id}/share-messages/{message_id}": ({ state, rider, path, body }) => {
    const { shareMessages } = getTrip(state, rider, path.trip_id);
    getOwned(state.contacts, rider, body.contact_id, "contact");
    const stored = shareMessages.find(({ id }) => id === path.message_id);
    if (stored) return stored.status === "sent" ? stored : Object.assign(stored, body);
    const message = { id: path.message_id, trip_id: path.trip_id, provider_id: null, ...body };
    shareMessages.push(message);
    return message;
  },
  "GET /trips": ({ state, rider, query }) => getPage(listEndedTrips(state, rider), query),
  "GET /trips/totals": ({ state, rider, query }) => {
    const sinceMs = query.since ? Date.parse(query.since) : -Infinity;
    const totals = { trip_count: 0, distance_m: 0, duration_s: 0 };
    for (const trip of listEndedTrips(state, rider)) {
      if (Date.parse(trip.started_at) < sinceMs) continue;
      totals.trip_count += 1;
      totals.distance_m += trip.distance_m;
      totals.duration_s += Math.round(
        (Date.parse(trip.ended_at!) - Date.parse(trip.started_at)) / 1000,
      );
    }
    return totals;
  },
  "GET /trips/{trip_id}": ({ state, rider, path }) => {
    const trip = getTrip(state, rider, path.trip_id);
    const polyline = encodePolyline(listPoints(trip));
    return { ...trip.value, polyline, share_messages: trip.shareMessages };
  },
  "DELETE /trips/{trip_id}": ({ state, rider, path }) => {
    getTrip(state, rider, path.trip_id);
    checkTripHasNoIncident(state, path.trip_id);
    state.trips.delete(path.trip_id);
  },
} satisfies Partial<Handlers>;
