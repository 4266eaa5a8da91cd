import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Notice } from "@/components/ui/Notice";
import { spacing } from "@/lib/theme";

import type { LocationBlock } from "./location-block";
import { PermissionButton } from "./PermissionButton";

/** Takes the place of the controls that start a ride: the reason, and the way to fix it. */
export function LocationBlockCard({ block }: { block: LocationBlock }): ReactElement {
  return (
    <View style={styles.card}>
      <Notice {...block} icon="map-marker-off" />
      <PermissionButton kind="location" />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
