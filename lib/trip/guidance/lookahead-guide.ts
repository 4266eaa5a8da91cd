import type { Fix, LatLon } from "@/lib/geo/types";
import { createLookaheadNavigator } from "@/lib/navigation/lookahead-navigator";
import type { BendUpdate } from "@/lib/navigation/types";

import type { TripContext } from "../context";
import { fetchLookaheadPath } from "./route-requests";

const MIN_REQUEST_INTERVAL_MS = 3_000;
/** Offline or without road data, the answer will not change within seconds. */
const FAILED_REQUEST_INTERVAL_MS = 20_000;

/** Finds bends on the road ahead when no route is being followed. */
export interface LookaheadGuide {
  addFix(fix: Fix): BendUpdate;
}

export function createLookaheadGuide({ api, clock }: TripContext): LookaheadGuide {
  const navigator = createLookaheadNavigator();
  let canRequest = true;

  async function requestPath(origin: LatLon & { headingDeg: number }): Promise<void> {
    canRequest = false;
    let intervalMs = MIN_REQUEST_INTERVAL_MS;
    try {
      navigator.setPath(await fetchLookaheadPath(api, origin));
    } catch {
      intervalMs = FAILED_REQUEST_INTERVAL_MS;
    }
    clock.schedule(() => (canRequest = true), intervalMs);
  }

  return {
    addFix(fix) {
      const { pathRequest, ...bendUpdate } = navigator.addFix(fix);
      if (pathRequest && canRequest) void requestPath(pathRequest);
      return bendUpdate;
    },
  };
}
