import type { ReactElement } from "react";
import { StyleSheet, type ViewProps } from "react-native";

import { radii, spacing } from "@/lib/theme";

import { Gradient } from "./Gradient";

export function HeroPanel({ style, ...props }: ViewProps): ReactElement {
  return <Gradient style={[styles.panel, style]} {...props} />;
}

const styles = StyleSheet.create({
  panel: { gap: spacing.lg, padding: spacing.xl, borderRadius: radii.card },
});
