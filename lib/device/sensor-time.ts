import type { Clock } from "@/lib/adapters";

/** Events that arrive later than this are a backlog, or show that one of the clocks has jumped. */
const MAX_LATENCY_MS = 1500;
/** A backlog drains at once, so latency that lasts this long is a clock jump. */
const MAX_BACKLOG_DURATION_MS = 2000;

/**
 * Tracks the offset from a sensor's own clock to the ride clock. The returned function takes the
 * sensor time of the newest event of a delivery, and returns the offset to add to its events.
 */
export function createClockOffsetTracker(clock: Clock): (newestSensorTimeMs: number) => number {
  let offsetMs = Infinity;
  let lateSinceMs: number | null = null;

  return (newestSensorTimeMs) => {
    const nowMs = clock.now();
    const observedOffsetMs = nowMs - newestSensorTimeMs;
    // The event with the least latency gives the best estimate.
    offsetMs = Math.min(offsetMs, observedOffsetMs);

    const isLate = observedOffsetMs - offsetMs > MAX_LATENCY_MS;
    lateSinceMs = isLate ? (lateSinceMs ?? nowMs) : null;
    if (lateSinceMs !== null && nowMs - lateSinceMs >= MAX_BACKLOG_DURATION_MS) {
      offsetMs = observedOffsetMs;
      lateSinceMs = null;
    }
    return offsetMs;
  };
}
