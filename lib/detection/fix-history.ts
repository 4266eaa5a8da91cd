import { getDistanceM } from "@/lib/geo/distance";
import { getReportedSpeedMps } from "@/lib/geo/fix";
import type { Fix, LatLon } from "@/lib/geo/types";
import { getMedian } from "@/lib/math";

import {
  FIX_INTERVAL_MS,
  MAX_ACCURATE_ERROR_M,
  MAX_SPEED_BASELINE_MS,
  MAX_SPEED_HOLD_MS,
  RIDING_SPEED_MPS,
  SPEED_BASELINE_MS,
} from "./thresholds";
import { TimeSeries } from "./time-series";

export interface SpeedReading {
  timeMs: number;
  /** Measured by the receiver, or else derived from positions. */
  speedMps: number;
  /** The receiver's own value, which may mean "unknown". */
  reportedMps: number | null;
  /** Whether the fix that it came from is accurate. */
  isAccurate: boolean;
}

export function isAccurateFix(fix: Fix): boolean {
  return fix.accuracyM <= MAX_ACCURATE_ERROR_M;
}

export function isRidingSpeed({ speedMps }: SpeedReading): boolean {
  return speedMps > RIDING_SPEED_MPS;
}

export function getMedianPosition(fixes: readonly Fix[]): LatLon {
  return {
    lat: getMedian(fixes.map(({ lat }) => lat)),
    lon: getMedian(fixes.map(({ lon }) => lon)),
  };
}

export function getWorstAccuracyM(fixes: readonly Fix[]): number {
  return Math.max(...fixes.map(({ accuracyM }) => accuracyM));
}

function getAverageSpeedMps(from: Fix, to: Fix): number {
  return getDistanceM(from, to) / ((to.timeMs - from.timeMs) / 1000);
}

/** Recent fixes, and the speeds that they report or imply. */
export class FixHistory {
  readonly fixes: TimeSeries<Fix>;
  readonly speeds: TimeSeries<SpeedReading>;

  constructor(retentionMs: number) {
    this.fixes = new TimeSeries(retentionMs);
    this.speeds = new TimeSeries(retentionMs);
  }

  /** Ignores duplicates, and thins a faster receiver to about the nominal rate. */
  add(fix: Fix): void {
    const { timeMs } = fix;
    const minIntervalMs = FIX_INTERVAL_MS * 0.7;
    if (this.fixes.getRange(timeMs - minIntervalMs, timeMs + minIntervalMs).length > 0) return;

    const speedMps = getReportedSpeedMps(fix) ?? this.deriveSpeedMps(fix);
    this.fixes.add(fix);
    if (speedMps === null) return;
    this.speeds.add({
      timeMs,
      speedMps,
      reportedMps: fix.speedMps,
      isAccurate: isAccurateFix(fix),
    });
  }

  /** The last known speed at `timeMs`, held through a gap in the fixes. */
  getHeldSpeedMps(timeMs: number): number {
    const reading = this.speeds.getLatest(timeMs);
    return reading && timeMs - reading.timeMs <= MAX_SPEED_HOLD_MS ? reading.speedMps : 0;
  }

  /** The speed just before an event. A fix at nearly the same time may already show its result. */
  getSpeedBeforeMps(eventMs: number): number {
    return Math.max(this.getHeldSpeedMps(eventMs), this.getHeldSpeedMps(eventMs - FIX_INTERVAL_MS));
  }

  /** The long baseline rejects position noise, and the short one shows a stop without delay. */
  private deriveSpeedMps(fix: Fix): number | null {
    if (!isAccurateFix(fix)) return null;
    const earlierFixes = this.fixes
      .getRange(fix.timeMs - MAX_SPEED_BASELINE_MS, fix.timeMs)
      .filter(isAccurateFix);
    const previousFix = earlierFixes.at(-1);
    if (!previousFix) return null;

    const baselineFix =
      earlierFixes.findLast(({ timeMs }) => fix.timeMs - timeMs >= SPEED_BASELINE_MS) ??
      earlierFixes[0]!;
    const errorM = Math.hypot(baselineFix.accuracyM, fix.accuracyM);
    if (getDistanceM(baselineFix, fix) < errorM) return 0;
    return Math.min(getAverageSpeedMps(baselineFix, fix), getAverageSpeedMps(previousFix, fix));
  }
}
