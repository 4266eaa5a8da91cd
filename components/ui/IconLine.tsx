import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { colors, spacing } from "@/lib/theme";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

interface IconLineProps {
  icon: IconName;
  text: string;
  /** `point` is an item of a short list; `footnote` is small print. */
  variant?: "point" | "footnote";
}

export function IconLine({ icon, text, variant = "point" }: IconLineProps): ReactElement {
  const isPoint = variant === "point";
  return (
    <View style={[styles.line, isPoint && styles.point]}>
      <Icon name={icon} size={isPoint ? 22 : 18} color={isPoint ? colors.blue : colors.textMuted} />
      <Text
        variant={isPoint ? "body" : "caption"}
        color={isPoint ? "textBody" : "textMuted"}
        style={styles.text}
      >
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", gap: spacing.sm },
  point: { alignItems: "center", gap: spacing.md },
  text: { flex: 1 },
});
