import type { FixHistory } from "./fix-history";
import { type Frame, FRAME_MS, getMedianVibrationG } from "./frame";
import { isStill, type RestWindow, type SensorHistory } from "./rest-window";
import { findStopAfter } from "./stop";
import {
  EMERGENCY_BRAKING_MPS2,
  IMPACT_G,
  MAX_SLIDE_MS,
  MAX_STILLNESS_DELAY_MS,
  MIN_MEDIAN_COUNT,
  MOUNT_HISTORY_MS,
  MOUNT_PEAK_COUNT,
  MOUNT_VIBRATION_G,
  ORDINARY_BRAKING_MPS2,
  RIDING_SPEED_MPS,
} from "./thresholds";

/** The time of an impact at riding speed that `window` confirms by stillness. */
export function findImpactTime(history: SensorHistory, window: RestWindow): number | null {
  const impact = history.frames
    .getRange(window.startMs - MAX_STILLNESS_DELAY_MS, window.startMs - FRAME_MS / 2)
    .find((frame) => isImpact(history, frame));
  return impact && isStill(window, getRidingFramesBefore(history, impact))
    ? impact.peakTimeMs
    : null;
}

export function isImpact(history: SensorHistory, frame: Frame): boolean {
  return (
    isPeakAtRidingSpeed(frame, history.track) &&
    (!isMountVibrating(history, frame) || isFollowedByAbruptStop(frame, history.track))
  );
}

/** The highest peak from just before the trigger to the end of the longest slide. */
export function getCrashPeakG({ frames }: SensorHistory, triggerMs: number): number {
  const crashFrames = frames.getRange(triggerMs - 2 * FRAME_MS, triggerMs + MAX_SLIDE_MS);
  return Math.max(...crashFrames.map(({ peakG }) => peakG));
}

function isPeakAtRidingSpeed(frame: Frame, track: FixHistory): boolean {
  return frame.peakG > IMPACT_G && track.getSpeedBeforeMps(frame.peakTimeMs) > RIDING_SPEED_MPS;
}

function getRidingFramesBefore({ frames, track }: SensorHistory, frame: Frame): Frame[] {
  return frames
    .getRange(frame.timeMs - MOUNT_HISTORY_MS, frame.timeMs - FRAME_MS)
    .filter(({ timeMs }) => track.getHeldSpeedMps(timeMs) > RIDING_SPEED_MPS);
}

/** Whether the riding before `frame` shows that a peak means nothing on this mount. */
function isMountVibrating(history: SensorHistory, frame: Frame): boolean {
  const ridingFrames = getRidingFramesBefore(history, frame);
  if (ridingFrames.length < MIN_MEDIAN_COUNT) return false;

  return (
    ridingFrames.filter(({ peakG }) => peakG > IMPACT_G).length >= MOUNT_PEAK_COUNT ||
    getMedianVibrationG(ridingFrames) > MOUNT_VIBRATION_G
  );
}

/** Speeds are noisy in poor reception, so there a stop must be harder to count. */
function isFollowedByAbruptStop(frame: Frame, track: FixHistory): boolean {
  const stop = findStopAfter(track, frame.peakTimeMs);
  if (!stop) return false;
  return stop.decelerationMps2 > (stop.isAccurate ? ORDINARY_BRAKING_MPS2 : EMERGENCY_BRAKING_MPS2);
}
