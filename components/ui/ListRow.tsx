import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { colors, sizes, spacing } from "@/lib/theme";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable, type TouchableProps } from "./Touchable";

export interface ListRowProps extends Partial<Omit<TouchableProps, "children">> {
  title: string;
  detail?: string;
  /** Muted text at the end of the row. */
  value?: string;
  icon?: IconName;
  leading?: ReactNode;
  /** Defaults to a chevron when the row has `onPress`. */
  trailing?: ReactNode;
}

export function ListRow({
  title,
  detail,
  value,
  icon,
  leading,
  onPress,
  trailing = onPress && <Icon name="chevron-right" color={colors.textMuted} />,
  style,
  ...touchableProps
}: ListRowProps): ReactElement {
  const content = (
    <>
      {leading}
      {icon && <Icon name={icon} color={colors.textMuted} />}
      <View style={styles.text}>
        <Text variant="bodyStrong">{title}</Text>
        {!!detail && (
          <Text variant="caption" color="textMuted">
            {detail}
          </Text>
        )}
      </View>
      {!!value && <Text color="textMuted">{value}</Text>}
      {trailing}
    </>
  );
  if (!onPress) return <View style={[styles.row, style]}>{content}</View>;
  return (
    <Touchable
      aria-label={[title, detail, value].filter(Boolean).join(", ")}
      onPress={onPress}
      style={[styles.row, style]}
      {...touchableProps}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: sizes.row,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
});
