import { setImmediate } from "node:timers/promises";

import { createSimulatedClock } from "@/dev/devices/simulated-clock";

export const TEST_START_MS = Date.parse("2027-01-09T10:00:00Z");

/** A simulated clock that yields to Node's real event loop, also under Jest's fake timers. */
export function createTestClock(startMs = TEST_START_MS) {
  return createSimulatedClock(startMs, () => setImmediate());
}
