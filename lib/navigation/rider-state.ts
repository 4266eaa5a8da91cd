import { FixHistory, isAccurateFix } from "@/lib/detection/fix-history";
import { MAX_SPEED_BASELINE_MS, STOPPED_SPEED_MPS } from "@/lib/detection/thresholds";
import { getReportedSpeedMps } from "@/lib/geo/fix";
import type { Fix } from "@/lib/geo/types";

/** A fix with its speed filled in, and with a heading only when that can be trusted. */
export interface RiderState extends Fix {
  speedMps: number;
  isAccurate: boolean;
  isMoving: boolean;
}

/** Returns a function that completes each valid fix from the ones before it. */
export function createRiderStateEstimator(): (fix: Fix) => RiderState {
  const history = new FixHistory(MAX_SPEED_BASELINE_MS);

  return (fix) => {
    history.add(fix);
    const speedMps = getReportedSpeedMps(fix) ?? history.getHeldSpeedMps(fix.timeMs);
    const isMoving = speedMps > STOPPED_SPEED_MPS;
    // An unknown heading is negative on iOS and 0 on Android.
    const hasHeading = isMoving && fix.headingDeg !== null && fix.headingDeg > 0;
    return {
      ...fix,
      speedMps,
      headingDeg: hasHeading ? fix.headingDeg : null,
      isAccurate: isAccurateFix(fix),
      isMoving,
    };
  };
}
