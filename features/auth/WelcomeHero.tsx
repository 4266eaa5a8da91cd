import { LinearGradient } from "expo-linear-gradient";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { BackButton } from "@/components/ui/BackButton";
import { Entrance } from "@/components/ui/Entrance";
import { Logo } from "@/components/ui/Logo";
import { PassIllustration } from "@/components/ui/PassIllustration";
import { Text } from "@/components/ui/Text";
import { useScreenPadding } from "@/components/ui/use-screen-padding";
import { colors, spacing } from "@/lib/theme";

const MIN_WIDTH_FOR_DISPLAY_TYPE = 375;
const LOGO_HEIGHT = 40;
const CLEAR_NAVY = `${colors.navy}00`;

export function WelcomeHero(): ReactElement {
  const { width } = useWindowDimensions();
  const padding = useScreenPadding();
  return (
    <View style={[styles.hero, { paddingTop: padding.top + spacing.sm }]}>
      <View style={[styles.illustration, { top: padding.top + LOGO_HEIGHT }]}>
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
        <Text
          role="heading"
          variant={width < MIN_WIDTH_FOR_DISPLAY_TYPE ? "screenTitle" : "display"}
          color="textOnDark"
        >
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
  hero: { flexGrow: 1, justifyContent: "space-between", gap: spacing.xxl, padding: spacing.xxl },
  illustration: { ...StyleSheet.absoluteFill, bottom: 110 },
  topBar: { flexDirection: "row", alignItems: "center", gap: spacing.lg },
  headline: { gap: spacing.md },
});
