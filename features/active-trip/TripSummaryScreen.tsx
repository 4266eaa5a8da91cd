import BottomSheet, { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { BaseMap } from "@/components/map/BaseMap";
import { COVERED_AREA_CAMERA } from "@/components/map/cameras";
import { MapStatusBar, PANEL_OVERLAP } from "@/components/map/MapScreen";
import { RouteMap } from "@/components/map/RouteMap";
import { Badge } from "@/components/ui/Badge";
import { Figure, FigureRow } from "@/components/ui/Figure";
import { Heading } from "@/components/ui/Heading";
import { HeroPanel } from "@/components/ui/HeroPanel";
import { SheetBackground, SheetHandle } from "@/components/ui/SheetModal";
import { useBackButton } from "@/components/ui/use-back-button";
import { useIsCompact } from "@/components/ui/use-is-compact";
import { useScreenPadding } from "@/components/ui/use-screen-padding";
import { formatTime, getDistanceParts, getDurationParts } from "@/lib/format";
import { useServices, useTripState } from "@/lib/services-context";
import { colors, spacing } from "@/lib/theme";
import type { TripSummary } from "@/lib/trip/types";

import { ArrivalMessageForm } from "./ArrivalMessageForm";

const MIN_MAP_HEIGHT = 110;

export function TripSummaryScreen(): ReactElement | null {
  const summary = useTripState((state) => state.summary);
  return summary && <EndSheet summary={summary} />;
}

/** The ridden trail, above a sheet with the summary and the arrival message. */
function EndSheet({ summary }: { summary: TripSummary }): ReactElement {
  const { trip } = useServices();
  const padding = useScreenPadding();
  const [contentHeight, setContentHeight] = useState(0);
  const minMapBottom = padding.top + MIN_MAP_HEIGHT;
  // On a small phone the sheet's buttons take priority over the map.
  const minSheetTop = useIsCompact() ? padding.top : minMapBottom;
  const mapInsets = { topInset: padding.top, bottomInset: PANEL_OVERLAP };
  useBackButton(trip.dismissSummary);

  return (
    <View style={styles.screen}>
      {/* The map ends under the sheet's handle. */}
      <View
        style={[
          styles.map,
          { minHeight: minMapBottom + PANEL_OVERLAP, marginBottom: contentHeight },
        ]}
      >
        {summary.trail.length > 0 ? (
          <RouteMap points={summary.trail} {...mapInsets} />
        ) : (
          <BaseMap camera={COVERED_AREA_CAMERA} {...mapInsets} />
        )}
        <MapStatusBar />
      </View>
      <BottomSheet
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        topInset={minSheetTop}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
      >
        <BottomSheetScrollView>
          <View
            style={[styles.content, { paddingBottom: padding.bottom }]}
            onLayout={({ nativeEvent }) => setContentHeight(nativeEvent.layout.height)}
          >
            <SummaryFigures summary={summary} />
            <ArrivalMessageForm summary={summary} />
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </View>
  );
}

function SummaryFigures({ summary }: { summary: TripSummary }): ReactElement {
  const { plan, hasArrived, startedAtMs, endedAtMs } = summary;
  // The plan's name and bend score describe the ride only if the rider completed it.
  const completedPlan = hasArrived ? plan : null;
  const times = `${formatTime(startedAtMs)} to ${formatTime(endedAtMs)}`;

  return (
    <>
      <View style={styles.heading}>
        {summary.wasAlwaysProtected && (
          <Badge label="Protected all the way" icon="shield-check" tone="green" />
        )}
        <Heading
          variant="sheetTitle"
          title={hasArrived ? "You’ve arrived" : "Ride ended"}
          description={completedPlan ? `${completedPlan.destination.name} · ${times}` : times}
        />
      </View>
      <HeroPanel>
        <FigureRow>
          <Figure label="Distance" variant="highlight" {...getDistanceParts(summary.distanceM)} />
          <Figure label="Duration" {...getDurationParts((endedAtMs - startedAtMs) / 1000)} />
          {completedPlan ? (
            <Figure label="Bend score" value={String(completedPlan.route.bend_score)} unit="/100" />
          ) : (
            <Figure label="Ended" value={formatTime(endedAtMs)} />
          )}
        </FigureRow>
      </HeroPanel>
    </>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.card },
  map: { flex: 1 },
  content: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  heading: { gap: spacing.sm },
});
