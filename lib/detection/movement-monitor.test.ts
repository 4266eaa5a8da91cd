import { RECORDING_ORIGIN } from "@/dev/scenarios/recording";
import { getDestinationPoint, getDistanceM } from "@/lib/geo/distance";
import type { Fix } from "@/lib/geo/types";

import { createMovementMonitor } from "./movement-monitor";

type FixOptions = Partial<Fix> & { northM?: number };

/** The report after one fix a second, from second 0 to `endS`. */
function getReportAfter(
  endS: number,
  getOptions: (timeS: number) => FixOptions,
  nowMs = endS * 1000,
) {
  const monitor = createMovementMonitor();
  for (let timeS = 0; timeS <= endS; timeS++) {
    const { northM = 0, ...overrides } = getOptions(timeS);
    monitor.addFix({
      ...getDestinationPoint(RECORDING_ORIGIN, northM, 0),
      timeMs: timeS * 1000,
      accuracyM: 5,
      speedMps: 0,
      headingDeg: null,
      ...overrides,
    });
  }
  return monitor.getReport(nowMs);
}

function rideFrom(startS: number, speedMps: number) {
  return (timeS: number): FixOptions =>
    timeS < startS ? {} : { northM: (timeS - startS) * speedMps, speedMps };
}

test("a move of 60 m shows within 10 s", () => {
  const report = getReportAfter(70, (timeS) => ({ northM: timeS > 60 ? 60 : 0 }))!;
  expect(getDistanceM(report, RECORDING_ORIGIN)).toBeCloseTo(60);
  expect(report).toMatchObject({ accuracyM: 5, isRiding: false });
});

test("three outliers do not move the position", () => {
  const report = getReportAfter(60, (timeS) => ({ northM: timeS > 57 ? 200 : 0 }))!;
  expect(getDistanceM(report, RECORDING_ORIGIN)).toBeCloseTo(0);
});

test("the accuracy is the worst of the last 60 s", () => {
  const getOptions = (timeS: number) => ({ accuracyM: timeS === 10 ? 90 : 5 });
  expect(getReportAfter(69, getOptions)?.accuracyM).toBe(90);
  expect(getReportAfter(70, getOptions)?.accuracyM).toBe(5);
});

test("a single fix is never reported as accurate", () => {
  expect(getReportAfter(0, () => ({}))?.accuracyM).toBeGreaterThan(20);
});

test("there is no report 10 s after the last fix", () => {
  expect(getReportAfter(30, () => ({}), 40_000)).toBeNull();
});

test("invalid fixes are ignored", () => {
  expect(getReportAfter(30, () => ({ lat: NaN }))).toBeNull();
});

test("riding takes 20 s above 15 km/h", () => {
  expect(getReportAfter(48, rideFrom(30, 5))?.isRiding).toBe(false);
  expect(getReportAfter(50, rideFrom(30, 5))?.isRiding).toBe(true);
});

test("14 km/h is not riding", () => {
  expect(getReportAfter(90, rideFrom(0, 14 / 3.6))?.isRiding).toBe(false);
});

test("riding is recognised without a reported speed", () => {
  const report = getReportAfter(40, (timeS) => ({ northM: timeS * 10, speedMps: null }));
  expect(report?.isRiding).toBe(true);
});

test("a frozen speed at a fixed position is not riding", () => {
  expect(getReportAfter(60, () => ({ speedMps: 15 }))?.isRiding).toBe(false);
});

test("a position extrapolated without signal is not riding", () => {
  const report = getReportAfter(60, (timeS) => ({ ...rideFrom(0, 15)(timeS), accuracyM: 80 }));
  expect(report?.isRiding).toBe(false);
});

test("positions that jump back and forth are not riding", () => {
  const report = getReportAfter(60, (timeS) => ({
    northM: timeS % 4 < 2 ? 0 : 80,
    speedMps: null,
  }));
  expect(report?.isRiding).toBe(false);
});

test("the ride before a crash does not reappear after the clock is set back", () => {
  const getOptions = (timeS: number) =>
    timeS <= 100 ? rideFrom(0, 15)(timeS) : { northM: 1500, timeMs: (timeS - 60) * 1000 };
  expect(getReportAfter(155, getOptions, 95_000)?.isRiding).toBe(false);
});
