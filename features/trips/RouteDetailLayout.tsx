import { type PropsWithChildren, type ReactElement, type ReactNode, useMemo } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { MapScreen, PANEL_OVERLAP } from "@/components/map/MapScreen";
import { RouteMap } from "@/components/map/RouteMap";
import { BackButton } from "@/components/ui/BackButton";
import { IconLine } from "@/components/ui/IconLine";
import { useScreenPadding } from "@/components/ui/use-screen-padding";
import type { Bend } from "@/lib/api/types";
import { decodePolyline } from "@/lib/geo/polyline";
import { colors, sizes, spacing } from "@/lib/theme";

interface RouteDetailLayoutProps extends PropsWithChildren {
  /** Empty for a trip without a fix. */
  polyline: string;
  bends?: Bend[];
  /** Overlay buttons opposite the back button. */
  actions?: ReactNode;
  footer?: ReactNode;
}

/** A line on a map, above a panel of details that scrolls when it is long. */
export function RouteDetailLayout({
  polyline,
  bends,
  actions,
  footer,
  children,
}: RouteDetailLayoutProps): ReactElement {
  const padding = useScreenPadding();
  const points = useMemo(() => decodePolyline(polyline), [polyline]);
  return (
    <MapScreen
      map={
        points.length > 0 ? (
          <RouteMap
            points={points}
            bends={bends}
            topInset={padding.top + sizes.row}
            bottomInset={PANEL_OVERLAP}
          />
        ) : (
          <View style={styles.missingMap}>
            <IconLine
              icon="crosshairs-off"
              text="Your phone had no GPS signal, so there is no trail to show."
            />
          </View>
        )
      }
      header={
        <View style={styles.header}>
          <BackButton variant="overlay" />
          <View style={styles.actions}>{actions}</View>
        </View>
      }
      panelStyle={[styles.panel, { paddingBottom: padding.bottom }]}
    >
      <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
      {footer}
    </MapScreen>
  );
}

const styles = StyleSheet.create({
  missingMap: {
    flex: 1,
    justifyContent: "center",
    padding: spacing.xxxl,
    backgroundColor: colors.recessed,
  },
  header: {
    flexDirection: "row",
    justifyContent: "space-between",
    paddingHorizontal: spacing.lg,
    pointerEvents: "box-none",
  },
  actions: { flexDirection: "row", gap: spacing.sm },
  panel: { maxHeight: "62%", gap: spacing.sm, paddingTop: spacing.xl },
  content: { gap: spacing.md, paddingBottom: spacing.sm },
});
