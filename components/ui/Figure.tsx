import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { type ColorName, spacing } from "@/lib/theme";

import { Text } from "./Text";

const VARIANT_COLORS = {
  onDark: { label: "textMutedOnDark", value: "textOnDark" },
  highlight: { label: "textMutedOnDark", value: "yellow" },
  onLight: { label: "textMuted", value: "text" },
} satisfies Record<string, { label: ColorName; value: ColorName }>;

interface FigureProps extends PropsWithChildren {
  label: string;
  value: string;
  unit?: string;
  /** Use `highlight` for one figure per navy panel. */
  variant?: keyof typeof VARIANT_COLORS;
}

/** A label above a value. `children` follow the value on its line. */
export function Figure({
  label,
  value,
  unit,
  variant = "onDark",
  children,
}: FigureProps): ReactElement {
  const color = VARIANT_COLORS[variant];
  return (
    <View accessible style={styles.figure}>
      <Text variant="kicker" color={color.label}>
        {label}
      </Text>
      <View style={styles.valueLine}>
        <Text variant="value" color={color.value}>
          {value}
          {unit && <Text variant="bodyStrong" color={color.value}>{` ${unit}`}</Text>}
        </Text>
        {children}
      </View>
    </View>
  );
}

export function FigureRow({ children }: PropsWithChildren): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  figure: { gap: spacing.xs },
  valueLine: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  row: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between", gap: spacing.md },
});
