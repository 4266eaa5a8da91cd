import { type FixHistory, isRidingSpeed } from "./fix-history";
import { type Frame, FRAME_MS, getMedianVibrationG } from "./frame";
import {
  getCredibleSpeeds,
  isTiltedAtRest,
  type RestWindow,
  type SensorHistory,
} from "./rest-window";
import { findStopAfter } from "./stop";
import {
  COASTING_MPS2,
  EMERGENCY_BRAKING_MPS2,
  FIX_INTERVAL_MS,
  GROUND_CONTACT_G,
  MAX_SLIDE_MS,
  MAX_TILTED_REST_DELAY_MS,
  MAX_TIP_OVER_GAP_MS,
  RIDING_SPEED_MPS,
  SCRAPING_G,
  TILTED_DEG,
  TIP_OVER_DEG,
  TIP_OVER_PERSISTENCE_MS,
  UPRIGHT_REFERENCE_MS,
} from "./thresholds";
import type { TimeSeries } from "./time-series";
import { getAngleDeg, getMeanVector, type Vector } from "./vector";

/** A second in which gravity turned past TILTED_DEG from its direction of the previous 20 s. */
export interface Rotation {
  timeMs: number;
  upright: Vector;
}

/** The latest seconds after a rotation. */
type Aftermath = Pick<RestWindow, "endMs" | "frames" | "isQuiet">;

/** Call it once `frame` is complete. */
export function findRotation(frames: TimeSeries<Frame>, frame: Frame): Rotation | null {
  const { timeMs } = frame;
  const earlierFrames = frames.getRange(timeMs - UPRIGHT_REFERENCE_MS, timeMs - FRAME_MS);
  const previousFrame = earlierFrames.at(-1);
  if (!previousFrame || timeMs - previousFrame.timeMs > MAX_TIP_OVER_GAP_MS + FRAME_MS) return null;

  const upright = getMeanVector(earlierFrames.map(({ mean }) => mean));
  const hasCrossedThreshold =
    getAngleDeg(frame.mean, upright) > TILTED_DEG &&
    getAngleDeg(previousFrame.mean, upright) <= TILTED_DEG;
  return hasCrossedThreshold ? { timeMs, upright } : null;
}

/** The time of a rotation at riding speed that `window` confirms by staying tilted. */
export function findTipOverTime(
  history: SensorHistory,
  rotations: TimeSeries<Rotation>,
  window: RestWindow,
): number | null {
  const tipOver = rotations
    .getRange(window.startMs - MAX_TILTED_REST_DELAY_MS, window.startMs)
    .find(
      (rotation) =>
        isTiltedAtRest(window, rotation.upright) && isTipOver(history, rotation, window),
    );
  return tipOver?.timeMs ?? null;
}

/** Whether `rotation` is a fall, judged by the input up to the end of `window`. */
export function isTipOver(history: SensorHistory, rotation: Rotation, window: Aftermath): boolean {
  return (
    isComplete(history, rotation) &&
    isAtRidingSpeed(history, rotation, window) &&
    !hasRideContinued(history, rotation, window)
  );
}

/**
 * A sliding motorcycle bounces, and may pass TIP_OVER_DEG only when it has nearly stopped. So the
 * rotation dates from TILTED_DEG, while the speed is still there, and must complete later.
 */
function isComplete({ frames }: SensorHistory, { timeMs, upright }: Rotation): boolean {
  const startMs = timeMs - FRAME_MS;
  const getMeans = (durationMs: number) =>
    frames.getRange(startMs, startMs + durationMs).map(({ mean }) => mean);
  return (
    getAngleDeg(getMeanVector(getMeans(TIP_OVER_PERSISTENCE_MS)), upright) > TILTED_DEG &&
    getMeans(MAX_SLIDE_MS).some((mean) => getAngleDeg(mean, upright) > TIP_OVER_DEG)
  );
}

/**
 * The receiver's speed lags, so a pocket that turns as the foot goes down can still show riding
 * speed before the rotation. A fall also slides on, hits the ground, scrapes, comes without braking
 * or stops faster than brakes can.
 */
function isAtRidingSpeed(
  { frames, track }: SensorHistory,
  { timeMs }: Rotation,
  window: Aftermath,
): boolean {
  if (track.getSpeedBeforeMps(timeMs - FRAME_MS) <= RIDING_SPEED_MPS) return false;

  const isSliding = track.getHeldSpeedMps(timeMs + FIX_INTERVAL_MS) > RIDING_SPEED_MPS;
  const hasHitGround = frames
    .getRange(timeMs - 2 * FRAME_MS, timeMs + FRAME_MS)
    .some(({ peakG }) => peakG > GROUND_CONTACT_G);
  const decelerationMps2 = findStopAfter(track, timeMs)?.decelerationMps2 ?? 0;
  return (
    isSliding ||
    hasHitGround ||
    isScraping(frames.getRange(timeMs, timeMs + 2 * FRAME_MS), window.frames) ||
    isSpeedSteady(track, timeMs - FRAME_MS) ||
    decelerationMps2 > EMERGENCY_BRAKING_MPS2
  );
}

/** An idling engine vibrates too, but just as much in `restFrames`. */
function isScraping(slideFrames: Frame[], restFrames: Frame[]): boolean {
  const minVibrationG = Math.hypot(SCRAPING_G, getMedianVibrationG(restFrames));
  return (
    slideFrames.length > 0 && slideFrames.every((frame) => frame.getVibrationG() > minVibrationG)
  );
}

/** Whether the fixes of the two seconds before `eventMs` show no braking for a stop. */
function isSpeedSteady(track: FixHistory, eventMs: number): boolean {
  const durationS = 2;
  const startMs = eventMs - durationS * 1000;
  const latest = track.speeds.getRange(startMs, eventMs).at(-1);
  if (!latest) return false;
  return (track.getHeldSpeedMps(startMs) - latest.speedMps) / durationS < COASTING_MPS2;
}

/** Whether riding speed outlasted any slide: then the phone only shifted in its pocket or mount. */
function hasRideContinued(
  { track }: SensorHistory,
  rotation: Rotation,
  window: Aftermath,
): boolean {
  const speeds = track.speeds.getRange(rotation.timeMs + MAX_SLIDE_MS, window.endMs);
  const isRiding = getCredibleSpeeds(speeds, window.isQuiet).map(isRidingSpeed);
  // One or two readings in a row can be noise.
  return isRiding.some((_, index) => isRiding[index] && isRiding[index + 1] && isRiding[index + 2]);
}
