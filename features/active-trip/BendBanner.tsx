import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { IconName } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { useIsCompact } from "@/components/ui/use-is-compact";
import type { BendWarning } from "@/lib/navigation/types";
import { colors, radii, spacing } from "@/lib/theme";

import { getDistanceAheadParts } from "./maneuvers";
import { BannerText, LargeQuantity, RidingBanner } from "./RidingBanner";

function getBendAppearance({ bend, isHairpin, bendCount }: BendWarning): {
  label: string;
  icon: IconName;
} {
  // Chevrons, as on roadside bend markers: an arrow would read as a turn instruction.
  const icon = isHairpin
    ? (`arrow-u-down-${bend.direction}-bold` as const)
    : (`chevron-triple-${bend.direction}` as const);
  if (bendCount > 1) return { icon, label: `${bendCount} bends` };
  return { icon, label: `${isHairpin ? "Hairpin" : "Bend"} ${bend.direction}` };
}

/** Shows the bend's advisory speed, never the rider's. */
export function BendBanner({ warning }: { warning: BendWarning }): ReactElement {
  const isCompact = useIsCompact();
  const { label, icon } = getBendAppearance(warning);
  const { advisorySpeedKmh } = warning;

  return (
    <RidingBanner
      accessible
      role="alert"
      aria-label={`${label}, slow to ${advisorySpeedKmh} km/h`}
      icon={icon}
      tone="amberSolid"
    >
      <BannerText>
        <LargeQuantity
          quantity={getDistanceAheadParts(warning.distanceM)}
          variant={isCompact ? "screenTitle" : "ridingDistance"}
          unitVariant={isCompact ? "cardTitle" : "value"}
        />
        <Text variant={isCompact ? "ridingStatus" : "ridingStreet"}>{label}</Text>
      </BannerText>
      <View style={[styles.advisory, isCompact && styles.compactAdvisory]}>
        <Text variant="kicker" color="textOnDark" maxFontSizeMultiplier={1}>
          Slow to
        </Text>
        <Text variant={isCompact ? "screenTitle" : "advisorySpeed"} color="yellow">
          {advisorySpeedKmh}
        </Text>
        <Text variant="captionStrong" color="textOnDark" maxFontSizeMultiplier={1}>
          km/h
        </Text>
      </View>
    </RidingBanner>
  );
}

const styles = StyleSheet.create({
  advisory: {
    alignItems: "center",
    minWidth: 96,
    padding: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.navy,
  },
  compactAdvisory: { minWidth: 0, paddingVertical: spacing.xs },
});
