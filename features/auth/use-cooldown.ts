import { useState } from "react";

import { useAdapters } from "@/lib/services-context";
import { useNow } from "@/lib/use-now";

/** Counts down from `durationS`, starting on mount. */
export function useCooldown(durationS: number): { remainingS: number; restart: () => void } {
  const { clock } = useAdapters();
  const nowMs = useNow(1000);
  const [startedAtMs, setStartedAtMs] = useState(nowMs);
  const elapsedS = Math.max(0, Math.floor((nowMs - startedAtMs) / 1000));
  return {
    remainingS: Math.max(0, durationS - elapsedS),
    restart: () => setStartedAtMs(clock.now()),
  };
}
