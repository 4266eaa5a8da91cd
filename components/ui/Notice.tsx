import type { ReactElement } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { radii, sizes, spacing, type Tone, tones } from "@/lib/theme";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
}

/** An inline banner for a failure, a warning or a fact. */
export function Notice({
  message,
  title,
  tone = "amber",
  icon = "alert-circle-outline",
  action,
  style,
}: NoticeProps): ReactElement {
  const { foreground: color, background } = tones[tone];
  return (
    <View style={[styles.notice, { backgroundColor: background }, style]}>
      <Icon name={icon} color={color} />
      <View
        accessible
        role={tone === "red" ? "alert" : "status"}
        aria-live="polite"
        style={styles.text}
      >
        {!!title && (
          <Text variant="bodyStrong" style={{ color }}>
            {title}
          </Text>
        )}
        <Text variant={title ? "caption" : "captionStrong"} style={{ color }}>
          {message}
        </Text>
      </View>
      {action && (
        <Touchable aria-label={action.label} onPress={action.onPress} style={styles.action}>
          <Text variant="bodyStrong" style={[styles.actionLabel, { color }]}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
  },
  text: { flex: 1, gap: 2, paddingVertical: spacing.md },
  action: { justifyContent: "center", minWidth: sizes.touchTarget, minHeight: sizes.touchTarget },
  actionLabel: { textDecorationLine: "underline" },
});
