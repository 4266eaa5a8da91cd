import { useMemo, type ReactElement } from "react";
import { StyleSheet, type StyleProp, type ViewStyle } from "react-native";
import Svg, { Polyline } from "react-native-svg";

import { decodePolyline } from "@/lib/geo/polyline";
import type { StaticMapLayout } from "@/lib/map/tiles";

import { createEndMarkers } from "./RouteMap";
import { createRouteLines, ROUTE_WIDTHS } from "./route-lines";
import { StaticMap, StaticMarker } from "./StaticMap";
import { useMapStyle } from "./use-map-style";

const SIZE_METRICS = {
  small: { lineWidth: 2.5, maxTileScale: 0.6 },
  large: { lineWidth: ROUTE_WIDTHS.overview, maxTileScale: 1 },
};

interface RouteThumbnailProps {
  /** May be empty, as for a trip without a fix. */
  polyline: string;
  /** `large` has a wider line, and markers at its ends. */
  size?: "small" | "large";
  /** Must give the thumbnail a size. */
  style: StyleProp<ViewStyle>;
}

/** A line over tile images, cheap enough for every row of a list. */
export function RouteThumbnail({
  polyline,
  size = "small",
  style,
}: RouteThumbnailProps): ReactElement {
  const mapStyle = useMapStyle();
  const points = useMemo(() => decodePolyline(polyline), [polyline]);
  const { lineWidth, maxTileScale } = SIZE_METRICS[size];

  function renderOverlay({ getFramePoint }: StaticMapLayout): ReactElement {
    const svgPoints = points.map(getFramePoint).flatMap(({ x, y }) => [x, y]);
    return (
      <>
        <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
          {createRouteLines(points, lineWidth, mapStyle).map(({ id, color, width }) => (
            <Polyline
              key={id}
              points={svgPoints.join(" ")}
              fill="none"
              stroke={color}
              strokeWidth={width}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          ))}
        </Svg>
        {size === "large" &&
          createEndMarkers(points).map(({ id, position, content }) => (
            <StaticMarker key={id} point={getFramePoint(position)}>
              {content}
            </StaticMarker>
          ))}
      </>
    );
  }

  return (
    <StaticMap
      points={points}
      mapStyle={mapStyle}
      maxTileScale={maxTileScale}
      style={style}
      renderOverlay={renderOverlay}
    />
  );
}
