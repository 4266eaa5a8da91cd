import { getDistanceM } from "@/lib/geo/distance";
import { isValidFix } from "@/lib/geo/fix";

import {
  FixHistory,
  getMedianPosition,
  getWorstAccuracyM,
  isAccurateFix,
  isRidingSpeed,
} from "./fix-history";
import {
  ACCURACY_HISTORY_MS,
  FIX_INTERVAL_MS,
  MAX_ACCURATE_ERROR_M,
  MIN_DATA_SHARE,
  MIN_MEDIAN_COUNT,
  POSITION_MEDIAN_MS,
  STEADY_RIDING_DISTANCE_M,
  STEADY_RIDING_MS,
} from "./thresholds";
import { Timeline } from "./timeline";
import type { MovementMonitor, MovementReport } from "./types";

/** Reported when too few fixes confirm a position, so that one outlier cannot cancel a rescue. */
const UNCONFIRMED_ACCURACY_M = 2 * MAX_ACCURATE_ERROR_M;

export function createMovementMonitor(): MovementMonitor {
  const timeline = new Timeline();
  const track = new FixHistory(ACCURACY_HISTORY_MS);

  function getReport(clockMs: number): MovementReport | null {
    const nowMs = timeline.getTimelineTime(clockMs);
    const recentFixes = track.fixes.getRange(nowMs - POSITION_MEDIAN_MS, nowMs);
    if (recentFixes.length === 0) return null;

    const accuracyM = getWorstAccuracyM(track.fixes.getRange(nowMs - ACCURACY_HISTORY_MS, nowMs));
    const isConfirmed = recentFixes.length >= MIN_MEDIAN_COUNT;
    return {
      ...getMedianPosition(recentFixes),
      accuracyM: isConfirmed ? accuracyM : Math.max(accuracyM, UNCONFIRMED_ACCURACY_M),
      isRiding: hasSteadyRidingSpeed(nowMs) && hasCoveredRidingDistance(nowMs),
    };
  }

  function hasSteadyRidingSpeed(nowMs: number): boolean {
    const startMs = nowMs - STEADY_RIDING_MS;
    const firstSpeed = track.speeds.getLatest(startMs + FIX_INTERVAL_MS);
    const speeds = track.speeds.getRange(startMs, nowMs);
    return (
      firstSpeed !== undefined &&
      speeds.length >= (STEADY_RIDING_MS / FIX_INTERVAL_MS) * MIN_DATA_SHARE &&
      [firstSpeed, ...speeds].every(isRidingSpeed)
    );
  }

  /** A receiver without signal can repeat its last speed, so accurate positions must agree. */
  function hasCoveredRidingDistance(nowMs: number): boolean {
    const fixes = track.fixes.getRange(nowMs - STEADY_RIDING_MS, nowMs).filter(isAccurateFix);
    const distantFixes = fixes.filter(
      (fix) => getDistanceM(fixes[0]!, fix) > STEADY_RIDING_DISTANCE_M,
    );
    return distantFixes.length >= MIN_MEDIAN_COUNT;
  }

  return {
    addFix(fix) {
      if (isValidFix(fix)) track.add({ ...fix, timeMs: timeline.addPrimaryInput(fix.timeMs) });
    },
    getReport,
  };
}
