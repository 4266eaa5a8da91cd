import { isValidFix, isValidTime } from "@/lib/geo/fix";
import type { Fix } from "@/lib/geo/types";

import { FixHistory } from "./fix-history";
import { Frame, FRAME_MS, getFrameTime } from "./frame";
import { findImpactTime, getCrashPeakG } from "./impact";
import { findRestPosition, getLastPosition } from "./incident-position";
import { findPendingTriggers, ResumedTriggers } from "./pending-triggers";
import { findRestWindow, type RestWindow } from "./rest-window";
import { MAX_TILTED_REST_DELAY_MS, REST_WINDOW_MS, RIDING_SPEED_MPS } from "./thresholds";
import { TimeSeries } from "./time-series";
import { Timeline } from "./timeline";
import { findRotation, findTipOverTime, type Rotation } from "./tip-over";
import type { AccelerometerSample, CrashDetector, PendingTrigger, SuspectedCrash } from "./types";

/** The longest look-back, from the end of a rest window to the seconds before its tip-over. */
const RETENTION_MS = REST_WINDOW_MS + MAX_TILTED_REST_DELAY_MS + 10 * FRAME_MS;
/** Far above the range of any phone's sensor: a larger value is corrupt. */
const MAX_AXIS_G = 1_000;

function isValidSample({ timeMs, x, y, z }: AccelerometerSample): boolean {
  return isValidTime(timeMs) && Math.max(Math.abs(x), Math.abs(y), Math.abs(z)) < MAX_AXIS_G;
}

/**
 * Each second, the detector asks whether the last 30 s were rest, and only then looks back for a
 * trigger. By then every late sample and fix around the trigger has arrived.
 */
export function createCrashDetector(storedTriggers: PendingTrigger[] = []): CrashDetector {
  const resumedTriggers = new ResumedTriggers(storedTriggers);
  const timeline = new Timeline();
  const frames = new TimeSeries<Frame>(RETENTION_MS);
  const rotations = new TimeSeries<Rotation>(RETENTION_MS);
  const track = new FixHistory(RETENTION_MS);
  const history = { frames, track };
  let currentFrame: Frame | undefined;

  function addSample(sample: AccelerometerSample): SuspectedCrash | null {
    if (!isValidSample(sample)) return null;
    const timeMs = timeline.addPrimaryInput(sample.timeMs);
    const frameTimeMs = getFrameTime(timeMs);

    if (currentFrame && frameTimeMs <= currentFrame.timeMs) {
      const frame = frameTimeMs === currentFrame.timeMs ? currentFrame : getFrame(frameTimeMs);
      frame.addSample(sample, timeMs);
      return null;
    }

    const rotation = currentFrame && findRotation(frames, currentFrame);
    if (rotation) rotations.add(rotation);
    const crash = detectCrash(timeMs);
    currentFrame = getFrame(frameTimeMs);
    currentFrame.addSample(sample, timeMs);
    return crash;
  }

  function addFix(fix: Fix): SuspectedCrash | null {
    if (!isValidFix(fix)) return null;
    const timeMs = timeline.addSecondaryInput(fix.timeMs);
    track.add({ ...fix, timeMs });

    // Fixes alone confirm an impact that stopped the accelerometer.
    const areSamplesStalled = !currentFrame || timeMs - currentFrame.timeMs > 2 * FRAME_MS;
    return areSamplesStalled ? detectCrash(timeMs) : null;
  }

  function getFrame(frameTimeMs: number): Frame {
    const existingFrame = frames.getLatest(frameTimeMs);
    if (existingFrame?.timeMs === frameTimeMs) return existingFrame;
    const frame = new Frame(frameTimeMs);
    frames.add(frame);
    return frame;
  }

  function findCrash(window: RestWindow): Omit<SuspectedCrash, "detectedAtMs"> | null {
    const impactMs = findImpactTime(history, window);
    const triggerMs = impactMs ?? findTipOverTime(history, rotations, window);
    if (triggerMs === null) return null;

    const speedMps = Math.max(track.getSpeedBeforeMps(triggerMs), RIDING_SPEED_MPS);
    return {
      trigger: impactMs === null ? "tip_over" : "impact",
      triggeredAtMs: timeline.getClockTime(triggerMs),
      peakG: getCrashPeakG(history, triggerMs),
      position: findRestPosition(track, window) ?? getLastPosition(track, triggerMs, speedMps),
    };
  }

  function detectCrash(nowMs: number): SuspectedCrash | null {
    resumedTriggers.update(nowMs, timeline.getClockTime(nowMs));
    const window = findRestWindow(history, nowMs);
    const crash = window && (findCrash(window) ?? resumedTriggers.findCrash(history, window));
    if (!crash) return null;

    // Forget this crash's triggers, so that it is reported once and the next one is detected.
    frames.clear();
    rotations.clear();
    resumedTriggers.clear();
    return { ...crash, detectedAtMs: timeline.getClockTime(nowMs) };
  }

  function getPendingTriggers(): PendingTrigger[] {
    const triggers = currentFrame
      ? findPendingTriggers(history, rotations, currentFrame.timeMs)
      : [];
    return [
      ...resumedTriggers.getAll(),
      ...triggers.map((trigger) => ({
        ...trigger,
        triggeredAtMs: timeline.getClockTime(trigger.triggeredAtMs),
      })),
    ];
  }

  return { addSample, addFix, getPendingTriggers };
}
