import { skipToken, useQuery } from "@tanstack/react-query";

import { getData } from "@/lib/api/client";
import type { PlaceDescription } from "@/lib/api/types";
import type { LatLon } from "@/lib/geo/types";
import { useServices } from "@/lib/services-context";

/** Undefined while loading, after a failure, and for a null `position`. */
export function usePlaceDescription(position: LatLon | null): PlaceDescription | undefined {
  const { api } = useServices();
  const query = position && { lat: position.lat, lon: position.lon };
  return useQuery({
    queryKey: ["reverse", query],
    queryFn: query ? () => getData(api.GET("/reverse", { params: { query } })) : skipToken,
    staleTime: Infinity,
  }).data;
}
