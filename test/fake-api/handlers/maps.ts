import type { PlaceDescription, Route } from "@/lib/api/types";
import { getBearingDeg, getDestinationPoint, getDistanceM } from "@/lib/geo/distance";
import { encodePolyline } from "@/lib/geo/polyline";
import type { LatLon } from "@/lib/geo/types";

import { createError, createValidationError } from "../errors";
import { createRoute, findNearestPlace, MONACO, SAMPLE_REGION } from "../sample-map";
import type { Handlers } from "../state";

const ROAD_DATA_RADIUS_M = 30_000;
const MIN_ROUTE_LENGTH_M = 10;
const LOOKAHEAD_LENGTH_M = 2_000;

export function parsePosition(text: string, fieldName: string): LatLon {
  const [lat = NaN, lon = NaN] = text.split(",").map(Number);
  if (Number.isNaN(lat + lon)) throw createValidationError({ [fieldName]: "Give lat,lon." });
  return { lat, lon };
}

export function describePosition(position: LatLon): PlaceDescription {
  const town = findNearestPlace(position).name;
  const road = "Moyenne Corniche";
  return {
    label: `${road}, ${town}, France`,
    road,
    town,
    region: SAMPLE_REGION,
    country: "France",
  };
}

function checkRoadData(position: LatLon) {
  if (getDistanceM(position, MONACO) <= ROAD_DATA_RADIUS_M) return;
  throw createError(422, "no_road_data", "We have no road data here yet.");
}

/** Two straight legs that meet `deviationDeg` to the side of the direct line. */
function createTwoLegRoute(
  from: LatLon,
  to: LatLon,
  deviationDeg: number,
  changes: Partial<Route>,
) {
  const legM = getDistanceM(from, to) / 2 / Math.cos((deviationDeg * Math.PI) / 180);
  const corner = getDestinationPoint(from, legM, getBearingDeg(from, to) + deviationDeg);
  return createRoute([from, corner, to], changes);
}

function normalizeName(name: string) {
  return name
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .toLowerCase();
}

export const mapHandlers = {
  "GET /places": ({ state, query }) => ({
    items: state.places.filter(({ name }) => normalizeName(name).includes(normalizeName(query.q))),
  }),
  "GET /reverse": ({ query }) => describePosition(query),
  "GET /routes": ({ state, query }) => {
    const [from, to] = [parsePosition(query.from, "from"), parsePosition(query.to, "to")];
    [from, to].forEach(checkRoadData);
    if (getDistanceM(from, to) < MIN_ROUTE_LENGTH_M) {
      throw createError(422, "same_endpoints", "You are already at this destination.");
    }
    const fast = createTwoLegRoute(from, to, 20, { name: "Moyenne Corniche", bend_score: 12 });
    const compromise = createTwoLegRoute(from, to, -30, {
      name: "Grande Corniche",
      bend_score: 33,
    });
    const fun = createTwoLegRoute(from, to, 40, { name: "Basse Corniche", bend_score: 40 });
    const routesByMode = {
      fast: [fast, compromise, fun],
      compromise: [compromise, fast, fun],
      fun: [fun, compromise, fast],
    };
    const routes = state.routes ?? routesByMode[query.mode ?? "fast"];
    return { fastest_duration_s: Math.min(...routes.map((route) => route.duration_s)), routes };
  },
  "GET /lookahead-path": ({ state, query }) => {
    checkRoadData(query);
    const end = getDestinationPoint(query, LOOKAHEAD_LENGTH_M, query.heading);
    return state.lookaheadPath ?? { polyline: encodePolyline([query, end]), bends: [] };
  },
} satisfies Partial<Handlers>;
