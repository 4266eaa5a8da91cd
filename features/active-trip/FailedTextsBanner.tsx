import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { Text } from "@/components/ui/Text";
import { useAction } from "@/components/ui/use-action";
import { useServices } from "@/lib/services-context";
import { colors, radii, shadows, spacing } from "@/lib/theme";
import type { ShareMessageState } from "@/lib/trip/types";

import { BannerText } from "./RidingBanner";

/** One row and one "Retry" for all `messages`, which would cover the map as a list. */
export function FailedTextsBanner({ messages }: { messages: ShareMessageState[] }): ReactElement {
  const { trip } = useServices();
  const names = messages.map(({ contact }) => contact.name).join(", ");
  const retry = useAction(async () => {
    for (const { id } of messages) await trip.retryShareMessage(id);
  });

  return (
    <View style={styles.banner}>
      <BannerText>
        <Text role="alert" variant="ridingDetail" color="amberText">
          Text not sent
        </Text>
        <Text variant="bodyStrong" color="textBody" numberOfLines={2}>
          {names}
        </Text>
      </BannerText>
      <Button
        label="Retry"
        aria-label={`Retry the text to ${names}`}
        variant="tinted"
        size="riding"
        isLoading={retry.isPending}
        onPress={() => retry.mutate()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    padding: spacing.md,
    paddingLeft: spacing.xl,
    borderRadius: radii.sheet,
    backgroundColor: colors.card,
    boxShadow: shadows.ridingBanner,
  },
});
