import type { ReactElement } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { radii, sizes, spacing, type Tone, tones } from "@/lib/theme";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  size?: "regular" | "large";
  style?: StyleProp<ViewStyle>;
}

export function Badge({
  label,
  tone = "neutral",
  icon,
  size = "regular",
  style,
}: BadgeProps): ReactElement {
  const { foreground, background } = tones[tone];
  const isLarge = size === "large";
  return (
    <View style={[styles.badge, isLarge && styles.large, { backgroundColor: background }, style]}>
      {icon && <Icon name={icon} size={isLarge ? 18 : 14} color={foreground} />}
      <Text
        variant="kicker"
        style={[styles.label, isLarge && styles.largeLabel, { color: foreground }]}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: "row",
    alignItems: "center",
    alignSelf: "flex-start",
    gap: 6,
    maxWidth: "100%",
    minHeight: sizes.badge,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.badge,
  },
  large: { minHeight: 32, paddingHorizontal: spacing.md },
  label: { flexShrink: 1 },
  largeLabel: { fontSize: 13, lineHeight: 16 },
});
