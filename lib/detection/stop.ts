import { type FixHistory, isRidingSpeed, type SpeedReading } from "./fix-history";
import { MAX_ABRUPT_STOP_DELAY_MS, STOPPED_SPEED_MPS } from "./thresholds";

export interface Stop {
  /** From the last fix at riding speed to the first one at rest. */
  decelerationMps2: number;
  isAccurate: boolean;
}

/** The stop that directly follows the event at `eventMs`, if the fixes show one. */
export function findStopAfter(track: FixHistory, eventMs: number): Stop | null {
  const readings = trustReportedZeros(
    track.speeds.getRange(eventMs - MAX_ABRUPT_STOP_DELAY_MS, eventMs + MAX_ABRUPT_STOP_DELAY_MS),
  );
  const riding = readings.findLast(isRidingSpeed);
  if (!riding) return null;
  const stopped = readings.find(
    ({ timeMs, speedMps }) => timeMs > riding.timeMs && speedMps < STOPPED_SPEED_MPS,
  );
  if (!stopped) return null;

  const durationS = (stopped.timeMs - riding.timeMs) / 1000;
  return {
    decelerationMps2: (riding.speedMps - stopped.speedMps) / durationS,
    isAccurate: riding.isAccurate && stopped.isAccurate,
  };
}

/**
 * A receiver that measured a speed seconds ago and reports 0 from then on has stopped. The speed
 * derived from its positions would let one jump of a few metres hide that.
 */
function trustReportedZeros(readings: SpeedReading[]): SpeedReading[] {
  const lastMeasured = readings.findLast(({ reportedMps }) => (reportedMps ?? 0) > 0);
  if (!lastMeasured) return readings;
  return readings.map((reading) =>
    reading.timeMs > lastMeasured.timeMs && reading.reportedMps === 0
      ? { ...reading, speedMps: 0 }
      : reading,
  );
}
