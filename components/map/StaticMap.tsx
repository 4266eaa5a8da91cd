import { useState, type ReactElement, type ReactNode } from "react";
import { Image, StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import type { LatLon } from "@/lib/geo/types";
import type { Point, Size } from "@/lib/map/projection";
import {
  createStaticMapLayout,
  getTileUrlTemplate,
  type MapStyle,
  type StaticMapLayout,
} from "@/lib/map/tiles";
import { useServices } from "@/lib/services-context";
import { mapColors } from "@/lib/theme";

const MARGIN_SHARE = 0.14;
const MARKER_BOX_SIZE = 80;

interface StaticMapProps {
  /** The map fits these. Without any, it shows only the land colour. */
  points: LatLon[];
  mapStyle: MapStyle;
  /** Below 1 shrinks the labels. */
  maxTileScale?: number;
  /** Must give the map a size. */
  style: StyleProp<ViewStyle>;
  renderOverlay(layout: StaticMapLayout): ReactNode;
}

/** A decorative map made of tile images, with no native map view. */
export function StaticMap({
  points,
  mapStyle,
  maxTileScale,
  style,
  renderOverlay,
}: StaticMapProps): ReactElement {
  const { apiUrl } = useServices();
  const [size, setSize] = useState<Size | null>(null);
  const layout =
    size && points.length > 0
      ? createStaticMapLayout(
          points,
          size,
          MARGIN_SHARE * Math.min(size.width, size.height),
          getTileUrlTemplate(apiUrl, mapStyle),
          maxTileScale,
        )
      : null;

  return (
    <View
      aria-hidden
      style={[styles.frame, { backgroundColor: mapColors[mapStyle].land }, style]}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
    >
      {layout?.tiles.map(({ url, left, top }) => (
        <Image
          key={url}
          source={{ uri: url }}
          style={[styles.tile, { left, top, width: layout.tileSize, height: layout.tileSize }]}
        />
      ))}
      {layout && renderOverlay(layout)}
    </View>
  );
}

/** Centres `children` on a point of a `StaticMap`. */
export function StaticMarker({
  point,
  children,
}: {
  point: Point;
  children: ReactNode;
}): ReactElement {
  const offset = { left: point.x - MARKER_BOX_SIZE / 2, top: point.y - MARKER_BOX_SIZE / 2 };
  return <View style={[styles.marker, offset]}>{children}</View>;
}

const styles = StyleSheet.create({
  frame: { overflow: "hidden", pointerEvents: "none" },
  tile: { position: "absolute" },
  marker: {
    position: "absolute",
    alignItems: "center",
    justifyContent: "center",
    width: MARKER_BOX_SIZE,
    height: MARKER_BOX_SIZE,
  },
});
