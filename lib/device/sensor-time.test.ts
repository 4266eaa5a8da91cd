import { createClockOffsetTracker } from "./sensor-time";

/** The offset after each `[rideClockMs, sensorTimeMs]` delivery. */
function trackOffsets(deliveries: [number, number][]) {
  let nowMs = 0;
  const getOffsetMs = createClockOffsetTracker({ now: () => nowMs, schedule: () => () => {} });
  return deliveries.map(([rideClockMs, sensorTimeMs]) => {
    nowMs = rideClockMs;
    return getOffsetMs(sensorTimeMs);
  });
}

test("takes the offset from the delivery with the least latency", () => {
  expect(
    trackOffsets([
      [1080, 0],
      [1210, 200],
      [1450, 400],
    ]),
  ).toEqual([1080, 1010, 1010]);
});

test("keeps the offset through a backlog", () => {
  expect(
    trackOffsets([
      [1000, 0],
      [9000, 200],
      [9001, 400],
      [9002, 8000],
    ]),
  ).toEqual([1000, 1000, 1000, 1000]);
});

test("follows a clock jump after two seconds", () => {
  expect(
    trackOffsets([
      [1000, 0],
      [61_200, 200],
      [63_200, 2200],
    ]),
  ).toEqual([1000, 1000, 61_000]);
});
