import type { AccelerometerSample } from "@/lib/detection/types";

const WINDOW_MS = 5_000;
const MIN_SPAN_MS = 500;

export interface SampleRateMeter {
  addSamples(samples: AccelerometerSample[]): void;
  /** Null until the samples span MIN_SPAN_MS. */
  getRateHz(): number | null;
}

/** Measures by the samples' own timestamps, so that the size of a batch has no effect. */
export function createSampleRateMeter(): SampleRateMeter {
  let timesMs: number[] = [];
  let rateHz: number | null = null;

  return {
    addSamples(samples) {
      for (const { timeMs, x, y, z } of samples) {
        if (Number.isFinite(timeMs + x + y + z) && timeMs !== timesMs.at(-1)) timesMs.push(timeMs);
      }
      const lastMs = timesMs.at(-1) ?? 0;
      timesMs = timesMs.filter((timeMs) => Math.abs(lastMs - timeMs) <= WINDOW_MS);
      const spanMs = lastMs - (timesMs[0] ?? lastMs);
      if (spanMs >= MIN_SPAN_MS) rateHz = ((timesMs.length - 1) * 1000) / spanMs;
    },
    getRateHz: () => rateHz,
  };
}
