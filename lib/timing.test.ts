import { createTestClock } from "@/test/helpers/test-clock";

import { createDeadlineClock, scheduleInterval } from "./timing";

test("runOverdue runs a due callback whose timer is suspended", async () => {
  const baseClock = createTestClock();
  const clock = createDeadlineClock({ now: baseClock.now, schedule: () => () => {} });
  const [dueCallback, laterCallback] = [jest.fn(), jest.fn()];
  clock.schedule(dueCallback, 1000);
  clock.schedule(laterCallback, 1001);
  await baseClock.advance(1000);

  clock.runOverdue();

  expect(dueCallback).toHaveBeenCalled();
  expect(laterCallback).not.toHaveBeenCalled();
});

test("a callback runs once when both runOverdue and its timer are due", async () => {
  const baseClock = createTestClock();
  const clock = createDeadlineClock(baseClock);
  const callback = jest.fn();
  clock.schedule(callback, 0);

  clock.runOverdue();
  await baseClock.advance(1000);

  expect(callback).toHaveBeenCalledTimes(1);
});

test("an interval can be cancelled from its own callback", async () => {
  const clock = createTestClock();
  const callback = jest.fn(() => cancelInterval());
  const cancelInterval: () => void = scheduleInterval(clock, callback, 1000);

  await clock.advance(5000);

  expect(callback).toHaveBeenCalledTimes(1);
});
