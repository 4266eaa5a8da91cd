import type { Clock } from "@/lib/adapters";

const STEP_MS = 500;

export interface SimulatedClock extends Clock {
  /** Moves time forward and runs the timers that come due. Concurrent calls run in order. */
  advance(durationMs: number): Promise<void>;
}

interface Timer {
  dueMs: number;
  callback: () => void;
}

/**
 * A clock that moves only through `advance`. It awaits `yieldControl` after every `STEP_MS`, so
 * that the promises a timer started can settle before later timers run.
 */
export function createSimulatedClock(
  startMs: number,
  yieldControl: () => Promise<void>,
): SimulatedClock {
  const timers = new Set<Timer>();
  let nowMs = startMs;
  let lastAdvance = Promise.resolve();

  function findNextTimer(limitMs: number): Timer | undefined {
    return [...timers].filter(({ dueMs }) => dueMs <= limitMs).sort((a, b) => a.dueMs - b.dueMs)[0];
  }

  function runTimersUntil(limitMs: number): void {
    for (let timer = findNextTimer(limitMs); timer; timer = findNextTimer(limitMs)) {
      timers.delete(timer);
      nowMs = timer.dueMs;
      timer.callback();
    }
    nowMs = limitMs;
  }

  async function advanceInSteps(durationMs: number): Promise<void> {
    const endMs = nowMs + durationMs;
    do {
      await yieldControl();
      runTimersUntil(Math.min(nowMs + STEP_MS, endMs));
    } while (nowMs < endMs);
    await yieldControl();
  }

  return {
    now: () => nowMs,
    schedule(callback, delayMs) {
      const timer = { dueMs: nowMs + Math.max(0, delayMs), callback };
      timers.add(timer);
      return () => timers.delete(timer);
    },
    advance(durationMs) {
      const start = (): Promise<void> => advanceInSteps(durationMs);
      lastAdvance = lastAdvance.then(start, start);
      return lastAdvance;
    },
  };
}
