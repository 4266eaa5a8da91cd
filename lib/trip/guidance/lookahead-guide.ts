import type { Fix, LatLon } from "@/lib/geo/types";
import { createLookaheadNavigator } from "@/lib/navigation/lookahead-navigator";
import type { BendUpdate } from "@/lib/navigation/types";

import type { TripContext } from "../context";
import { fetchLookaheadPath } from "./route-requests";

/** Offline or without road data, the answer will not change within seconds. */
const RETRY_INTERVAL_MS = 20_000;

/** Finds bends on the road ahead when no route is being followed. */
export interface LookaheadGuide {
  addFix(fix: Fix): BendUpdate;
}

export function createLookaheadGuide({ api, clock }: TripContext): LookaheadGuide {
  const navigator = createLookaheadNavigator();
  let canRequest = true;

  async function requestPath(origin: LatLon & { headingDeg: number }): Promise<void> {
    canRequest = false;
    try {
      navigator.setPath(await fetchLookaheadPath(api, origin));
      canRequest = true;
    } catch {
      clock.schedule(() => (canRequest = true), RETRY_INTERVAL_MS);
    }
  }

  return {
    addFix(fix) {
      const { pathRequest, ...bendUpdate } = navigator.addFix(fix);
      if (pathRequest && canRequest) void requestPath(pathRequest);
      return bendUpdate;
    },
  };
}
