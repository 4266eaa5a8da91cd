import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { spacing, type Tone } from "@/lib/theme";

import { Card } from "./Card";
import type { IconName } from "./Icon";
import { IconTile } from "./IconTile";
import { Text } from "./Text";

interface EmptyStateProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
  surface?: "card" | "page";
}

/** Says why there is no content. `children` are the buttons for the next step. */
export function EmptyState({
  icon,
  title,
  message,
  tone = "blue",
  surface,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <Card surface={surface} style={styles.card}>
      <IconTile icon={icon} tone={tone} size={56} />
      <View style={styles.text}>
        <Text role="heading" variant="value">
          {title}
        </Text>
        <Text color="textMuted">{message}</Text>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg, padding: spacing.xl },
  text: { gap: spacing.sm },
});
