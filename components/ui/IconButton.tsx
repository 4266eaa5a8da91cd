import type { ReactElement } from "react";
import { type StyleProp, StyleSheet, type ViewStyle } from "react-native";

import { colors, radii, shadows, sizes } from "@/lib/theme";

import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  /** `overlay` floats over a map. */
  variant?: "card" | "overlay" | "plain" | "onDark";
  size?: number;
  color?: string;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = "card",
  size = sizes.row,
  color = variant === "onDark" ? colors.textOnDark : colors.text,
  style,
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.button, styles[variant], { width: size, height: size }, style]}
    >
      <Icon name={icon} size={size / 2} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: "center", justifyContent: "center", borderRadius: radii.card },
  card: { backgroundColor: colors.card },
  overlay: { backgroundColor: colors.card, boxShadow: shadows.overlay },
  plain: {},
  onDark: { backgroundColor: colors.controlOnDark, borderRadius: radii.control },
});
