import { LinearGradient } from "expo-linear-gradient";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { BackButton } from "@/components/ui/BackButton";
import { Entrance } from "@/components/ui/Entrance";
import { Logo } from "@/components/ui/Logo";
import { PassIllustration } from "@/components/ui/PassIllustration";
import { Text } from "@/components/ui/Text";
import { useIsCompact } from "@/components/ui/use-is-compact";
import { colors, spacing } from "@/lib/theme";

const LOGO_HEIGHT = 40;
const CLEAR_NAVY = `${colors.navy}00`;

export function WelcomeHero(): ReactElement {
  const isCompact = useIsCompact();
  return (
    <View style={styles.hero}>
      <View style={[styles.illustration, isCompact && styles.backdrop]}>
        <PassIllustration viewBox="0 10 390 330" />
        <LinearGradient
          colors={[colors.navy, CLEAR_NAVY, CLEAR_NAVY, colors.navy]}
          locations={[0, 0.16, 0.58, 1]}
          style={StyleSheet.absoluteFill}
        />
      </View>
      <View style={styles.topBar}>
        {router.canGoBack() && <BackButton variant="onDark" />}
        <Logo hasWordmark isOnDark height={LOGO_HEIGHT} />
      </View>
      <Entrance style={styles.headline}>
        <Text role="heading" variant={isCompact ? "screenTitle" : "display"} color="textOnDark">
          {"Take the bends.\nWe’ve got you."}
        </Text>
        <Text color="textMutedOnDark">
          Crash detection, live trip sharing and routes made for two wheels.
        </Text>
      </Entrance>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    justifyContent: "space-between",
    gap: spacing.lg,
    padding: spacing.xxl,
    paddingTop: spacing.sm,
  },
  illustration: { ...StyleSheet.absoluteFill, top: LOGO_HEIGHT, bottom: 110 },
  backdrop: { top: 0, bottom: 0, opacity: 0.22 },
  topBar: { flexDirection: "row", alignItems: "center", gap: spacing.lg },
  headline: { gap: spacing.md },
});
