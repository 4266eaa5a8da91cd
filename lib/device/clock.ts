import type { Clock } from "@/lib/adapters";

/**
 * The wall clock, except that it never runs backward: setting the phone's clock back must not
 * postpone a deadline. `performance.now` alone would not do, since it stops during deep sleep.
 */
export function createClock(): Clock {
  let offsetMs = -Infinity;
  return {
    now() {
      const monotonicMs = performance.now();
      offsetMs = Math.max(offsetMs, Date.now() - monotonicMs);
      return Math.round(monotonicMs + offsetMs);
    },
    schedule(callback, delayMs) {
      const timer = setTimeout(callback, delayMs);
      return () => clearTimeout(timer);
    },
  };
}
