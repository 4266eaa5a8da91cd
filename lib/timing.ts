import type { Clock, Unsubscribe } from "@/lib/adapters";
import { runSafely } from "@/lib/run-safely";

/**
 * A clock whose callbacks also run from `runOverdue`. Android can suspend JavaScript timers while
 * sensor events continue, so each such event calls it.
 */
export interface DeadlineClock extends Clock {
  runOverdue(): void;
  /** Cancels every scheduled callback and ignores later ones. */
  dispose(): void;
}

interface Deadline {
  dueAtMs: number;
  callback: () => void;
  cancelTimer: Unsubscribe;
}

export function createDeadlineClock(clock: Clock): DeadlineClock {
  const deadlines = new Set<Deadline>();
  let isDisposed = false;

  function cancelDeadline(deadline: Deadline): void {
    deadlines.delete(deadline);
    deadline.cancelTimer();
  }

  function runDeadline(deadline: Deadline): void {
    if (!deadlines.has(deadline)) return;
    cancelDeadline(deadline);
    void runSafely("Scheduled callback", deadline.callback);
  }

  return {
    now: () => clock.now(),
    schedule(callback, delayMs) {
      if (isDisposed) return () => {};
      const deadline: Deadline = {
        dueAtMs: clock.now() + delayMs,
        callback,
        cancelTimer: clock.schedule(() => runDeadline(deadline), Math.max(0, delayMs)),
      };
      deadlines.add(deadline);
      return () => cancelDeadline(deadline);
    },
    runOverdue() {
      const nowMs = clock.now();
      [...deadlines].filter(({ dueAtMs }) => dueAtMs <= nowMs).forEach(runDeadline);
    },
    dispose() {
      isDisposed = true;
      deadlines.forEach(cancelDeadline);
    },
  };
}

/** Runs `callback` every `intervalMs` until the returned function is called. */
export function scheduleInterval(
  clock: Clock,
  callback: () => void,
  intervalMs: number,
): Unsubscribe {
  let cancelTimer = clock.schedule(runCallback, intervalMs);
  function runCallback(): void {
    cancelTimer = clock.schedule(runCallback, intervalMs);
    callback();
  }
  return () => cancelTimer();
}

/** Settles as `promise` does, or rejects after `timeoutMs`. */
export function withTimeout<Result>(
  clock: Clock,
  promise: Promise<Result>,
  timeoutMs: number,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const cancelTimer = clock.schedule(
      () => reject(new Error(`No result within timeoutMs=${timeoutMs}`)),
      timeoutMs,
    );
    promise.then(resolve, reject).finally(cancelTimer);
  });
}
