import type { Route } from "@/lib/api/types";
import { getDestinationPoint } from "@/lib/geo/distance";
import { getPointAt, measureLine, sliceLine } from "@/lib/geo/measured-line";
import { decodePolyline, encodePolyline } from "@/lib/geo/polyline";
import type { Fix, LatLon } from "@/lib/geo/types";
import { KMH_PER_MPS } from "@/lib/math";

import { createRandom, type Random } from "./random";

export interface RouteFix extends Fix {
  /** Where on the route the rider really is. */
  trueOffsetM: number;
}

export interface RideOptions {
  /** Constant, or a function of the offset. */
  speedKmh: number | ((offsetM: number) => number);
  /** The standard deviation of the position on each axis. Headings get 2° for each metre. */
  noiseM?: number;
  hasHeading?: boolean;
  seed?: number;
}

const HEADING_NOISE_DEG_PER_M = 2;

export function addPositionNoise(position: LatLon, noiseM: number, random: Random): LatLon {
  const shiftedNorth = getDestinationPoint(position, random.getNormal(noiseM), 0);
  return getDestinationPoint(shiftedNorth, random.getNormal(noiseM), 90);
}

/** One fix a second, from the start of `route` to its end. */
export function createRouteFixes(route: Pick<Route, "polyline">, options: RideOptions): RouteFix[] {
  const { speedKmh, noiseM = 0, hasHeading = true, seed = 1 } = options;
  const line = measureLine(decodePolyline(route.polyline));
  const random = createRandom(seed);
  const fixes: RouteFix[] = [];

  let offsetM = 0;
  while (fixes.at(-1)?.trueOffsetM !== line.lengthM) {
    const speedMps = (typeof speedKmh === "number" ? speedKmh : speedKmh(offsetM)) / KMH_PER_MPS;
    const point = getPointAt(line, offsetM);
    const headingDeg = point.headingDeg + random.getNormal(noiseM * HEADING_NOISE_DEG_PER_M);
    fixes.push({
      ...addPositionNoise(point, noiseM, random),
      timeMs: fixes.length * 1000,
      accuracyM: 5,
      speedMps,
      headingDeg: hasHeading ? (headingDeg + 360) % 360 : null,
      trueOffsetM: offsetM,
    });
    offsetM = Math.min(line.lengthM, offsetM + speedMps);
  }
  return fixes;
}

export interface WrongTurn {
  /** Where the fixes start, and where they leave the route. */
  startM: number;
  junctionM: number;
  turnDeg: number;
}

/** Follows `route` to the junction and leaves it for 300 m. Offsets count from the junction. */
export function createWrongTurnFixes(
  route: Pick<Route, "polyline">,
  { startM, junctionM, turnDeg }: WrongTurn,
  options: RideOptions,
): RouteFix[] {
  const line = measureLine(decodePolyline(route.polyline));
  const junction = getPointAt(line, junctionM);
  const end = getDestinationPoint(junction, 300, junction.headingDeg + turnDeg);
  const polyline = encodePolyline([...sliceLine(line, startM, junctionM), end]);
  return createRouteFixes({ polyline }, options).map((fix) => ({
    ...fix,
    trueOffsetM: fix.trueOffsetM - (junctionM - startM),
  }));
}
