import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

import { Gradient } from "@/components/ui/Gradient";
import { Icon, type IconName } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { useIsCompact } from "@/components/ui/use-is-compact";
import type { Quantity } from "@/lib/format";
import { radii, shadows, sizes, spacing, tones } from "@/lib/theme";
import type { ColorName, TextVariant } from "@/lib/theme";

interface RidingBannerProps extends ViewProps {
  icon: IconName;
  tone: "navySolid" | "amberSolid" | "greenSolid" | "redSolid";
}

/** A banner over the map that reads in half a second. */
export function RidingBanner({ icon, tone, children, ...props }: RidingBannerProps): ReactElement {
  const isCompact = useIsCompact();
  const { foreground, background } = tones[tone];
  return (
    <View
      style={[styles.banner, isCompact && styles.compactBanner, { backgroundColor: background }]}
      {...props}
    >
      {tone === "navySolid" && <Gradient style={styles.gradient} />}
      <Icon name={icon} size={isCompact ? 52 : 84} color={foreground} />
      {children}
    </View>
  );
}

export function BannerText({ children }: PropsWithChildren): ReactElement {
  return <View style={styles.text}>{children}</View>;
}

interface LargeQuantityProps {
  quantity: Quantity;
  variant: TextVariant;
  unitVariant: TextVariant;
  color?: ColorName;
}

export function LargeQuantity(props: LargeQuantityProps): ReactElement {
  const { quantity, variant, unitVariant, color } = props;
  return (
    <View style={styles.quantity}>
      <Text variant={variant} color={color}>
        {quantity.value}
      </Text>
      <Text variant={unitVariant} color={color}>
        {quantity.unit}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: sizes.ridingBanner,
    padding: spacing.md,
    borderRadius: radii.sheet,
    boxShadow: shadows.ridingBanner,
  },
  compactBanner: { minHeight: 84, gap: spacing.sm, padding: spacing.sm },
  gradient: { position: "absolute", inset: 0, borderRadius: radii.sheet },
  text: { flex: 1, gap: 2 },
  quantity: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: 6 },
});
