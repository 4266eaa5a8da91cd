import { getDistanceM } from "@/lib/geo/distance";
import type { Fix } from "@/lib/geo/types";
import { getMedian } from "@/lib/math";

import {
  type FixHistory,
  getMedianPosition,
  isAccurateFix,
  isRidingSpeed,
  type SpeedReading,
} from "./fix-history";
import { type Frame, FRAME_MS, getMedianVibrationG } from "./frame";
import {
  FIX_INTERVAL_MS,
  MIN_DATA_SHARE,
  MIN_MEDIAN_COUNT,
  MIN_RIDING_VIBRATION_G,
  POSITION_MEDIAN_MS,
  PREVAILING_SHARE,
  QUIET_G,
  REST_VIBRATION_SHARE,
  REST_WINDOW_MS,
  STATIONARY_SPEED_MPS,
  STEADY_G,
  STILL_DISTANCE_M,
  TILTED_DEG,
} from "./thresholds";
import type { TimeSeries } from "./time-series";
import { getAngleDeg, getSquaredDistance, type Vector } from "./vector";

export interface SensorHistory {
  frames: TimeSeries<Frame>;
  track: FixHistory;
}

/** The last 30 s, when they show no riding. */
export interface RestWindow {
  startMs: number;
  endMs: number;
  frames: Frame[];
  fixes: Fix[];
  speeds: SpeedReading[];
  isQuiet: boolean;
}

const NOMINAL_FIX_COUNT = REST_WINDOW_MS / FIX_INTERVAL_MS;

export function findRestWindow({ frames, track }: SensorHistory, endMs: number): RestWindow | null {
  const startMs = endMs - REST_WINDOW_MS;
  const allSpeeds = track.speeds.getRange(startMs, endMs);
  // Outliers are tolerated inside the window only, so that the rest lasts its full length.
  const edgeSpeeds = [allSpeeds[0], allSpeeds.at(-1)];
  if (edgeSpeeds.some((reading) => reading?.isAccurate && isRidingSpeed(reading))) return null;

  const windowFrames = frames.getRange(startMs, endMs);
  const isQuiet = isAccelerometerQuiet(windowFrames);
  const speeds = getCredibleSpeeds(allSpeeds, isQuiet);
  const ridingCount = speeds.filter(isRidingSpeed).length;
  if (ridingCount > speeds.length * (1 - PREVAILING_SHARE)) return null;

  const fixes = track.fixes.getRange(startMs, endMs);
  return { startMs, endMs, frames: windowFrames, fixes, speeds, isQuiet };
}

/** A receiver without signal extrapolates its last speed. A quiet accelerometer overrules it. */
export function getCredibleSpeeds(speeds: SpeedReading[], isQuiet: boolean): SpeedReading[] {
  return isQuiet ? speeds.filter(({ isAccurate }) => isAccurate) : speeds;
}

/** `ridingFrames` are those of the ride before the trigger, when they are known. */
export function isStill(window: RestWindow, ridingFrames: Frame[] = []): boolean {
  const accurateFixes = window.fixes.filter(isAccurateFix);
  if (arePositionsStill(accurateFixes, window)) return true;
  const hasGoodReception = accurateFixes.length >= NOMINAL_FIX_COUNT * PREVAILING_SHARE;
  if (!hasGoodReception) return window.isQuiet && isCalmer(window.frames, ridingFrames);

  // Positions drift even when they claim to be accurate. The speed then settles it. A reported 0
  // may mean "unknown", so it overrules the derived speed only with a quiet accelerometer.
  const speedsMps = window.speeds.map(({ speedMps, reportedMps }) =>
    window.isQuiet && reportedMps === 0 ? 0 : speedMps,
  );
  return getMedian(speedsMps) < STATIONARY_SPEED_MPS && isOrientationSteady(window.frames);
}

/** Whether the phone stays tilted from `upright`, and is not merely carried through a tunnel. */
export function isTiltedAtRest(window: RestWindow, upright: Vector): boolean {
  const isTilted = prevails(window.frames, ({ mean }) => getAngleDeg(mean, upright) > TILTED_DEG);
  const hasSpeeds = window.speeds.length >= MIN_MEDIAN_COUNT;
  return isTilted && (hasSpeeds || isOrientationSteady(window.frames));
}

function arePositionsStill(accurateFixes: Fix[], { startMs, endMs }: RestWindow): boolean {
  const firstFixes = accurateFixes.filter(({ timeMs }) => timeMs <= startMs + POSITION_MEDIAN_MS);
  const lastFixes = accurateFixes.filter(({ timeMs }) => timeMs > endMs - POSITION_MEDIAN_MS);
  if (Math.min(firstFixes.length, lastFixes.length) < MIN_MEDIAN_COUNT) return false;

  const errorM = getMedian(accurateFixes.map(({ accuracyM }) => accuracyM));
  const distanceM = getDistanceM(getMedianPosition(firstFixes), getMedianPosition(lastFixes));
  return distanceM < Math.max(STILL_DISTANCE_M, errorM);
}

function isAccelerometerQuiet(frames: Frame[]): boolean {
  return prevails(frames, (frame, previous) => {
    const changeG = Math.sqrt(getSquaredDistance(frame.mean, previous.mean));
    return frame.getVibrationG() < QUIET_G && changeG < QUIET_G;
  });
}

function isCalmer(frames: Frame[], ridingFrames: Frame[]): boolean {
  if (ridingFrames.length < MIN_MEDIAN_COUNT) return true;
  const maxVibrationG = getMedianVibrationG(ridingFrames) * REST_VIBRATION_SHARE;
  return getMedianVibrationG(frames) < Math.max(maxVibrationG, MIN_RIDING_VIBRATION_G);
}

function isOrientationSteady(frames: Frame[]): boolean {
  return prevails(
    frames,
    (frame, previous) => Math.sqrt(getSquaredDistance(frame.mean, previous.mean)) < STEADY_G,
  );
}

/** Whether the window has enough `frames` to be judged, and nearly all of them match. */
function prevails(frames: Frame[], isMatch: (frame: Frame, previous: Frame) => boolean): boolean {
  if (frames.length < (REST_WINDOW_MS / FRAME_MS) * MIN_DATA_SHARE) return false;
  const matches = frames.filter((frame, index) => isMatch(frame, frames[index - 1] ?? frame));
  return matches.length >= frames.length * PREVAILING_SHARE;
}
