import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { BackButton } from "@/components/ui/BackButton";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { colors, radii, shadows, sizes, spacing } from "@/lib/theme";

import type { RouteEnd } from "./route-params";

export const ROUTE_ENDS_CARD_HEIGHT = 2 * sizes.touchTarget;

interface RouteEndsCardProps {
  originName: string;
  destinationName: string;
  /** A community ride fixes the destination. */
  canEditDestination: boolean;
  onEdit: (end: RouteEnd) => void;
}

export function RouteEndsCard(props: RouteEndsCardProps): ReactElement {
  const { originName, destinationName, canEditDestination, onEdit } = props;
  return (
    <View style={styles.card}>
      <BackButton variant="plain" />
      <View style={styles.ends}>
        <Touchable
          aria-label={`Start point: ${originName}`}
          onPress={() => onEdit("from")}
          style={[styles.row, styles.originRow]}
        >
          <Icon name="record-circle-outline" size={18} />
          <Text color="textMuted" numberOfLines={1} style={styles.name}>
            {originName}
          </Text>
          <Icon name="pencil-outline" size={18} color={colors.textMuted} />
        </Touchable>
        <Touchable
          aria-label={`Destination: ${destinationName}`}
          disabled={!canEditDestination}
          onPress={() => onEdit("to")}
          style={[styles.row, styles.destinationRow]}
        >
          <Icon name="flag-checkered" size={18} />
          <Text variant="cardTitle" numberOfLines={1} style={styles.name}>
            {destinationName}
          </Text>
        </Touchable>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    marginHorizontal: spacing.lg,
    paddingLeft: spacing.xs,
    paddingRight: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.card,
    boxShadow: shadows.overlay,
  },
  ends: { flex: 1 },
  row: { flexDirection: "row", alignItems: "center", gap: 10, minHeight: sizes.touchTarget },
  originRow: { paddingTop: 10 },
  destinationRow: { paddingBottom: 10 },
  name: { flex: 1 },
});
