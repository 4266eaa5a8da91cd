import {
  type FixHistory,
  getMedianPosition,
  getWorstAccuracyM,
  isAccurateFix,
} from "./fix-history";
import type { RestWindow } from "./rest-window";
import { MAX_STILLNESS_DELAY_MS, MIN_MEDIAN_COUNT, RIDING_SPEED_MPS } from "./thresholds";
import type { MeasuredPosition } from "./types";

/** Where the rider came to rest. A slide often ends more than 50 m from its trigger. */
export function findRestPosition(track: FixHistory, window: RestWindow): MeasuredPosition | null {
  const restFixes = window.fixes.filter(
    ({ timeMs }) => track.getHeldSpeedMps(timeMs) <= RIDING_SPEED_MPS,
  );
  if (restFixes.length < MIN_MEDIAN_COUNT) return null;
  const accurateFixes = restFixes.filter(isAccurateFix);
  return {
    ...getMedianPosition(accurateFixes.length >= MIN_MEDIAN_COUNT ? accurateFixes : restFixes),
    // The worst accuracy, so that a point measured during drift can never cancel the rescue.
    accuracyM: getWorstAccuracyM(restFixes),
  };
}

/** The last fix, with an accuracy that covers riding at `speedMps` until the trigger, and a slide. */
export function getLastPosition(
  track: FixHistory,
  triggerMs: number,
  speedMps: number,
): MeasuredPosition {
  // A trigger needs a speed, so there is a fix.
  const { lat, lon, accuracyM, timeMs } = track.fixes.getLatest(Infinity)!;
  const unobservedS = (Math.max(0, triggerMs - timeMs) + MAX_STILLNESS_DELAY_MS) / 1000;
  return { lat, lon, accuracyM: accuracyM + speedMps * unobservedS };
}
