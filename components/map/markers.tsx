import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { colors, shadows, spacing } from "@/lib/theme";

export function StartMarker(): ReactElement {
  return (
    <View style={styles.shadowArea}>
      <View style={[styles.disc, styles.start]} />
    </View>
  );
}

export function FinishMarker(): ReactElement {
  return (
    <View style={styles.shadowArea}>
      <View style={[styles.disc, styles.finish]}>
        <Icon name="flag-checkered" size={15} color={colors.textOnDark} />
      </View>
    </View>
  );
}

export function PositionMarker(): ReactElement {
  return (
    <View accessible role="img" aria-label="Your position" style={styles.halo}>
      <View style={[styles.disc, styles.position]} />
    </View>
  );
}

/** The rider on a heading-up map. */
export function HeadingMarker(): ReactElement {
  return (
    <View accessible role="img" aria-label="Your position" style={[styles.halo, styles.wideHalo]}>
      <View style={[styles.disc, styles.heading]}>
        <Icon name="navigation" size={34} color={colors.blue} />
      </View>
    </View>
  );
}

export function CrashMarker(): ReactElement {
  return (
    <View style={[styles.halo, styles.crashHalo]}>
      <View style={[styles.disc, styles.crash]}>
        <Icon name="motorbike" size={20} color={colors.textOnDark} />
      </View>
    </View>
  );
}

const ROUND = { alignItems: "center", justifyContent: "center", borderRadius: 999 } as const;

const styles = StyleSheet.create({
  // Android crops a marker to its bounds, shadow included.
  shadowArea: { padding: spacing.sm },
  disc: {
    ...ROUND,
    borderColor: colors.card,
    backgroundColor: colors.card,
    boxShadow: shadows.marker,
  },
  start: { width: 16, height: 16, borderWidth: 4, borderColor: colors.navy },
  finish: { width: 28, height: 28, borderWidth: 2, backgroundColor: colors.navy },
  position: { width: 24, height: 24, borderWidth: 4, backgroundColor: colors.blue },
  heading: { width: 52, height: 52 },
  crash: { width: 34, height: 34, borderWidth: 3, backgroundColor: colors.red },
  halo: { ...ROUND, width: 64, height: 64, backgroundColor: `${colors.blue}2E` },
  wideHalo: { width: 76, height: 76 },
  crashHalo: { backgroundColor: `${colors.red}4D` },
});
