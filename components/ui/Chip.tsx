import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { radii, sizes, spacing, type Tone, tones } from "@/lib/theme";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable, type TouchableProps } from "./Touchable";

interface ChipProps extends Omit<TouchableProps, "children"> {
  label: string;
  icon?: IconName;
  isSelected?: boolean;
  /** The tone while not selected. */
  tone?: Tone;
  /** Adds a chevron, for a chip that opens a list of options. */
  hasMenu?: boolean;
}

export function Chip({
  label,
  icon,
  isSelected = false,
  tone = "white",
  hasMenu = false,
  style,
  ...props
}: ChipProps): ReactElement {
  const { foreground, background } = tones[isSelected ? "navySolid" : tone];
  return (
    <Touchable
      aria-label={label}
      haptic="selection"
      style={[
        styles.chip,
        hasMenu && !icon && styles.menuChip,
        { backgroundColor: background },
        style,
      ]}
      {...props}
    >
      {icon && <Icon name={icon} size={18} color={foreground} />}
      <Text variant="bodyStrong" numberOfLines={1} style={[styles.label, { color: foreground }]}>
        {label}
      </Text>
      {hasMenu && <Icon name="chevron-down" size={18} color={foreground} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
  },
  menuChip: { gap: 2, paddingRight: spacing.sm },
  label: { flexShrink: 1 },
});
