import { randomUUID } from "node:crypto";

import type { CommunityRideDetail, CommunityRidePreview, Rider } from "@/lib/api/types";
import { measureLine, sliceLine } from "@/lib/geo/measured-line";
import { decodePolyline } from "@/lib/geo/polyline";
import type { LatLon } from "@/lib/geo/types";

import { createError, createNotFoundError } from "../errors";
import { createRoute, SAMPLE_REGION } from "../sample-map";
import {
  formatTime,
  getOwned,
  getPage,
  type FakeState,
  type Handlers,
  type RideRecord,
} from "../state";
import { parsePosition } from "./maps";
import { listPoints } from "./trips";

const HIDDEN_END_LENGTH_M = 500;
const MIN_TRIP_LENGTH_M = 1_500;

export function serializeRide(
  state: FakeState,
  ride: RideRecord,
  viewer: Rider,
): CommunityRideDetail {
  const authorName = state.riders.get(ride.riderId)?.display_name ?? "A rider";
  return { ...ride.value, author_name: authorName, is_mine: ride.riderId === viewer.id };
}

export function describeLine(points: LatLon[]): CommunityRidePreview {
  const { polyline, distance_m, duration_s } = createRoute(points);
  return { polyline, distance_m, duration_s, bend_score: 35, bends: [], region: SAMPLE_REGION };
}

export function createRideRecord(
  state: FakeState,
  author: Rider,
  fields: CommunityRidePreview & Partial<RideRecord["value"]> & { title: string },
): RideRecord {
  const value: RideRecord["value"] = {
    id: randomUUID(),
    description: "",
    is_public: true,
    route_mode: "fun",
    preview_polyline: fields.polyline,
    created_at: formatTime(state.clock.now()),
    ...fields,
  };
  const ride = { riderId: author.id, value };
  state.rides.set(value.id, ride);
  return ride;
}

function isListed(state: FakeState, { riderId, value }: RideRecord) {
  return value.is_public && state.riders.get(riderId)!.consent_community;
}

function getVisibleRide(state: FakeState, rider: Rider, rideId: string) {
  const ride = state.rides.get(rideId);
  if (ride && (ride.riderId === rider.id || isListed(state, ride))) return ride;
  throw createNotFoundError("ride");
}

function previewRide(state: FakeState, rider: Rider, tripId: string) {
  const trip = getOwned(state.trips, rider, tripId, "trip");
  if (trip.value.status !== "ended") {
    throw createError(409, "trip_active", "End this ride before you publish it.");
  }
  if (trip.value.distance_m < MIN_TRIP_LENGTH_M) {
    throw createError(422, "trip_too_short", "This trip is too short to publish.");
  }
  const line = measureLine(listPoints(trip));
  return describeLine(sliceLine(line, HIDDEN_END_LENGTH_M, line.lengthM - HIDDEN_END_LENGTH_M));
}

export const communityHandlers = {
  "GET /community-rides": ({ state, rider, query }) => {
    const rides = [...state.rides.values()]
      .filter((ride) => (query.mine ? ride.riderId === rider.id : isListed(state, ride)))
      .map((ride) => serializeRide(state, ride, rider))
      .filter(
        (ride) =>
          ride.region === (query.region ?? ride.region) &&
          ride.route_mode === (query.mode ?? ride.route_mode) &&
          ride.distance_m >= (query.min_distance_m ?? 0) &&
          ride.distance_m <= (query.max_distance_m ?? Infinity),
      )
      .map(({ polyline, bends, ...listedFields }) => listedFields);
    return getPage(rides.reverse(), query);
  },
  "GET /community-rides/regions": ({ state }) => {
    const rides = [...state.rides.values()].filter((ride) => isListed(state, ride));
    return { items: [...new Set(rides.map(({ value }) => value.region))].sort() };
  },
  "POST /community-rides/preview": ({ state, rider, body }) =>
    previewRide(state, rider, body.trip_id),
  "POST /community-rides": ({ state, rider, body: { trip_id: tripId, ...fields } }) => {
    const trip = getOwned(state.trips, rider, tripId, "trip");
    if (!rider.consent_community) {
      const message = "Turn on “Allow publishing my rides” in Profile first.";
      throw createError(403, "consent_required", message);
    }
    const ride = createRideRecord(state, rider, {
      ...previewRide(state, rider, tripId),
      ...fields,
      route_mode: fields.route_mode ?? trip.value.route_mode ?? "fun",
    });
    return serializeRide(state, ride, rider);
  },
  "GET /community-rides/{ride_id}": ({ state, rider, path }) =>
    serializeRide(state, getVisibleRide(state, rider, path.ride_id), rider),
  "PATCH /community-rides/{ride_id}": ({ state, rider, path, body }) => {
    const ride = getOwned(state.rides, rider, path.ride_id, "ride");
    Object.assign(ride.value, body);
    return serializeRide(state, ride, rider);
  },
  "DELETE /community-rides/{ride_id}": ({ state, rider, path }) => {
    state.rides.delete(getOwned(state.rides, rider, path.ride_id, "ride").value.id);
  },
  "GET /community-rides/{ride_id}/route": ({ state, rider, path, query }) => {
    const { value } = getVisibleRide(state, rider, path.ride_id);
    const line = measureLine(decodePolyline(value.polyline));
    const startM = Math.max(0, line.lengthM - (query.remaining_m ?? Infinity));
    const points = [parsePosition(query.from, "from"), ...sliceLine(line, startM, line.lengthM)];
    return createRoute(points, { bend_score: value.bend_score });
  },
} satisfies Partial<Handlers>;
