import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { BendMeter } from "@/components/ui/BendMeter";
import { Gradient } from "@/components/ui/Gradient";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { useIsCompact } from "@/components/ui/use-is-compact";
import type { Route } from "@/lib/api/types";
import { formatDistance, formatDuration, getDurationParts } from "@/lib/format";
import { colors, radii, spacing } from "@/lib/theme";

interface RouteOptionCardProps {
  route: Route;
  trait: string | null;
  isSelected: boolean;
  onPress: () => void;
}

export function RouteOptionCard(props: RouteOptionCardProps): ReactElement {
  const { route, trait, isSelected, onPress } = props;
  const isCompact = useIsCompact();
  const name = route.name || "Local roads";
  const duration = getDurationParts(route.duration_s);
  const distance = formatDistance(route.distance_m);
  const mutedColor = isSelected ? "textMutedOnDark" : "textMuted";

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${name}, ${formatDuration(route.duration_s)}, ${distance}, bend score ${route.bend_score}`}
      haptic="selection"
      onPress={onPress}
      style={[styles.card, isCompact && styles.compactCard]}
    >
      {isSelected && <Gradient style={StyleSheet.absoluteFill} />}
      <View style={isCompact ? styles.compactDuration : styles.duration}>
        <Text variant="sheetTitle" color={isSelected ? "yellow" : "text"}>
          {duration.value}
        </Text>
        <Text variant="kicker" color={mutedColor}>
          {duration.unit}
        </Text>
      </View>
      <View style={styles.labels}>
        <Text variant="bodyStrong" color={isSelected ? "textOnDark" : "text"} numberOfLines={2}>
          {name}
        </Text>
        <Text variant="caption" color={mutedColor}>
          {trait ? `${distance} · ${trait}` : distance}
        </Text>
      </View>
      <BendMeter score={route.bend_score} isOnDark={isSelected} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: 72,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.page,
    overflow: "hidden",
  },
  compactCard: { minHeight: 60, gap: spacing.sm, paddingHorizontal: 10 },
  compactDuration: { minWidth: 32 },
  duration: { minWidth: 48 },
  labels: { flex: 1, gap: 2 },
});
