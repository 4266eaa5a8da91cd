import { useEffect, useState } from "react";

import { useAdapters } from "@/lib/services-context";

/** The ride clock's time, refreshed every `intervalMs`. */
export function useNow(intervalMs: number): number {
  const { clock } = useAdapters();
  const [nowMs, setNowMs] = useState(() => clock.now());

  useEffect(() => {
    function scheduleTick(): () => void {
      return clock.schedule(() => {
        setNowMs(clock.now());
        cancelTick = scheduleTick();
      }, intervalMs);
    }
    let cancelTick = scheduleTick();
    return () => cancelTick();
  }, [clock, intervalMs]);

  return nowMs;
}
