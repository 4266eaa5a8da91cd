import { degreesToRadians, earthRadius, radiansToDegrees } from "@turf/helpers";

import { clamp } from "@/lib/math";

import { getSegmentIndex, type MeasuredLine } from "./measured-line";
import type { LatLon } from "./types";

/** The point of one segment that is nearest to a position. */
export interface Projection {
  offsetM: number;
  distanceM: number;
  /** The segment's direction, clockwise from north. */
  headingDeg: number;
}

export interface ProjectionRange {
  startM: number;
  endM: number;
  maxDistanceM: number;
}

const METRES_PER_DEGREE = degreesToRadians(1) * earthRadius;
/** The planar distances below overstate far ones by less than this factor within Europe. */
const PLANAR_ERROR_FACTOR = 1.25;

/**
 * Projects `position` on every segment between `startM` and `endM` that passes within
 * `maxDistanceM`. It skips distant stretches, so the time hardly depends on the line's length.
 */
export function findProjections(
  line: MeasuredLine,
  position: LatLon,
  { startM, endM, maxDistanceM }: ProjectionRange,
): Projection[] {
  const { points, offsetsM } = line;
  const metresPerLonDegree = METRES_PER_DEGREE * Math.cos(degreesToRadians(position.lat));
  const projections: Projection[] = [];

  let index = getSegmentIndex(line, startM);
  while (index < points.length - 1 && offsetsM[index]! <= endM) {
    const [start, end] = [points[index]!, points[index + 1]!];
    const [segmentStartM, segmentEndM] = [offsetsM[index]!, offsetsM[index + 1]!];
    // Metres east and north, with `position` as the origin.
    const x = (start.lon - position.lon) * metresPerLonDegree;
    const y = (start.lat - position.lat) * METRES_PER_DEGREE;
    const dx = (end.lon - start.lon) * metresPerLonDegree;
    const dy = (end.lat - start.lat) * METRES_PER_DEGREE;

    const lengthM = segmentEndM - segmentStartM;
    const nearestFraction = clamp(-(x * dx + y * dy) / (dx * dx + dy * dy), 0, 1);
    const offsetM = clamp(segmentStartM + nearestFraction * lengthM, startM, endM);
    const fraction = clamp((offsetM - segmentStartM) / lengthM, 0, 1);
    const distanceM = Math.hypot(x + fraction * dx, y + fraction * dy);
    if (distanceM <= maxDistanceM) {
      const headingDeg = (radiansToDegrees(Math.atan2(dx, dy)) + 360) % 360;
      projections.push({ offsetM, distanceM, headingDeg });
    }

    // From a point D metres away, the line needs at least D - maxDistanceM metres to come close.
    const skipM = Math.hypot(x + dx, y + dy) / PLANAR_ERROR_FACTOR - maxDistanceM;
    index = Math.max(index + 1, skipM > 0 ? getSegmentIndex(line, segmentEndM + skipM) : 0);
  }
  return projections;
}
