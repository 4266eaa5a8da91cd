import type { ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { Badge } from "@/components/ui/Badge";
import { Gradient } from "@/components/ui/Gradient";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { useAction } from "@/components/ui/use-action";
import { useIsCompact } from "@/components/ui/use-is-compact";
import { useScreenPadding } from "@/components/ui/use-screen-padding";
import { useServices } from "@/lib/services-context";
import { colors, radii, shadows, sizes, spacing } from "@/lib/theme";
import type { PhoneIncident } from "@/lib/trip/types";

import { CountdownRing } from "./CountdownRing";

export function CountdownScreen({ incident }: { incident: PhoneIncident }): ReactElement {
  const { trip } = useServices();
  const cancellation = useAction(() => trip.cancelIncident());
  const escalation = useAction(() => trip.escalateIncident());
  const padding = useScreenPadding();
  const isCompact = useIsCompact();

  return (
    <Gradient
      name="red"
      style={[styles.screen, { paddingTop: padding.top, paddingBottom: padding.bottom }]}
    >
      <ScrollView contentContainerStyle={[styles.content, !isCompact && styles.regularContent]}>
        <Badge
          label="Crash detected"
          icon="alert"
          tone="whiteRed"
          size="large"
          style={styles.badge}
        />
        <Text
          role="heading"
          aria-live="assertive"
          variant={isCompact ? "screenTitle" : "display"}
          color="textOnDark"
          style={styles.text}
        >
          Are you OK?
        </Text>
        <CountdownRing incident={incident} />
        <Text
          variant={isCompact ? "ridingStatus" : "ridingDetail"}
          color="textOnDark"
          style={styles.text}
        >
          {incident.isCovered
            ? "If you don’t answer, we alert the response desk."
            : "If you don’t answer, we alert your contacts. Rescue isn’t covered here."}
        </Text>
      </ScrollView>

      <View style={styles.actions}>
        <Touchable
          aria-label="I’m OK"
          onPress={() => cancellation.mutate()}
          style={[styles.button, styles.okButton, isCompact && styles.compactOkButton]}
        >
          <Icon name="check-circle" size={56} color={colors.green} />
          <Text variant="emergencyAction">I’m OK</Text>
        </Touchable>
        <Touchable
          aria-label="I need help now"
          haptic="error"
          onPress={() => escalation.mutate()}
          style={[styles.button, styles.helpButton]}
        >
          <Icon name="phone-alert" size={26} color={colors.textOnDark} />
          <Text variant="ridingDetail" color="textOnDark" style={styles.helpLabel}>
            I need help now
          </Text>
        </Touchable>
      </View>
    </Gradient>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, paddingHorizontal: spacing.lg },
  content: { flexGrow: 1, gap: spacing.md, paddingBottom: spacing.lg },
  regularContent: { gap: spacing.lg, paddingTop: spacing.lg, paddingBottom: spacing.xxxl },
  badge: { alignSelf: "center" },
  text: { textAlign: "center" },
  actions: { gap: spacing.lg },
  button: { flexDirection: "row", alignItems: "center", justifyContent: "center", gap: spacing.md },
  okButton: {
    minHeight: 156,
    borderRadius: radii.sheet,
    backgroundColor: colors.card,
    boxShadow: shadows.ridingBanner,
  },
  compactOkButton: { minHeight: 116 },
  helpButton: {
    minHeight: sizes.ridingTarget,
    borderRadius: radii.card,
    backgroundColor: colors.redDeep,
  },
  helpLabel: { flexShrink: 1 },
});
