import { useMemo } from "react";

import { useMapStyle } from "@/components/map/use-map-style";
import { measureLine, sliceLine } from "@/lib/geo/measured-line";
import { decodePolyline } from "@/lib/geo/polyline";
import type { MapLine } from "@/lib/map/types";
import { useServices, useTripState } from "@/lib/services-context";

import {
  createManeuverArrow,
  createRemainingLines,
  createTravelledLines,
  getDrawnStartM,
} from "./riding-lines";

const MAX_TRAIL_POINT_COUNT = 600;

/** The map's lines during a ride. The travelled line is last, since it changes at every fix. */
export function useRidingLines(): MapLine[] {
  const { trip } = useServices();
  const mapStyle = useMapStyle();
  const route = useTripState((state) => state.trip?.plan?.route);
  const progress = useTripState((state) => state.guidance.progress);
  const offsetM = progress?.offsetM ?? 0;
  const startM = getDrawnStartM(offsetM);
  const step = progress && route?.steps[progress.nextStepIndex];

  const line = useMemo(() => route && measureLine(decodePolyline(route.polyline)), [route]);
  const remainingLines = useMemo(
    () => (route && line ? createRemainingLines(route, line, startM, mapStyle) : []),
    [route, line, startM, mapStyle],
  );
  const arrowLines = useMemo(
    () => (line && step ? createManeuverArrow(line, step) : []),
    [line, step],
  );

  const travelledPoints = line
    ? sliceLine(line, startM, offsetM)
    : trip.getTrail().slice(-MAX_TRAIL_POINT_COUNT);
  return [...remainingLines, ...arrowLines, ...createTravelledLines(travelledPoints, mapStyle)];
}
