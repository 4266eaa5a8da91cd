import { countLeading } from "@/lib/math";

/** Entries in time order, whatever their order of arrival, with bounded memory. */
export class TimeSeries<Entry extends { timeMs: number }> {
  private entries: Entry[] = [];

  constructor(private readonly retentionMs: number) {}

  /** Keeps one entry beyond the retention, so that `getLatest` has an answer across a long gap. */
  add(entry: Entry): void {
    this.entries.splice(this.countUntil(entry.timeMs), 0, entry);
    const expiredCount = this.countUntil(entry.timeMs - this.retentionMs) - 1;
    if (expiredCount > 0) this.entries.splice(0, expiredCount);
  }

  /** The entries after `startMs`, up to and including `endMs`. */
  getRange(startMs: number, endMs: number): Entry[] {
    return this.entries.slice(this.countUntil(startMs), this.countUntil(endMs));
  }

  /** The last entry at or before `timeMs`. */
  getLatest(timeMs: number): Entry | undefined {
    return this.entries[this.countUntil(timeMs) - 1];
  }

  clear(): void {
    this.entries = [];
  }

  private countUntil(timeMs: number): number {
    return countLeading(this.entries, (entry) => entry.timeMs <= timeMs);
  }
}
