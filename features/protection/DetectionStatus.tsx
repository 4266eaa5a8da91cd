import { useState, type ReactElement } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { useTripState } from "@/lib/services-context";
import { colors, spacing, tones, type Tone } from "@/lib/theme";
import type { ProtectionStatus } from "@/lib/trip/types";

import { PROBLEM_TEXTS } from "./protection-texts";
import { ProtectionSheet } from "./ProtectionSheet";

function getAppearance({ isChecking, problems: [problem] }: ProtectionStatus): {
  label: string;
  tone: Tone;
  dotColor: string;
} {
  if (problem) {
    const { label, stopsDetection } = PROBLEM_TEXTS[problem];
    return stopsDetection
      ? { label, tone: "red", dotColor: colors.red }
      : { label, tone: "amber", dotColor: colors.amberMeter };
  }
  return isChecking
    ? { label: "Starting detection", tone: "neutral", dotColor: colors.outline }
    : { label: "Detection on", tone: "green", dotColor: colors.greenDot };
}

/** The status dot of a running ride. It opens the detail. */
export function DetectionStatus({ style }: { style: StyleProp<ViewStyle> }): ReactElement {
  const { label, tone, dotColor } = getAppearance(useTripState((state) => state.protection));
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { foreground, background } = tones[tone];

  return (
    <>
      <Touchable
        aria-label={`Protection status: ${label}`}
        aria-live="polite"
        onPress={() => setIsSheetOpen(true)}
        style={[styles.target, style]}
      >
        <View style={[styles.dot, { backgroundColor: dotColor, borderColor: background }]} />
        <Text variant="ridingStatus" style={[styles.label, { color: foreground }]}>
          {label}
        </Text>
      </Touchable>
      <ProtectionSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}

const styles = StyleSheet.create({
  target: { flex: 1, flexDirection: "row", alignItems: "center", gap: spacing.sm },
  dot: { width: 22, height: 22, borderWidth: 4, borderRadius: 11 },
  label: { flexShrink: 1 },
});
