import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { RouteThumbnail } from "@/components/map/RouteThumbnail";
import { Badge } from "@/components/ui/Badge";
import { BendMeter } from "@/components/ui/BendMeter";
import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import type { CommunityRide } from "@/lib/api/types";
import { formatDistance } from "@/lib/format";
import { ROUTE_MODES } from "@/lib/route-modes";
import { spacing } from "@/lib/theme";

import { VisibilityBadge } from "./VisibilityBadge";

export const RIDE_CARD_HEIGHT = 208;

export function RideCard({ ride }: { ride: CommunityRide }): ReactElement {
  const distance = formatDistance(ride.distance_m);
  const author = `by ${ride.is_mine ? "you" : ride.author_name}`;
  const mode = ROUTE_MODES[ride.route_mode].label;
  return (
    <Touchable
      aria-label={[ride.title, distance, author, mode, `bend score ${ride.bend_score}`].join(", ")}
      onPress={() => router.navigate(`/rides/${ride.id}`)}
    >
      <Card padding="none">
        <RouteThumbnail polyline={ride.preview_polyline} size="large" style={styles.thumbnail} />
        <View style={styles.badges}>
          <Badge label={mode} tone="navySolid" />
          <VisibilityBadge ride={ride} />
        </View>
        <View style={styles.summary}>
          <View style={styles.text}>
            <Text variant="cardTitle" numberOfLines={2}>
              {ride.title}
            </Text>
            <Text variant="caption" color="textMuted" numberOfLines={1}>
              <Text variant="captionStrong">{distance}</Text>
              {` · ${author}`}
            </Text>
          </View>
          <BendMeter score={ride.bend_score} />
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  thumbnail: { height: 140 },
  badges: { position: "absolute", top: 10, left: 10, flexDirection: "row", gap: spacing.xs },
  summary: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: { flex: 1, gap: 2 },
});
