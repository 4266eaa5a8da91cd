import type { Fix } from "./types";

/** Half of the range in which a number holds whole milliseconds, so that differences do too. */
const MAX_TIME_MS = Number.MAX_SAFE_INTEGER / 2;

export function isValidTime(timeMs: number): boolean {
  return Math.abs(timeMs) <= MAX_TIME_MS;
}

/** False for NaN, out-of-range coordinates and iOS's negative accuracy, which marks a failed fix. */
export function isValidFix(fix: Fix): boolean {
  return (
    isValidTime(fix.timeMs) &&
    Math.abs(fix.lat) <= 90 &&
    Math.abs(fix.lon) <= 180 &&
    Number.isFinite(fix.accuracyM) &&
    fix.accuracyM >= 0
  );
}

/** Null unless the receiver measured a speed: an unknown one is negative on iOS and 0 on Android. */
export function getReportedSpeedMps({ speedMps }: Fix): number | null {
  return speedMps !== null && Number.isFinite(speedMps) && speedMps > 0 ? speedMps : null;
}
