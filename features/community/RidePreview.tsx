import { type ReactElement, useMemo } from "react";
import { StyleSheet, View } from "react-native";

import { RouteMap } from "@/components/map/RouteMap";
import { Card } from "@/components/ui/Card";
import { IconLine } from "@/components/ui/IconLine";
import type { CommunityRidePreview } from "@/lib/api/types";
import { decodePolyline } from "@/lib/geo/polyline";
import { spacing } from "@/lib/theme";

import { RideFigures } from "./RideFigures";

export function RidePreview({ preview }: { preview: CommunityRidePreview }): ReactElement {
  const points = useMemo(() => decodePolyline(preview.polyline), [preview.polyline]);
  return (
    <Card padding="none">
      <View style={styles.map}>
        <RouteMap points={points} bends={preview.bends} isInteractive={false} />
      </View>
      <View style={styles.details}>
        <RideFigures ride={preview} />
        <IconLine
          variant="footnote"
          icon="content-cut"
          text="The first and last 500 m are removed, so no one sees where you set off or stopped."
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  map: { height: 190 },
  details: { gap: spacing.md, padding: spacing.lg },
});
