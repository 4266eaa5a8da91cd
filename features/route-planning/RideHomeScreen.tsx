import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { BaseMap } from "@/components/map/BaseMap";
import { MapScreen, PANEL_OVERLAP } from "@/components/map/MapScreen";
import { PositionMarker } from "@/components/map/markers";
import { useFollowCamera } from "@/components/map/use-follow-camera";
import { Icon } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { Logo } from "@/components/ui/Logo";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { useIsCompact } from "@/components/ui/use-is-compact";
import { useScreenPadding } from "@/components/ui/use-screen-padding";
import { useLocationBlock } from "@/features/protection/location-block";
import { LocationBlockCard } from "@/features/protection/LocationBlockCard";
import { ProtectionBadge } from "@/features/protection/ProtectionBadge";
import type { LatLon } from "@/lib/geo/types";
import { ROUTE_MODE_OPTIONS, ROUTE_MODES } from "@/lib/route-modes";
import { useAdapters, useTripState } from "@/lib/services-context";
import { colors, radii, shadows, sizes, spacing } from "@/lib/theme";

import { createEndParams, DROPPED_PIN_NAME } from "./route-params";
import { StartRideButton } from "./StartRideButton";
import { useHomeCamera } from "./use-home-camera";
import { usePlanningPreferences } from "./use-planning-preferences";
import { usePositionWatch } from "./use-position-watch";

export function RideHomeScreen(): ReactElement {
  usePositionWatch();
  const { vibration } = useAdapters();
  const position = useTripState((state) => state.position);
  const locationBlock = useLocationBlock();
  const { camera, isFollowing, stopFollowing, recenter } = useFollowCamera(useHomeCamera(position));

  function openRouteTo(destination: LatLon): void {
    vibration.playHaptic("tap");
    const params = createEndParams("to", { ...destination, name: DROPPED_PIN_NAME });
    router.navigate({ pathname: "/route-preview", params });
  }

  return (
    <MapScreen
      map={
        <BaseMap
          camera={camera}
          markers={position ? [{ id: "rider", position, content: <PositionMarker /> }] : []}
          topInset={useScreenPadding().top + sizes.control}
          bottomInset={PANEL_OVERLAP}
          onGesture={stopFollowing}
          onLongPress={openRouteTo}
        />
      }
      header={
        <View style={styles.header}>
          <SearchButton />
          <ProtectionBadge />
        </View>
      }
      controls={
        position && (
          <IconButton
            icon={isFollowing ? "crosshairs-gps" : "crosshairs"}
            label="Recentre"
            variant="overlay"
            color={isFollowing ? colors.blue : colors.text}
            onPress={recenter}
          />
        )
      }
      panelStyle={styles.panel}
    >
      {locationBlock ? <LocationBlockCard block={locationBlock} /> : <StartControls />}
    </MapScreen>
  );
}

function SearchButton(): ReactElement {
  return (
    <Touchable aria-label="Where to?" onPress={() => router.push("/search")} style={styles.search}>
      <Logo />
      <Text variant="input" color="textMuted" style={styles.searchLabel}>
        Where to?
      </Text>
      <Icon name="magnify" size={26} />
    </Touchable>
  );
}

function StartControls(): ReactElement {
  const { mode, setMode } = usePlanningPreferences();
  const hasMotion = useTripState(
    (state) => !state.protection.problems.includes("motion_unavailable"),
  );
  const isCompact = useIsCompact();
  const icon = hasMotion ? "shield-check" : "shield-off";
  return (
    <>
      <View style={styles.modeHeading}>
        <Text variant="kicker" color="textMuted">
          Route mode
        </Text>
        <Text variant="caption" color="textMuted">
          {ROUTE_MODES[mode].description}
        </Text>
      </View>
      <SegmentedControl
        label="Route mode"
        options={ROUTE_MODE_OPTIONS}
        value={mode}
        onChange={setMode}
      />
      <StartRideButton
        plan={null}
        label={hasMotion ? "Start protected ride" : "Ride without detection"}
        icon={isCompact ? undefined : icon}
        iconColor={hasMotion ? colors.greenOnDark : colors.amber}
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: 2, paddingHorizontal: spacing.lg, pointerEvents: "box-none" },
  search: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: sizes.control,
    paddingLeft: spacing.md,
    paddingRight: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.card,
    boxShadow: shadows.overlay,
  },
  searchLabel: { flex: 1 },
  panel: { gap: spacing.md, paddingTop: spacing.xl, paddingBottom: spacing.sm },
  modeHeading: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
  },
});
