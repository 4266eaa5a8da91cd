import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { IconName } from "@/components/ui/Icon";
import { IconTile } from "@/components/ui/IconTile";
import { Text } from "@/components/ui/Text";
import { colors, radii, spacing, type Tone } from "@/lib/theme";

export interface StatusRowProps {
  title: string;
  status: string;
  icon: IconName;
  tone: Tone;
  isCurrent?: boolean;
}

/** One call or text message, on a navy card. */
export function StatusRow({ title, status, icon, tone, isCurrent }: StatusRowProps): ReactElement {
  return (
    <View accessible style={[styles.row, isCurrent && styles.current]}>
      <IconTile icon={icon} tone={tone} />
      <Text variant="cardTitle" color={isCurrent ? "text" : "textOnDark"} style={styles.title}>
        {title}
      </Text>
      <Text variant="bodyStrong" color={isCurrent ? "textBody" : "textMutedOnDark"}>
        {status}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    marginHorizontal: spacing.xs,
    padding: 10,
    borderRadius: radii.control,
  },
  current: { backgroundColor: colors.card },
  title: { flex: 1 },
});
