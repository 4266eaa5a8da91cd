import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { BaseMap } from "@/components/map/BaseMap";
import { PANEL_OVERLAP } from "@/components/map/MapScreen";
import { FinishMarker, HeadingMarker, PositionMarker } from "@/components/map/markers";
import type { FollowCamera } from "@/components/map/use-follow-camera";
import { useIsCompact } from "@/components/ui/use-is-compact";
import type { MapMarker } from "@/lib/map/types";
import { useTripState } from "@/lib/services-context";

import { useRidingLines } from "./use-riding-lines";

/** The height above the panel on which the rider is centred. The road ahead gets the rest. */
const RIDER_AREA_HEIGHTS = { regular: 180, compact: 120 };

export function RidingMap({ follow }: { follow: FollowCamera }): ReactElement {
  const [mapHeight, setMapHeight] = useState(0);
  const riderAreaHeight = RIDER_AREA_HEIGHTS[useIsCompact() ? "compact" : "regular"];
  const lines = useRidingLines();
  const position = useTripState((state) => state.position);
  const arrival = useTripState((state) => state.trip?.plan?.route.steps.at(-1));

  const markers: MapMarker[] = [];
  if (arrival) markers.push({ id: "finish", position: arrival, content: <FinishMarker /> });
  if (position && !follow.isFollowing) {
    markers.push({ id: "rider", position, content: <PositionMarker /> });
  }

  return (
    <View
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent }) => setMapHeight(nativeEvent.layout.height)}
    >
      <BaseMap
        camera={follow.camera}
        lines={lines}
        markers={markers}
        topInset={Math.max(0, mapHeight - PANEL_OVERLAP - riderAreaHeight)}
        bottomInset={PANEL_OVERLAP}
        onGesture={follow.stopFollowing}
      />
      {/* Fixed on the screen: a map marker would jump ahead of the gliding camera at each fix. */}
      {position && follow.isFollowing && (
        <View style={[styles.riderArea, { height: riderAreaHeight }]}>
          <HeadingMarker />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  riderArea: {
    position: "absolute",
    right: 0,
    bottom: PANEL_OVERLAP,
    left: 0,
    alignItems: "center",
    justifyContent: "center",
    pointerEvents: "none",
  },
});
