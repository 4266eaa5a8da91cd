import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { IconLine } from "@/components/ui/IconLine";
import { IconTile } from "@/components/ui/IconTile";
import { PassIllustration } from "@/components/ui/PassIllustration";
import { Text } from "@/components/ui/Text";
import { useIsCompact } from "@/components/ui/use-is-compact";
import { colors, radii, spacing } from "@/lib/theme";

export function EmptyContacts(): ReactElement {
  const hasPicture = !useIsCompact();
  return (
    <>
      <Card padding="none">
        {hasPicture && <SharedTripPicture />}
        <View style={styles.text}>
          <Text role="heading" variant="value">
            Add someone who should know when you ride
          </Text>
          <IconLine icon="map-marker-path" text="A live link when you set off" />
          <IconLine icon="flag-checkered" text="A message when you arrive" />
          <IconLine icon="shield-check" text="A crash text when there’s no data" />
        </View>
      </Card>
      <Text variant="caption" color="textMuted">
        They need no account and no app. You choose who gets the link before every ride.
      </Text>
    </>
  );
}

function SharedTripPicture(): ReactElement {
  return (
    <View style={styles.picture}>
      <PassIllustration viewBox="0 40 390 290" />
      <View style={styles.markerHalo}>
        <View style={styles.marker}>
          <Icon name="motorbike" size={20} color={colors.textOnDark} />
        </View>
      </View>
      <View accessible style={styles.message}>
        <IconTile icon="message-text" tone="greenSolid" />
        <View style={styles.messageText}>
          <Text variant="kicker" color="textMuted">
            What they receive
          </Text>
          <Text variant="bodyStrong">I’m out riding. Follow me live.</Text>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  text: { gap: spacing.md, padding: spacing.xl },
  picture: { justifyContent: "flex-end", aspectRatio: 390 / 290, padding: spacing.lg },
  markerHalo: {
    position: "absolute",
    left: "72%",
    top: "22%",
    margin: -30,
    padding: 12,
    borderRadius: 30,
    backgroundColor: `${colors.blue}55`,
  },
  marker: {
    alignItems: "center",
    justifyContent: "center",
    width: 36,
    height: 36,
    borderWidth: 3,
    borderColor: colors.card,
    borderRadius: 18,
    backgroundColor: colors.blue,
  },
  message: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    padding: 10,
    borderRadius: radii.card,
    backgroundColor: colors.page,
  },
  messageText: { flex: 1, gap: 2 },
});
