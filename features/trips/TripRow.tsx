import type { ReactElement, ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { RouteThumbnail } from "@/components/map/RouteThumbnail";
import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import type { Trip } from "@/lib/api/types";
import { formatDistance, formatDuration } from "@/lib/format";
import { useAdapters } from "@/lib/services-context";
import { colors, radii, spacing } from "@/lib/theme";

import { formatTripStart, getTripDurationS, getTripTitle } from "./trip-text";

export const TRIP_ROW_HEIGHT = 100;

const NARROW_WINDOW_WIDTH = 360;

interface TripRowProps {
  trip: Trip;
  onPress: () => void;
  /** A separate control at the end of the row. */
  action?: ReactNode;
}

export function TripRow({ trip, onPress, action }: TripRowProps): ReactElement {
  const { clock } = useAdapters();
  const isNarrow = useWindowDimensions().width < NARROW_WINDOW_WIDTH;
  const thumbnailStyle = [styles.thumbnail, isNarrow && styles.narrowThumbnail];
  const title = getTripTitle(trip);
  const start = formatTripStart(trip, clock.now());
  const distance = formatDistance(trip.distance_m);
  const duration = formatDuration(getTripDurationS(trip));
  return (
    <Card padding="none" style={styles.card}>
      <Touchable
        aria-label={[title, start, distance, duration].join(", ")}
        onPress={onPress}
        style={styles.summary}
      >
        {trip.preview_polyline === "" ? (
          <View style={[thumbnailStyle, styles.missingThumbnail]}>
            <Icon name="crosshairs-off" size={28} color={colors.textMuted} />
          </View>
        ) : (
          <RouteThumbnail polyline={trip.preview_polyline} style={thumbnailStyle} />
        )}
        <View style={styles.text}>
          <Text variant="kicker" color="textMuted">
            {start}
          </Text>
          <Text variant="cardTitle" numberOfLines={2}>
            {title}
          </Text>
          <Text color="textMuted">
            <Text variant="bodyStrong">{distance}</Text>
            {` · ${duration}`}
          </Text>
        </View>
      </Touchable>
      {action}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center" },
  summary: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    padding: spacing.sm,
    paddingRight: 0,
  },
  thumbnail: { width: 84, height: 84, borderRadius: radii.control },
  narrowThumbnail: { width: 68 },
  missingThumbnail: {
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.recessed,
  },
  text: { flex: 1, gap: 2 },
});
