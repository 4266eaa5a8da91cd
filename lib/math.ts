export const KMH_PER_MPS = 3.6;
export const GRAVITY_MPS2 = 9.81;

export function clamp(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

/** NaN when `values` is empty. */
export function getMedian(values: readonly number[]): number {
  const sorted = [...values].sort((first, second) => first - second);
  const lower = sorted[Math.floor((sorted.length - 1) / 2)] ?? NaN;
  const upper = sorted[Math.floor(sorted.length / 2)] ?? NaN;
  return (lower + upper) / 2;
}

/** Binary search: the number of leading `items` that match. All matches must come first. */
export function countLeading<T>(items: readonly T[], isMatch: (item: T) => boolean): number {
  let low = 0;
  let high = items.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (isMatch(items[middle]!)) low = middle + 1;
    else high = middle;
  }
  return low;
}
