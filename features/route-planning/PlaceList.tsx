import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Badge } from "@/components/ui/Badge";
import { Card } from "@/components/ui/Card";
import type { IconName } from "@/components/ui/Icon";
import { IconTile } from "@/components/ui/IconTile";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import type { Place } from "@/lib/api/types";
import { formatDistance } from "@/lib/format";
import { getDistanceM } from "@/lib/geo/distance";
import { useTripState } from "@/lib/services-context";
import { sizes, spacing } from "@/lib/theme";

import { getPlaceId } from "./use-planning-preferences";

const PLACE_ICONS: Record<Place["kind"], IconName> = {
  town: "city-variant-outline",
  street: "road-variant",
  pass: "image-filter-hdr",
  fuel: "gas-station-outline",
  landmark: "map-marker-outline",
  coordinates: "crosshairs-gps",
};

interface PlaceListProps {
  places: Place[];
  onSelect: (place: Place) => void;
}

export function PlaceList({ places, onSelect }: PlaceListProps): ReactElement {
  const position = useTripState((state) => state.position);
  return (
    <Card padding="rows">
      {places.map((place) => (
        <Touchable
          key={getPlaceId(place)}
          aria-label={[place.name, place.detail, !place.has_road_data && "no road data"]
            .filter(Boolean)
            .join(", ")}
          onPress={() => onSelect(place)}
          style={styles.row}
        >
          <IconTile
            icon={PLACE_ICONS[place.kind]}
            tone={place.has_road_data ? "blue" : "neutral"}
          />
          <View style={styles.labels}>
            <Text variant="cardTitle">{place.name}</Text>
            {!!place.detail && (
              <Text variant="caption" color="textMuted">
                {place.detail}
              </Text>
            )}
            {!place.has_road_data && <Badge label="No road data" style={styles.badge} />}
          </View>
          {position && (
            <Text variant="caption" color="textMuted">
              {formatDistance(getDistanceM(position, place))}
            </Text>
          )}
        </Touchable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: sizes.ridingTarget,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  labels: { flex: 1 },
  badge: { marginTop: spacing.xs },
});
