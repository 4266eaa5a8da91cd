import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

import { colors, radii, spacing } from "@/lib/theme";

interface CardProps extends ViewProps {
  /** The background: `card` on the page, `page` inside a sheet, `navyRaised` on navy. */
  surface?: "card" | "page" | "navyRaised";
  /** `rows` suits children that bring their own horizontal padding, such as `ListRow`. */
  padding?: "regular" | "rows" | "none";
}

export function Card({
  surface = "card",
  padding = "regular",
  style,
  ...props
}: CardProps): ReactElement {
  return (
    <View
      style={[styles.card, styles[padding], { backgroundColor: colors[surface] }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, overflow: "hidden" },
  regular: { padding: spacing.lg },
  rows: { paddingVertical: spacing.xs },
  none: {},
});
