import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { MapCredit } from "@/components/map/MapCredit";
import { CrashMarker } from "@/components/map/markers";
import { StaticMap, StaticMarker } from "@/components/map/StaticMap";
import { Badge } from "@/components/ui/Badge";
import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import { formatCoordinates } from "@/lib/format";
import { spacing } from "@/lib/theme";
import type { PhoneIncident } from "@/lib/trip/types";

/** The position, in a form that the rider or a bystander can read out to 112. */
export function IncidentPositionCard({ incident }: { incident: PhoneIncident }): ReactElement {
  const { position, placeLabel, isDelivered } = incident;
  const coordinates = formatCoordinates(position);
  // Far from any known town, the server's label is the coordinates themselves.
  const title = placeLabel?.includes(coordinates) ? null : placeLabel;
  return (
    <Card surface="navyRaised" padding="none">
      {/* Without a data link there are no tiles. */}
      {isDelivered && (
        <View>
          <StaticMap
            points={[position]}
            mapStyle="dark"
            style={styles.map}
            renderOverlay={({ getFramePoint }) => (
              <StaticMarker point={getFramePoint(position)}>
                <CrashMarker />
              </StaticMarker>
            )}
          />
          <MapCredit />
        </View>
      )}
      <View style={styles.footer}>
        <View accessible style={styles.labels}>
          <Text variant="bodyStrong" color="textOnDark">
            {title ?? "Your position"}
          </Text>
          <Text selectable color="textMutedOnDark">
            {coordinates}
          </Text>
        </View>
        {isDelivered && <Badge label="Sent" icon="check" tone="greenDark" style={styles.badge} />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  map: { height: 96 },
  footer: {
    flexDirection: "row",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  labels: { flex: 1, gap: 2 },
  badge: { alignSelf: "center" },
});
