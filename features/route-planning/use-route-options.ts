import { skipToken, useQuery, type UseQueryResult } from "@tanstack/react-query";

import { getData, type ApiClient } from "@/lib/api/client";
import type { RouteMode } from "@/lib/api/types";
import { decodePolyline } from "@/lib/geo/polyline";
import type { LatLon } from "@/lib/geo/types";
import { useServices } from "@/lib/services-context";
import type { Destination, TripPlan } from "@/lib/trip/types";

export type RouteTarget =
  { destination: Destination; mode: RouteMode } | { communityRideId: string };

/** One plan for each route option, the mode's best first. It waits while an argument is null. */
export function useRouteOptions(
  origin: LatLon | null,
  target: RouteTarget | null,
): UseQueryResult<TripPlan[]> {
  const { api } = useServices();
  return useQuery({
    // The key's origin is rounded to about 100 m, so that GPS drift still finds saved routes.
    queryKey: ["routes", origin?.lat.toFixed(3), origin?.lon.toFixed(3), target],
    queryFn: origin && target ? () => fetchPlans(api, origin, target) : skipToken,
    meta: { isPersisted: true },
  });
}

async function fetchPlans(
  api: ApiClient,
  origin: LatLon,
  target: RouteTarget,
): Promise<TripPlan[]> {
  const from = `${origin.lat},${origin.lon}`;
  if ("communityRideId" in target)
    return [await fetchCommunityPlan(api, from, target.communityRideId)];

  const { destination, mode } = target;
  const query = { from, to: `${destination.lat},${destination.lon}`, mode };
  const { routes } = await getData(api.GET("/routes", { params: { query } }));
  return routes.map((route) => ({ mode, destination, route }));
}

async function fetchCommunityPlan(api: ApiClient, from: string, id: string): Promise<TripPlan> {
  const path = { ride_id: id };
  const [ride, route] = await Promise.all([
    getData(api.GET("/community-rides/{ride_id}", { params: { path } })),
    getData(api.GET("/community-rides/{ride_id}/route", { params: { path, query: { from } } })),
  ]);
  const destination = { ...decodePolyline(route.polyline).at(-1)!, name: ride.title };
  return { mode: ride.route_mode, destination, route, communityRideId: id };
}
