import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useIsCompact } from "@/components/ui/use-is-compact";
import { getTileUrlTemplate } from "@/lib/map/tiles";
import type { MapLine, MapMarker, MapProps } from "@/lib/map/types";
import { useServices } from "@/lib/services-context";
import { mapColors, spacing } from "@/lib/theme";

import { MapCredit } from "./MapCredit";
import { useMapStyle } from "./use-map-style";

/** Keeps the markers at the ends of a fitted line inside the frame. */
const MAP_MARGINS = { regular: spacing.xxxl, compact: spacing.xl };
const NO_LINES: MapLine[] = [];

export interface BaseMapProps extends Pick<MapProps, "camera" | "onLongPress" | "onGesture"> {
  lines?: MapLine[];
  markers?: MapMarker[];
  /** The heights that other views cover. The camera and the credit stay clear of them. */
  topInset?: number;
  bottomInset?: number;
  isInteractive?: boolean;
}

/** The injected map with the server's tiles and their credit. It fills its parent. */
export function BaseMap({
  lines = NO_LINES,
  markers = [],
  topInset = 0,
  bottomInset = 0,
  isInteractive = true,
  ...mapProps
}: BaseMapProps): ReactElement {
  const { adapters, apiUrl } = useServices();
  const mapStyle = useMapStyle();
  const margin = MAP_MARGINS[useIsCompact() ? "compact" : "regular"];

  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: mapColors[mapStyle].land }]}>
      <adapters.Map
        {...mapProps}
        tileUrlTemplate={getTileUrlTemplate(apiUrl, mapStyle)}
        padding={{
          top: topInset + margin,
          right: margin,
          bottom: bottomInset + margin,
          left: margin,
        }}
        lines={lines}
        markers={markers}
        isInteractive={isInteractive}
      />
      <MapCredit bottomInset={bottomInset} />
    </View>
  );
}
