import { LinearGradient } from "expo-linear-gradient";
import type { PropsWithChildren, ReactElement, ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { FocusedStatusBar } from "@/components/ui/FocusedStatusBar";
import { useScreenPadding } from "@/components/ui/use-screen-padding";
import { colors, mapColors, radii, shadows, spacing } from "@/lib/theme";

import { useMapStyle } from "./use-map-style";

/** The map continues under the panel's round corners. Pass this as its `bottomInset`. */
export const PANEL_OVERLAP = radii.sheet;

interface MapScreenProps extends PropsWithChildren {
  map: ReactNode;
  /** Floats over the top of the map. */
  header?: ReactNode;
  /** Buttons above the credit. */
  controls?: ReactNode;
  panelStyle?: StyleProp<ViewStyle>;
}

/** A map that fills the space above a white panel. `children` are the panel's content. */
export function MapScreen({
  map,
  header,
  controls,
  panelStyle,
  children,
}: MapScreenProps): ReactElement {
  const padding = useScreenPadding();
  return (
    <View style={styles.screen}>
      <View style={styles.mapArea}>
        {map}
        <MapStatusBar />
        <View style={styles.controls}>{controls}</View>
        <View style={[styles.header, { top: padding.top }]}>{header}</View>
      </View>
      <View style={[styles.panel, panelStyle]}>{children}</View>
    </View>
  );
}

/** Fades the map out under the status bar, so that its text stays readable. */
export function MapStatusBar(): ReactElement {
  const mapStyle = useMapStyle();
  const { land } = mapColors[mapStyle];
  return (
    <>
      <FocusedStatusBar style={mapStyle === "dark" ? "light" : "dark"} />
      <LinearGradient
        colors={[`${land}F2`, `${land}00`]}
        locations={[0.4, 1]}
        style={[styles.fade, { height: useScreenPadding().top + spacing.lg }]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.card },
  mapArea: { flex: 1, marginBottom: -PANEL_OVERLAP },
  fade: { position: "absolute", top: 0, right: 0, left: 0, pointerEvents: "none" },
  header: { position: "absolute", right: 0, left: 0, pointerEvents: "box-none" },
  controls: {
    position: "absolute",
    right: spacing.lg,
    bottom: PANEL_OVERLAP + spacing.xxxl,
    gap: spacing.sm,
  },
  panel: {
    paddingHorizontal: spacing.lg,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
    boxShadow: shadows.sheet,
  },
});
