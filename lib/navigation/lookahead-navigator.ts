import type { LookaheadPath } from "@/lib/api/types";
import { getBearingDeg, getDistanceM } from "@/lib/geo/distance";
import { isValidFix } from "@/lib/geo/fix";
import { measureLine } from "@/lib/geo/measured-line";
import { decodePolyline } from "@/lib/geo/polyline";
import type { Fix } from "@/lib/geo/types";

import { BendWarner, NO_BEND_UPDATE, WARNING_DISTANCE_M } from "./bend-warner";
import { LineTracker } from "./line-tracker";
import { createRiderStateEstimator, type RiderState } from "./rider-state";
import type { LookaheadNavigator, LookaheadUpdate, PathRequest } from "./types";

/** Time for a slow request and a retry, before the path is too short to warn from. */
const REQUEST_LEAD_S = 20;
/** A failed request, or a road that ends, is not asked for again at every fix. */
const MIN_REQUEST_INTERVAL_MS = 5_000;
/** Over this distance, 5 m of position noise turns a derived heading by about 15°. */
const HEADING_BASELINE_M = 25;

export function createLookaheadNavigator(): LookaheadNavigator {
  const estimateRiderState = createRiderStateEstimator();
  const bendWarner = new BendWarner();
  let tracker: LineTracker | null = null;
  let lastRequestMs = -Infinity;
  let baselineStart: RiderState | null = null;

  function setPath(path: LookaheadPath): void {
    const points = decodePolyline(path.polyline);
    tracker = points.length > 1 ? new LineTracker(measureLine(points)) : null;
    if (tracker) bendWarner.setBends(path.bends, tracker.line, 0);
  }

  function addFix(fix: Fix): LookaheadUpdate {
    if (!isValidFix(fix)) return { ...NO_BEND_UPDATE, pathRequest: null };
    const rider = estimateRiderState(fix);
    tracker?.update(rider);
    const bendUpdate = tracker ? bendWarner.update(tracker, rider) : NO_BEND_UPDATE;
    return { ...bendUpdate, pathRequest: rider.isAccurate ? createPathRequest(rider) : null };
  }

  function createPathRequest(rider: RiderState): PathRequest | null {
    const headingDeg = rider.headingDeg ?? deriveHeadingDeg(rider);
    const isThrottled = Math.abs(rider.timeMs - lastRequestMs) < MIN_REQUEST_INTERVAL_MS;
    if (headingDeg === null || !rider.isMoving || isThrottled || hasPathAhead(rider)) return null;
    lastRequestMs = rider.timeMs;
    return { lat: rider.lat, lon: rider.lon, headingDeg };
  }

  /** Null until the rider has covered a new baseline, so that the heading is never stale. */
  function deriveHeadingDeg(rider: RiderState): number | null {
    const start = (baselineStart ??= rider);
    const distanceM = getDistanceM(start, rider);
    if (distanceM < HEADING_BASELINE_M) return null;
    baselineStart = rider;
    return distanceM < 4 * HEADING_BASELINE_M ? getBearingDeg(start, rider) : null;
  }

  function hasPathAhead(rider: RiderState): boolean {
    if (!tracker || tracker.isOffLine) return false;
    const remainingM = tracker.line.lengthM - tracker.offsetM;
    return remainingM > WARNING_DISTANCE_M + REQUEST_LEAD_S * rider.speedMps;
  }

  return { setPath, addFix };
}
