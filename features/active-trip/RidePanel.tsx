import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Text } from "@/components/ui/Text";
import { useIsCompact } from "@/components/ui/use-is-compact";
import { DetectionStatus } from "@/features/protection/DetectionStatus";
import { formatDuration, formatTime, getDistanceParts } from "@/lib/format";
import { useTripState } from "@/lib/services-context";
import { sizes, spacing } from "@/lib/theme";
import type { ActiveTrip } from "@/lib/trip/types";
import { useNow } from "@/lib/use-now";

import { EndRideButton } from "./EndRideButton";
import { LargeQuantity } from "./RidingBanner";
import { SharingStatus } from "./SharingStatus";

const CLOCK_REFRESH_INTERVAL_MS = 10_000;

export function RidePanel({ activeTrip }: { activeTrip: ActiveTrip }): ReactElement {
  const isCompact = useIsCompact();
  const statusStyle = { minHeight: isCompact ? sizes.touchTarget : sizes.ridingTarget };
  return (
    <>
      <View style={styles.row}>
        <DetectionStatus style={statusStyle} />
        <SharingStatus activeTrip={activeTrip} style={statusStyle} />
      </View>
      <View style={[styles.row, !isCompact && styles.raisedRow]}>
        <RideFigures activeTrip={activeTrip} />
        <EndRideButton style={!isCompact && styles.endButton} />
      </View>
    </>
  );
}

/** What is left of the route, or what has been ridden when nothing is. */
function RideFigures({ activeTrip }: { activeTrip: ActiveTrip }): ReactElement {
  const isCompact = useIsCompact();
  const progress = useTripState((state) => state.guidance.progress);
  const nowMs = useNow(CLOCK_REFRESH_INTERVAL_MS);
  const route = progress?.hasArrived ? undefined : activeTrip.plan?.route;

  const { value, unit } = getDistanceParts(
    route ? (progress?.remainingDistanceM ?? route.distance_m) : activeTrip.distanceM,
  );
  const remainingS = route && (progress?.remainingDurationS ?? route.duration_s);
  const detail =
    remainingS === undefined
      ? `Since ${formatTime(activeTrip.startedAtMs)}`
      : `${formatDuration(remainingS)} · ${formatTime(nowMs + remainingS * 1000)}`;

  return (
    <View accessible style={styles.figures}>
      <LargeQuantity
        quantity={{ value, unit: `${unit} ${route ? "left" : "ridden"}` }}
        variant={isCompact ? "screenTitle" : "ridingDistance"}
        unitVariant={isCompact ? "bodyStrong" : "ridingDetail"}
      />
      <Text variant={isCompact ? "ridingStatus" : "ridingDetail"} color="textMuted">
        {detail}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  raisedRow: { marginTop: -spacing.sm },
  figures: { flex: 1 },
  endButton: { minHeight: 72 },
});
