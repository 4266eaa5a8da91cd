import { useMemo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { BaseMap } from "@/components/map/BaseMap";
import { COVERED_AREA_CAMERA } from "@/components/map/cameras";
import { PANEL_OVERLAP } from "@/components/map/MapScreen";
import { FinishMarker, StartMarker } from "@/components/map/markers";
import { addEdge, createOverviewLines, ROUTE_WIDTHS } from "@/components/map/route-lines";
import { useMapStyle } from "@/components/map/use-map-style";
import { Text } from "@/components/ui/Text";
import { useIsCompact } from "@/components/ui/use-is-compact";
import { formatDuration } from "@/lib/format";
import { decodePolyline } from "@/lib/geo/polyline";
import type { LatLon } from "@/lib/geo/types";
import type { MapCamera, MapMarker } from "@/lib/map/types";
import { colors, mapColors, radii, shadows, spacing } from "@/lib/theme";
import type { TripPlan } from "@/lib/trip/types";

import { getLabelPositions } from "./route-labels";

interface RouteOptionsMapProps {
  /** Shown until there are `plans`. */
  origin: LatLon | null;
  destination: LatLon | null;
  plans: TripPlan[];
  selectedIndex: number;
  topInset: number;
  onSelect: (index: number) => void;
}

export function RouteOptionsMap(props: RouteOptionsMapProps): ReactElement {
  const { origin, destination, plans, selectedIndex, topInset, onSelect } = props;
  const mapStyle = useMapStyle();
  // On a small phone the labels would hide the lines.
  const hasLabels = !useIsCompact() && plans.length > 1;
  const routePoints = useMemo(
    () => plans.map(({ route }) => decodePolyline(route.polyline)),
    [plans],
  );
  const labelPositions = useMemo(() => getLabelPositions(routePoints), [routePoints]);
  const selectedPoints = routePoints[selectedIndex];
  const start = selectedPoints?.[0] ?? origin;
  const finish = selectedPoints?.at(-1) ?? destination;

  const camera = useMemo<MapCamera>(() => {
    const points = [...routePoints.flat(), origin, destination].filter((point) => point !== null);
    return points.length > 0 ? { kind: "fit", points } : COVERED_AREA_CAMERA;
  }, [routePoints, origin, destination]);

  const lines = useMemo(() => {
    const { alternative: color, routeEdge } = mapColors[mapStyle];
    const width = ROUTE_WIDTHS.alternative;
    const alternatives = routePoints.flatMap((points, index) => {
      const line = { id: `option-${index}`, points, color, width, onPress: () => onSelect(index) };
      return index === selectedIndex ? [] : addEdge(line, routeEdge);
    });
    const bends = plans[selectedIndex]?.route.bends ?? [];
    return selectedPoints
      ? [...alternatives, ...createOverviewLines(selectedPoints, bends, mapStyle)]
      : [];
  }, [plans, routePoints, selectedIndex, selectedPoints, mapStyle, onSelect]);

  const markers: MapMarker[] = [];
  if (start) markers.push({ id: "start", position: start, content: <StartMarker /> });
  if (finish) markers.push({ id: "finish", position: finish, content: <FinishMarker /> });
  if (hasLabels) {
    plans.forEach(({ route }, index) =>
      markers.push({
        id: `duration-${index}`,
        position: labelPositions[index]!,
        content: (
          <DurationLabel durationS={route.duration_s} isSelected={index === selectedIndex} />
        ),
        onPress: () => onSelect(index),
      }),
    );
  }

  return (
    <BaseMap
      camera={camera}
      lines={lines}
      markers={markers}
      topInset={topInset}
      bottomInset={PANEL_OVERLAP}
    />
  );
}

/** A bubble whose tail ends at the marker's centre. The option list repeats it accessibly. */
function DurationLabel(props: { durationS: number; isSelected: boolean }): ReactElement {
  const backgroundColor = props.isSelected ? colors.blue : colors.card;
  return (
    <View aria-hidden style={styles.label}>
      <View style={[styles.bubble, { backgroundColor }]}>
        <Text
          variant="captionStrong"
          color={props.isSelected ? "textOnDark" : "textBody"}
          maxFontSizeMultiplier={1}
        >
          {formatDuration(props.durationS)}
        </Text>
      </View>
      <View style={[styles.tail, { backgroundColor }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  label: { alignItems: "center", height: 80, padding: spacing.sm },
  bubble: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
    boxShadow: shadows.marker,
  },
  tail: { width: 8, height: 8, marginTop: -4, transform: [{ rotate: "45deg" }] },
});
