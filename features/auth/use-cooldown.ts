import { useEffect, useState } from "react";

import { useAdapters } from "@/lib/services-context";

/** Counts down from `durationS`, starting on mount. */
export function useCooldown(durationS: number): { remainingS: number; restart: () => void } {
  const { clock } = useAdapters();
  const [nowMs, setNowMs] = useState(() => clock.now());
  const [startedAtMs, setStartedAtMs] = useState(nowMs);
  // Derived from the clock, because timers pause while the rider is in their mail app.
  const elapsedS = Math.max(0, Math.floor((nowMs - startedAtMs) / 1000));
  const isRunning = elapsedS < durationS;

  useEffect(() => {
    if (isRunning) return clock.schedule(() => setNowMs(clock.now()), 1000);
  }, [clock, isRunning, nowMs]);

  return {
    remainingS: Math.max(0, durationS - elapsedS),
    restart: () => setStartedAtMs(clock.now()),
  };
}
