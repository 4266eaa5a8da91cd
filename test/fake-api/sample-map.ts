/** Sample places and straight-line routes, in place of the server's road data. */
import type { Bend, Place, Route, Step } from "@/lib/api/types";
import { getBearingDeg, getDistanceM } from "@/lib/geo/distance";
import { getPointAt, measureLine } from "@/lib/geo/measured-line";
import { encodePolyline } from "@/lib/geo/polyline";
import type { LatLon } from "@/lib/geo/types";

const SPEED_MPS = 12;
export const SAMPLE_REGION = "Provence-Alpes-Côte d'Azur";

function createTown(name: string, lat: number, lon: number, changes: Partial<Place> = {}): Place {
  const detail = `${SAMPLE_REGION}, France`;
  return { name, detail, kind: "town", lat, lon, has_road_data: true, ...changes };
}

export const EZE = createTown("Èze", 43.72971, 7.36183);
export const LA_TURBIE = createTown("La Turbie", 43.74514, 7.40073);
export const MONACO = createTown("Monaco", 43.73718, 7.42145, { detail: "Monaco" });
export const ROQUEBRUNE = createTown("Roquebrune-Cap-Martin", 43.76408, 7.45825);
export const MUNICH = createTown("München", 48.13743, 11.57549, {
  detail: "Bavaria, Germany",
  has_road_data: false,
});
export const SAMPLE_PLACES = [EZE, LA_TURBIE, MONACO, ROQUEBRUNE, MUNICH];

export function findNearestPlace(position: LatLon) {
  return [...SAMPLE_PLACES].sort(
    (left, right) => getDistanceM(left, position) - getDistanceM(right, position),
  )[0]!;
}

function getStepType(index: number, pointCount: number) {
  if (index === 0) return "depart";
  return index === pointCount - 1 ? "arrive" : "turn";
}

/** Builds a route through `points`, with a turn at each inner point. */
export function createRoute(points: LatLon[], changes: Partial<Route> = {}): Route {
  const name = changes.name ?? "Moyenne Corniche";
  const bearings = points.slice(1).map((point, index) => getBearingDeg(points[index]!, point));
  let offsetM = 0;
  const steps = points.map(({ lat, lon }, index): Step => {
    const type = getStepType(index, points.length);
    const isRightTurn = (bearings[index]! - bearings[index - 1]! + 360) % 360 < 180;
    const lengthM = getDistanceM({ lat, lon }, points[index + 1] ?? { lat, lon });
    offsetM += lengthM;
    return {
      type,
      modifier: type === "turn" ? (isRightTurn ? "right" : "left") : null,
      exit: null,
      name,
      ref: null,
      destinations: null,
      rotary_name: null,
      is_ferry: false,
      bearing_after: Math.round(bearings[index] ?? 0),
      lat,
      lon,
      offset_m: offsetM - lengthM,
      duration_s: lengthM / SPEED_MPS,
    };
  });
  return {
    name,
    polyline: encodePolyline(points),
    distance_m: Math.round(offsetM),
    duration_s: Math.round(offsetM / SPEED_MPS),
    bend_score: 0,
    steps,
    bends: [],
    ...changes,
  };
}

/** Declares a quarter-circle bend that starts `startM` along `points`. */
export function createBend(points: LatLon[], startM: number, radiusM: number): Bend {
  const endM = startM + (radiusM * Math.PI) / 2;
  const { lat, lon } = getPointAt(measureLine(points), (startM + endM) / 2);
  return {
    start_m: startM,
    end_m: endM,
    lat,
    lon,
    radius_m: radiusM,
    direction: "left",
    angle_deg: 90,
  };
}
