import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/lib/theme";

import { Text } from "./Text";

export interface HeadingProps {
  title: string;
  kicker?: string;
  description?: string;
  /** A control beside the title. */
  action?: ReactNode;
  variant?: "screenTitle" | "sheetTitle";
}

export function Heading({
  title,
  kicker,
  description,
  action,
  variant = "screenTitle",
}: HeadingProps): ReactElement {
  return (
    <View style={styles.heading}>
      <View style={styles.row}>
        <View style={styles.titles}>
          {!!kicker && (
            <Text variant="kicker" color={variant === "sheetTitle" ? "blueText" : "textMuted"}>
              {kicker}
            </Text>
          )}
          <Text role="heading" variant={variant}>
            {title}
          </Text>
        </View>
        {action}
      </View>
      {!!description && <Text color="textMuted">{description}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.sm },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  titles: { flex: 1, gap: spacing.xs },
});
