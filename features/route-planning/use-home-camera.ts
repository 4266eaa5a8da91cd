import { keepPreviousData, skipToken, useQuery } from "@tanstack/react-query";
import { useMemo } from "react";

import { COVERED_AREA_CAMERA } from "@/components/map/cameras";
import { getData } from "@/lib/api/client";
import type { LatLon } from "@/lib/geo/types";
import type { MapCamera } from "@/lib/map/types";
import { useServices } from "@/lib/services-context";

const STREET_ZOOM = 15;
const TOWN_ZOOM = 8;

/** Centres on `position`. Without road data the tiles hold only towns, so it zooms out to them. */
export function useHomeCamera(position: LatLon | null): MapCamera {
  const hasRoadData = useHasRoadData(position);
  const zoom = hasRoadData ? STREET_ZOOM : TOWN_ZOOM;
  return useMemo(
    () => (position ? { kind: "center", center: position, zoom } : COVERED_AREA_CAMERA),
    [position, zoom],
  );
}

/** True until the server says otherwise. Search answers pasted coordinates with this flag. */
function useHasRoadData(position: LatLon | null): boolean {
  const { api } = useServices();
  // Rounded to about 1 km, so that only a real move repeats the request.
  const q = position && `${position.lat.toFixed(2)}, ${position.lon.toFixed(2)}`;
  const { data } = useQuery({
    queryKey: ["road-data", q],
    queryFn: q ? () => getData(api.GET("/places", { params: { query: { q } } })) : skipToken,
    placeholderData: keepPreviousData,
    staleTime: Infinity,
  });
  return data?.items[0]?.has_road_data ?? true;
}
