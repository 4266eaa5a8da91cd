import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Text } from "@/components/ui/Text";
import { colors, sizes, spacing } from "@/lib/theme";

const STEPS = [1, 2, 3] as const;

export function StepProgress({ step }: { step: (typeof STEPS)[number] }): ReactElement {
  return (
    <View style={styles.progress}>
      {STEPS.map((barStep) => (
        <View key={barStep} style={[styles.bar, barStep <= step && styles.reached]} />
      ))}
      <Text
        variant="kicker"
        color="textMuted"
        style={styles.label}
      >{`Step ${step} of ${STEPS.length}`}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    minHeight: sizes.row,
  },
  bar: { flex: 1, height: 6, borderRadius: 3, backgroundColor: colors.inactive },
  reached: { backgroundColor: colors.blue },
  label: { marginLeft: spacing.sm },
});
