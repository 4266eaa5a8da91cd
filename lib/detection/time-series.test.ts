import { TimeSeries } from "./time-series";

function createSeries(retentionMs: number, timesMs: number[]) {
  const series = new TimeSeries<{ timeMs: number }>(retentionMs);
  timesMs.forEach((timeMs) => series.add({ timeMs }));
  return series;
}

test("a late entry takes its place in time order", () => {
  expect(createSeries(100, [10, 30, 20]).getRange(10, 30)).toEqual([
    { timeMs: 20 },
    { timeMs: 30 },
  ]);
});

test("memory stays bounded by the retention", () => {
  const series = createSeries(100, [...Array(10_000).keys()]);
  expect(series.getRange(-Infinity, Infinity)).toHaveLength(101);
});

test("the last entry before a long gap is kept", () => {
  expect(createSeries(100, [1, 2, 5000]).getLatest(4000)).toEqual({ timeMs: 2 });
});
