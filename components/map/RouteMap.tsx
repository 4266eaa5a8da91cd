import { useMemo, type ReactElement } from "react";

import type { Bend } from "@/lib/api/types";
import type { LatLon } from "@/lib/geo/types";
import type { MapCamera, MapMarker } from "@/lib/map/types";

import { BaseMap, type BaseMapProps } from "./BaseMap";
import { FinishMarker, StartMarker } from "./markers";
import { createOverviewLines } from "./route-lines";
import { useMapStyle } from "./use-map-style";

interface RouteMapProps extends Pick<BaseMapProps, "topInset" | "bottomInset" | "isInteractive"> {
  /** Not empty. A new array fits the camera again, so memoise it. */
  points: LatLon[];
  bends?: Bend[];
}

/** A live map fitted to one line. It fills its parent. */
export function RouteMap({ points, bends, ...mapProps }: RouteMapProps): ReactElement {
  const mapStyle = useMapStyle();
  const camera = useMemo<MapCamera>(() => ({ kind: "fit", points }), [points]);
  const lines = useMemo(
    () => createOverviewLines(points, bends ?? [], mapStyle),
    [points, bends, mapStyle],
  );
  return <BaseMap {...mapProps} camera={camera} lines={lines} markers={createEndMarkers(points)} />;
}

export function createEndMarkers(points: LatLon[]): MapMarker[] {
  return [
    { id: "start", position: points[0]!, content: <StartMarker /> },
    { id: "finish", position: points.at(-1)!, content: <FinishMarker /> },
  ];
}
