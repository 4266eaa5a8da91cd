import { clamp, countLeading } from "@/lib/math";

import { getBearingDeg, getDistanceM } from "./distance";
import type { LatLon } from "./types";

/** A line with the distance from its start to each of its points. */
export interface MeasuredLine {
  points: LatLon[];
  offsetsM: number[];
  lengthM: number;
}

export interface LinePoint extends LatLon {
  /** The line's direction at the point, clockwise from north. */
  headingDeg: number;
}

/** Drops consecutive duplicates of `points`, so that every segment has a length and a direction. */
export function measureLine(points: readonly LatLon[]): MeasuredLine {
  const [firstPoint] = points;
  if (!firstPoint) throw new RangeError("points must hold at least 1 point, got 0");

  const line: MeasuredLine = { points: [firstPoint], offsetsM: [0], lengthM: 0 };
  let previousPoint = firstPoint;
  for (const point of points) {
    const segmentLengthM = getDistanceM(previousPoint, point);
    if (segmentLengthM === 0) continue;
    line.lengthM += segmentLengthM;
    line.points.push(point);
    line.offsetsM.push(line.lengthM);
    previousPoint = point;
  }
  return line;
}

/** The index of the point that starts the segment containing `offsetM`. */
export function getSegmentIndex(line: MeasuredLine, offsetM: number): number {
  const index = countLeading(line.offsetsM, (pointOffsetM) => pointOffsetM <= offsetM) - 1;
  return Math.max(0, Math.min(index, line.points.length - 2));
}

/** The point at `offsetM`, which is clamped to the line. */
export function getPointAt(line: MeasuredLine, offsetM: number): LinePoint {
  const index = getSegmentIndex(line, offsetM);
  const start = line.points[index]!;
  const end = line.points[index + 1];
  if (!end) return { lat: start.lat, lon: start.lon, headingDeg: 0 };

  const startM = line.offsetsM[index]!;
  const fraction = clamp((offsetM - startM) / (line.offsetsM[index + 1]! - startM), 0, 1);
  return {
    lat: start.lat + (end.lat - start.lat) * fraction,
    lon: start.lon + (end.lon - start.lon) * fraction,
    headingDeg: getBearingDeg(start, end),
  };
}

/** The part of the line from `startM` to `endM`, with interpolated ends. */
export function sliceLine(line: MeasuredLine, startM: number, endM: number): LatLon[] {
  const innerPoints = line.points.slice(
    getSegmentIndex(line, startM) + 1,
    getSegmentIndex(line, endM) + 1,
  );
  return [getPointAt(line, startM), ...innerPoints, getPointAt(line, endM)].map(({ lat, lon }) => ({
    lat,
    lon,
  }));
}
