import { router, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Avatar } from "@/components/ui/Avatar";
import { Badge } from "@/components/ui/Badge";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Heading } from "@/components/ui/Heading";
import { isNotFoundError, PendingScreen } from "@/components/ui/PendingScreen";
import { Text } from "@/components/ui/Text";
import { RouteDetailLayout } from "@/features/trips/RouteDetailLayout";
import { formatDate } from "@/lib/format";
import { ROUTE_MODES } from "@/lib/route-modes";
import { useAdapters } from "@/lib/services-context";
import { spacing } from "@/lib/theme";

import { OwnRideActions } from "./OwnRideActions";
import { RideFigures } from "./RideFigures";
import { useRide } from "./use-rides";
import { VisibilityBadge } from "./VisibilityBadge";

export function RideDetailScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { clock } = useAdapters();
  const query = useRide(id);
  const ride = query.data;
  if (!ride || isNotFoundError(query.error)) return <PendingScreen query={query} itemName="ride" />;

  const mode = ROUTE_MODES[ride.route_mode];
  return (
    <RouteDetailLayout
      polyline={ride.polyline}
      bends={ride.bends}
      actions={ride.is_mine && <OwnRideActions ride={ride} />}
      footer={
        <Button
          label="Ride it"
          onPress={() =>
            router.navigate({ pathname: "/route-preview", params: { communityRideId: id } })
          }
        />
      }
    >
      <View style={styles.badges}>
        <Badge tone="blue" icon={mode.icon} label={mode.label} />
        <Badge label={ride.region} />
        <VisibilityBadge ride={ride} />
      </View>
      <Heading variant="sheetTitle" title={ride.title} />
      <View style={styles.author}>
        <Avatar name={ride.author_name} size={28} />
        <Text color="textMuted" style={styles.authorText}>
          <Text variant="bodyStrong">{ride.author_name}</Text>
          {` · Published ${formatDate(ride.created_at, clock.now())}`}
        </Text>
      </View>
      <Card surface="page">
        <RideFigures ride={ride} />
      </Card>
      {ride.description !== "" && <Text color="textBody">{ride.description}</Text>}
    </RouteDetailLayout>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  author: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  authorText: { flex: 1 },
});
