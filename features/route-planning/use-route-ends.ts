import { useMemo, useState } from "react";

import type { LatLon } from "@/lib/geo/types";
import { useTripState } from "@/lib/services-context";
import type { Destination } from "@/lib/trip/types";

import { DROPPED_PIN_NAME, parseRouteEnd, type RouteEnd, type RouteParams } from "./route-params";
import { usePlaceDescription } from "./use-place-description";
import { usePositionWatch } from "./use-position-watch";

export interface RouteEnds {
  /** Null until the first fix, unless the rider chose a start point. */
  origin: LatLon | null;
  originName: string;
  destination: Destination | null;
  /** A dropped pin takes the name of its road or town, once that is known. */
  destinationName: string | undefined;
}

export function useRouteEnds(params: RouteParams): RouteEnds {
  const firstPosition = useFirstPosition();
  const chosenOrigin = useRouteEnd(params, "from");
  const destination = useRouteEnd(params, "to");
  const town = usePlaceDescription(chosenOrigin ? null : firstPosition)?.town;
  const pin = usePlaceDescription(destination?.name === DROPPED_PIN_NAME ? destination : null);

  return {
    origin: chosenOrigin ?? firstPosition,
    originName: chosenOrigin?.name ?? (town ? `Your position · ${town}` : "Your position"),
    destination,
    destinationName: pin?.road ?? pin?.town ?? destination?.name,
  };
}

/** Memoised, because the router returns new `params` at every render. */
function useRouteEnd(params: RouteParams, end: RouteEnd): Destination | null {
  const [lat, lon, name] = [params[`${end}Lat`], params[`${end}Lon`], params[`${end}Name`]];
  return useMemo(() => parseRouteEnd({ lat, lon, name }), [lat, lon, name]);
}

/** Later fixes are ignored, so that the options do not reload while the rider compares them. */
function useFirstPosition(): LatLon | null {
  usePositionWatch();
  const [firstPosition, setFirstPosition] = useState<LatLon | null>(null);
  const position = useTripState((state) => firstPosition ?? state.position);
  if (position !== firstPosition) setFirstPosition(position);
  return position;
}
