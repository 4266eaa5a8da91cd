import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { colors, radii, sizes, spacing } from "@/lib/theme";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

/** Below this window width, three labels fit only without their icons. */
const MIN_WIDTH_FOR_ICONS = 360;

interface SegmentedControlProps<Value extends string> {
  /** The group's accessible name. */
  label: string;
  options: readonly { value: Value; label: string; icon?: IconName }[];
  value: Value | null;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const hasIcons = width / fontScale >= MIN_WIDTH_FOR_ICONS;
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? "blueText" : "textMuted";
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            haptic="selection"
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            {hasIcons && option.icon && <Icon name={option.icon} size={18} color={colors[color]} />}
            <Text variant="bodyStrong" color={color}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {
    flexDirection: "row",
    flexWrap: "wrap",
    padding: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: colors.recessed,
  },
  segment: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.control - 2,
  },
  selected: { backgroundColor: colors.card },
});
