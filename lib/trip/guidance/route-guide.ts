import { isConnectionError } from "@/lib/api/errors";
import type { Fix } from "@/lib/geo/types";
import { createRouteNavigator } from "@/lib/navigation/route-navigator";
import type { NavigationUpdate } from "@/lib/navigation/types";

import type { TripContext } from "../context";
import { hasUnresolvedIncident } from "../incident/incident-state";
import { IDLE_GUIDANCE } from "../trip-store";
import type { Guidance, TripPlan } from "../types";
import { fetchReroute } from "./route-requests";

/** Between requests, so that a rider on an unmapped road does not send one at every fix. */
export const REROUTE_INTERVAL_MS = 10_000;

/** Follows the plan's route, and replaces it when the rider has left it. */
export interface RouteGuide {
  addFix(fix: Fix): NavigationUpdate & Pick<Guidance, "rerouteStatus">;
}

export function createRouteGuide(
  context: TripContext,
  initialPlan: TripPlan,
  offsetM: number,
): RouteGuide {
  const { api, clock, store } = context;
  const navigator = createRouteNavigator(initialPlan.route);
  if (offsetM > 0) navigator.setRoute(initialPlan.route, offsetM);
  let plan = initialPlan;
  let rerouteStatus: Guidance["rerouteStatus"] = "idle";
  let isOffRoute = false;
  let canRequest = true;
  // A reroute adds an approach to the distance left, which must not move the rejoin point back.
  let minRemainingM = Infinity;

  async function reroute(fix: Fix): Promise<void> {
    canRequest = false;
    // A retry keeps the failure on screen, so that the banner does not alternate.
    if (rerouteStatus === "idle") rerouteStatus = "rerouting";
    try {
      const route = await fetchReroute(api, plan, fix, minRemainingM);
      const isStillNeeded = isOffRoute && store.getState().trip?.plan === plan;
      if (isStillNeeded) {
        navigator.setRoute(route);
        plan = { ...plan, route };
        // The progress indexes the old route's steps, so both change in one update.
        store.setState(({ trip }) => ({
          guidance: IDLE_GUIDANCE,
          trip: trip && { ...trip, plan },
        }));
      }
      rerouteStatus = "idle";
    } catch (error) {
      rerouteStatus = isConnectionError(error) ? "offline" : "failed";
    }
    clock.schedule(() => (canRequest = true), REROUTE_INTERVAL_MS);
  }

  return {
    addFix(fix) {
      const update = navigator.addFix(fix);
      isOffRoute = update.progress.isOffRoute;
      minRemainingM = Math.min(minRemainingM, update.progress.remainingDistanceM);
      if (!isOffRoute) rerouteStatus = "idle";
      if (update.needsReroute && canRequest && !hasUnresolvedIncident(store.getState())) {
        void reroute(fix);
      }
      return { ...update, rerouteStatus };
    },
  };
}
