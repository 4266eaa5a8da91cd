import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { spacing, type Tone } from "@/lib/theme";

import { Card } from "./Card";
import type { IconName } from "./Icon";
import { IconTile } from "./IconTile";
import { PassIllustration } from "./PassIllustration";
import { Text } from "./Text";
import { useIsCompact } from "./use-is-compact";

interface EmptyStateProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
  surface?: "card" | "page";
  /** Replaces the icon with a picture where the window has room for it. */
  isIllustrated?: boolean;
}

/** Says why there is no content. `children` are the buttons for the next step. */
export function EmptyState({
  icon,
  title,
  message,
  tone = "blue",
  surface,
  isIllustrated = false,
  children,
}: EmptyStateProps): ReactElement {
  const hasPicture = !useIsCompact() && isIllustrated;
  return (
    <Card surface={surface} padding="none">
      {hasPicture && (
        <View style={styles.picture}>
          <PassIllustration viewBox="0 40 390 230" />
        </View>
      )}
      <View style={styles.content}>
        {!hasPicture && <IconTile icon={icon} tone={tone} size={56} />}
        <View style={styles.text}>
          <Text role="heading" variant="value">
            {title}
          </Text>
          <Text color="textMuted">{message}</Text>
        </View>
        {children}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  picture: { aspectRatio: 390 / 230 },
  content: { gap: spacing.lg, padding: spacing.xl },
  text: { gap: spacing.sm },
});
