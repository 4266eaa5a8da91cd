import { MAX_INPUT_DELAY_MS, MAX_INPUT_GAP_MS, MAX_TIP_OVER_GAP_MS } from "./thresholds";

/** Longer than MAX_TIP_OVER_GAP_MS, so that a turn during a suspension is no tip-over. */
const JUMP_REPLACEMENT_MS = MAX_TIP_OVER_GAP_MS + 2_000;

/** Maps the ride clock to a time without jumps, so that history survives a change of the clock. */
export class Timeline {
  private offsetMs = 0;
  private latestPrimaryMs = -Infinity;
  private latestInputMs: number | null = null;

  /** For the stream that defines the time: when it goes back, the clock was set back. */
  addPrimaryInput(clockMs: number): number {
    const isSetBack = this.getTimelineTime(clockMs) < this.latestPrimaryMs - MAX_INPUT_DELAY_MS;
    const timeMs = this.addInput(clockMs, isSetBack);
    this.latestPrimaryMs = Math.max(this.latestPrimaryMs, timeMs);
    return timeMs;
  }

  /** For a second stream, whose old inputs are merely late. */
  addSecondaryInput(clockMs: number): number {
    return this.addInput(clockMs, false);
  }

  getTimelineTime(clockMs: number): number {
    return clockMs + this.offsetMs;
  }

  getClockTime(timeMs: number): number {
    return timeMs - this.offsetMs;
  }

  private addInput(clockMs: number, isSetBack: boolean): number {
    const latestInputMs = this.latestInputMs ?? clockMs;
    if (isSetBack || this.getTimelineTime(clockMs) > latestInputMs + MAX_INPUT_GAP_MS) {
      this.offsetMs = latestInputMs + JUMP_REPLACEMENT_MS - clockMs;
    }
    const timeMs = this.getTimelineTime(clockMs);
    this.latestInputMs = Math.max(latestInputMs, timeMs);
    return timeMs;
  }
}
