import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Text } from "@/components/ui/Text";
import { colors, fonts, radii, spacing } from "@/lib/theme";

/** On the right, because Apple and Google draw their own notice on the left. */
export function MapCredit({ bottomInset = 0 }: { bottomInset?: number }): ReactElement {
  return (
    <View style={[styles.credit, { bottom: bottomInset + spacing.xs }]}>
      <Text variant="tab" color="textBody" maxFontSizeMultiplier={1} style={styles.text}>
        © OpenStreetMap
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  credit: {
    position: "absolute",
    right: spacing.lg,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.badge,
    backgroundColor: colors.mapOverlay,
    pointerEvents: "none",
  },
  text: { fontFamily: fonts.medium, fontSize: 10 },
});
