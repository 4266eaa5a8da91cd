import { MAX_INPUT_GAP_MS, MAX_SAMPLE_DELAY_MS, MAX_TIP_OVER_GAP_MS } from "./thresholds";

/** Longer than MAX_TIP_OVER_GAP_MS, so that a turn during a suspension is no tip-over. */
const JUMP_REPLACEMENT_MS = MAX_TIP_OVER_GAP_MS + 2_000;

/** Maps the ride clock to a time without jumps, so that a crash survives a change of the clock. */
export class Timeline {
  private offsetMs = 0;
  private latestSampleMs = -Infinity;
  private latestInputMs: number | null = null;

  mapSampleTime(clockMs: number): number {
    const isSetBack = clockMs + this.offsetMs < this.latestSampleMs - MAX_SAMPLE_DELAY_MS;
    const timeMs = this.mapTime(clockMs, isSetBack);
    this.latestSampleMs = Math.max(this.latestSampleMs, timeMs);
    return timeMs;
  }

  /** An old fix is no sign of a jump: receivers deliver cached positions. */
  mapFixTime(clockMs: number): number {
    return this.mapTime(clockMs, false);
  }

  getClockTime(timeMs: number): number {
    return timeMs - this.offsetMs;
  }

  private mapTime(clockMs: number, isSetBack: boolean): number {
    const latestInputMs = this.latestInputMs ?? clockMs;
    if (isSetBack || clockMs + this.offsetMs > latestInputMs + MAX_INPUT_GAP_MS) {
      this.offsetMs = latestInputMs + JUMP_REPLACEMENT_MS - clockMs;
    }
    const timeMs = clockMs + this.offsetMs;
    this.latestInputMs = Math.max(latestInputMs, timeMs);
    return timeMs;
  }
}
