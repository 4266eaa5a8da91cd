import type { ReactElement } from "react";
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from "react-native";

import { colors, radii, sizes, spacing, tones } from "@/lib/theme";

import { Gradient } from "./Gradient";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const VARIANT_TONES = {
  main: tones.navySolid,
  secondary: { foreground: colors.text, background: colors.recessed },
  secondaryOnDark: tones.neutralDark,
  danger: tones.redSolid,
  tinted: tones.blue,
  plain: { foreground: colors.blueText, background: "transparent" },
};

const DISABLED_TONE = { foreground: colors.textMuted, background: colors.recessed };

const SIZE_METRICS = {
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md, text: "bodyStrong" },
  regular: { minHeight: sizes.control, paddingHorizontal: spacing.xl, text: "button" },
  riding: { minHeight: sizes.ridingTarget, paddingHorizontal: spacing.lg, text: "ridingButton" },
} as const;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_TONES;
  size?: keyof typeof SIZE_METRICS;
  icon?: IconName;
  iconColor?: string;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Defaults to `label`. */
  "aria-label"?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = "main",
  size = "regular",
  icon,
  iconColor,
  isLoading = false,
  isDisabled = false,
  "aria-label": accessibleName = label,
  style,
}: ButtonProps): ReactElement {
  const { foreground, background } = isDisabled ? DISABLED_TONE : VARIANT_TONES[variant];
  const { text: textVariant, ...metrics } = SIZE_METRICS[size];
  const hasArrow = variant === "main" && size === "regular";
  return (
    <Touchable
      aria-label={accessibleName}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      haptic={variant === "danger" ? "warning" : "tap"}
      onPress={onPress}
      style={[styles.button, metrics, { backgroundColor: background }, style]}
    >
      {variant === "main" && !isDisabled && <Gradient style={StyleSheet.absoluteFill} />}
      {icon && <Icon name={icon} color={iconColor && !isDisabled ? iconColor : foreground} />}
      <Text
        variant={textVariant}
        style={[hasArrow ? styles.leadingLabel : styles.centredLabel, { color: foreground }]}
      >
        {label}
      </Text>
      {isLoading && <ActivityIndicator aria-hidden color={foreground} />}
      {hasArrow && !isLoading && <Icon name="arrow-right" color={foreground} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    overflow: "hidden",
  },
  leadingLabel: { flex: 1 },
  centredLabel: { flexShrink: 1, textAlign: "center" },
});
