import { createClock } from "./clock";

const HOUR_MS = 3_600_000;

function setClocks(wallMs: number, monotonicMs: number) {
  jest.spyOn(Date, "now").mockReturnValue(wallMs);
  jest.spyOn(performance, "now").mockReturnValue(monotonicMs);
}

afterEach(() => jest.restoreAllMocks());

test("keeps counting when the phone's clock is set back", () => {
  const clock = createClock();
  setClocks(10 * HOUR_MS, 0);
  clock.now();

  setClocks(9 * HOUR_MS, 5000);

  expect(clock.now()).toBe(10 * HOUR_MS + 5000);
});

test("includes the time that the phone spent in deep sleep", () => {
  const clock = createClock();
  setClocks(10 * HOUR_MS, 0);
  clock.now();

  setClocks(11 * HOUR_MS, 5000);

  expect(clock.now()).toBe(11 * HOUR_MS);
});
