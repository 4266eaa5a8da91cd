/** Carries unconfirmed triggers across a restart of the app, which loses the detector's history. */
import { getDistanceM } from "@/lib/geo/distance";

import { isRidingSpeed } from "./fix-history";
import { getCrashPeakG, isImpact } from "./impact";
import { findRestPosition, getLastPosition } from "./incident-position";
import { isStill, isTiltedAtRest, type RestWindow, type SensorHistory } from "./rest-window";
import {
  IMPACT_G,
  MAX_RESUMED_TRIGGER_AGE_MS,
  MAX_STILLNESS_DELAY_MS,
  MAX_TILTED_REST_DELAY_MS,
  MOTORWAY_SPEED_MPS,
  REST_WINDOW_MS,
} from "./thresholds";
import type { TimeSeries } from "./time-series";
import { isTipOver, type Rotation } from "./tip-over";
import type { PendingTrigger, SuspectedCrash } from "./types";
import type { Vector } from "./vector";

/** The latest impact and the latest tip-over that a rest window can still confirm. */
export function findPendingTriggers(
  history: SensorHistory,
  rotations: TimeSeries<Rotation>,
  nowMs: number,
): PendingTrigger[] {
  const { frames, track } = history;
  const startMs = nowMs - REST_WINDOW_MS;
  const impact = frames
    .getRange(startMs - MAX_STILLNESS_DELAY_MS, nowMs)
    .findLast(
      (frame) =>
        frame.peakG > IMPACT_G &&
        !track.speeds
          .getRange(frame.peakTimeMs + MAX_STILLNESS_DELAY_MS, nowMs)
          .some(isRidingSpeed) &&
        isImpact(history, frame),
    );
  const aftermath = { endMs: nowMs, frames: frames.getRange(startMs, nowMs), isQuiet: false };
  const tipOver = rotations
    .getRange(startMs - MAX_TILTED_REST_DELAY_MS, nowMs)
    .findLast((rotation) => isTipOver(history, rotation, aftermath));

  const createTrigger = (triggeredAtMs: number, upright: Vector | null): PendingTrigger => ({
    triggeredAtMs,
    peakG: getCrashPeakG(history, triggeredAtMs),
    upright,
    position: getLastPosition(track, triggeredAtMs, MOTORWAY_SPEED_MPS),
  });
  return [
    ...(impact ? [createTrigger(impact.peakTimeMs, null)] : []),
    ...(tipOver ? [createTrigger(tipOver.timeMs, tipOver.upright)] : []),
  ];
}

/** The triggers of an earlier process. The delay allowed for their rest runs from the first input. */
export class ResumedTriggers {
  private resumedAtMs: number | null = null;

  constructor(private triggers: PendingTrigger[]) {}

  getAll(): PendingTrigger[] {
    return this.triggers;
  }

  clear(): void {
    this.triggers = [];
  }

  /** Drops expired triggers. `nowMs` is on the timeline, and `clockMs` on the ride clock. */
  update(nowMs: number, clockMs: number): void {
    this.resumedAtMs ??= nowMs;
    // An impact has the longer delay too: the first input can be an old fix from the system's cache.
    if (nowMs - this.resumedAtMs > MAX_TILTED_REST_DELAY_MS + REST_WINDOW_MS) this.clear();
    this.triggers = this.triggers.filter(
      ({ triggeredAtMs }) => clockMs - triggeredAtMs <= MAX_RESUMED_TRIGGER_AGE_MS,
    );
  }

  /** The crash that `window` confirms. Rest beyond any slide means that the ride went on. */
  findCrash(
    { track }: SensorHistory,
    window: RestWindow,
  ): Omit<SuspectedCrash, "detectedAtMs"> | null {
    if (window.startMs < (this.resumedAtMs ?? Infinity)) return null;
    for (const { upright, position, triggeredAtMs, peakG } of this.triggers) {
      const restPosition = findRestPosition(track, window) ?? position;
      const isNear =
        getDistanceM(position, restPosition) <= position.accuracyM + restPosition.accuracyM;
      if (isNear && (upright ? isTiltedAtRest(window, upright) : isStill(window))) {
        const trigger = upright ? "tip_over" : "impact";
        return { trigger, triggeredAtMs, peakG, position: restPosition };
      }
    }
    return null;
  }
}
