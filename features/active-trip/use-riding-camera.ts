import { useMemo } from "react";

import { COVERED_AREA_CAMERA } from "@/components/map/cameras";
import type { Route } from "@/lib/api/types";
import type { MapCamera } from "@/lib/map/types";
import type { RouteProgress } from "@/lib/navigation/types";
import { useTripState } from "@/lib/services-context";

const STREET_ZOOM = 17;
const WIDE_ZOOM = 15;
/** 80 km/h, as the route plans it. The rider's own speed plays no part. */
const FAST_ROAD_PACE_MPS = 22;
const MANEUVER_APPROACH_M = 800;

/** The heading-up camera on the rider: on the route's line while the rider follows it. */
export function useRidingCamera(): MapCamera {
  const position = useTripState((state) => state.position);
  const progress = useTripState((state) => state.guidance.progress);
  const route = useTripState((state) => state.trip?.plan?.route);

  return useMemo(() => {
    if (route && progress && !progress.isOffRoute && !progress.hasArrived) {
      const { position: center, headingDeg } = progress;
      return { kind: "center", center, headingDeg, zoom: getZoom(route, progress) };
    }
    if (!position) return COVERED_AREA_CAMERA;
    const headingDeg = position.headingDeg ?? 0;
    // A rider who is off the route needs to see its line.
    const zoom = progress?.isOffRoute && !progress.hasArrived ? WIDE_ZOOM : STREET_ZOOM;
    return { kind: "center", center: position, headingDeg, zoom };
  }, [route, progress, position]);
}

/** Shows more of a fast road, until its next manoeuvre is near. */
function getZoom({ steps }: Route, { nextStepIndex, nextStepDistanceM }: RouteProgress): number {
  const step = steps[nextStepIndex - 1];
  const nextStep = steps[nextStepIndex];
  if (!step || !nextStep || nextStepDistanceM < MANEUVER_APPROACH_M) return STREET_ZOOM;
  const paceMps = (nextStep.offset_m - step.offset_m) / step.duration_s;
  return paceMps > FAST_ROAD_PACE_MPS ? WIDE_ZOOM : STREET_ZOOM;
}
