import { getData, type ApiClient } from "@/lib/api/client";
import type { LookaheadPath, Route } from "@/lib/api/types";
import type { Fix, LatLon } from "@/lib/geo/types";

import { hasHeading } from "../heading";
import type { TripPlan } from "../types";

function formatPosition({ lat, lon }: LatLon): string {
  return `${lat.toFixed(6)},${lon.toFixed(6)}`;
}

function roundHeading(headingDeg: number): number {
  return Math.round(headingDeg) % 360;
}

/**
 * Fetches a route from `fix` onwards in the plan's mode. A community ride rejoins the last
 * `remainingM` metres of its line.
 */
export async function fetchReroute(
  api: ApiClient,
  plan: TripPlan,
  fix: Fix,
  remainingM: number,
): Promise<Route> {
  const heading = hasHeading(fix) ? roundHeading(fix.headingDeg) : undefined;
  const origin = { from: formatPosition(fix), heading };
  if (plan.communityRideId) {
    const path = { ride_id: plan.communityRideId };
    const query = { ...origin, remaining_m: Math.round(remainingM) };
    return getData(api.GET("/community-rides/{ride_id}/route", { params: { path, query } }));
  }
  const query = { ...origin, to: formatPosition(plan.destination), mode: plan.mode };
  const [route] = (await getData(api.GET("/routes", { params: { query } }))).routes;
  if (!route) throw new Error(`GET /routes returned no route for mode=${plan.mode}`);
  return route;
}

export function fetchLookaheadPath(
  api: ApiClient,
  { lat, lon, headingDeg }: LatLon & { headingDeg: number },
): Promise<LookaheadPath> {
  const query = { lat, lon, heading: roundHeading(headingDeg) };
  return getData(api.GET("/lookahead-path", { params: { query } }));
}
