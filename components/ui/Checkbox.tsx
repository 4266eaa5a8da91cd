import type { ReactElement, ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { colors, radii, sizes, spacing } from "@/lib/theme";

import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  /** Replaces the visible label and moves the box to the end of the row. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function Checkbox({
  label,
  isChecked,
  onChange,
  children,
  style,
}: CheckboxProps): ReactElement {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      haptic="selection"
      onPress={() => onChange(!isChecked)}
      style={[styles.row, style]}
    >
      {children}
      <View style={[styles.box, isChecked && styles.checked]}>
        {isChecked && <Icon name="check-bold" size={18} color={colors.textOnDark} />}
      </View>
      {!children && (
        <Text variant="bodyStrong" style={styles.label}>
          {label}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
  box: {
    alignItems: "center",
    justifyContent: "center",
    width: 28,
    height: 28,
    borderWidth: 2,
    borderColor: colors.outline,
    borderRadius: radii.control,
    backgroundColor: colors.card,
  },
  checked: { borderColor: colors.blue, backgroundColor: colors.blue },
  label: { flexShrink: 1 },
});
