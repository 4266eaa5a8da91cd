import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Badge } from "@/components/ui/Badge";
import { Figure } from "@/components/ui/Figure";
import { HeroPanel } from "@/components/ui/HeroPanel";
import { IconButton } from "@/components/ui/IconButton";
import { Text } from "@/components/ui/Text";
import type { Rider } from "@/lib/api/types";
import { formatPhoneNumber } from "@/lib/phone-number";
import { sizes, spacing } from "@/lib/theme";

import { hasMedicalData } from "./schemas";

const MAX_LARGE_NAME_LENGTH = 24;

export function ProfileHero({ rider }: { rider: Rider }): ReactElement {
  const isNameLong = (rider.display_name ?? "").length > MAX_LARGE_NAME_LENGTH;
  return (
    <HeroPanel>
      <View style={styles.row}>
        <View style={styles.column}>
          <Text variant="kicker" color="textMutedOnDark">
            Emergency profile
          </Text>
          <Text role="heading" variant={isNameLong ? "cardTitle" : "sheetTitle"} color="textOnDark">
            {rider.display_name}
          </Text>
          <Text color="textMutedOnDark">{formatPhoneNumber(rider.phone_e164 ?? "")}</Text>
        </View>
        <IconButton
          icon="pencil-outline"
          label="Edit profile"
          variant="onDark"
          size={sizes.touchTarget}
          onPress={() => router.navigate("/profile/edit")}
        />
      </View>
      <View style={styles.medicalRow}>
        <Figure
          label="Blood type"
          value={rider.blood_type ?? "–"}
          variant={rider.blood_type ? "highlight" : "onDark"}
        />
        <View accessible style={styles.notes}>
          <Text variant="kicker" color="textMutedOnDark">
            Medical notes
          </Text>
          <Text color={rider.medical_notes ? "textOnDark" : "textMutedOnDark"} numberOfLines={4}>
            {rider.medical_notes ?? "None added"}
          </Text>
        </View>
      </View>
      {hasMedicalData(rider) && !rider.consent_medical && (
        <Badge icon="eye-off-outline" label="Hidden from rescue desk" tone="amberDark" />
      )}
    </HeroPanel>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.xxl },
  medicalRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: spacing.xxl,
    rowGap: spacing.md,
  },
  notes: { flexGrow: 1, flexBasis: 130, gap: spacing.xs },
  column: { flex: 1, gap: spacing.xs },
});
