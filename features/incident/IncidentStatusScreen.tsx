import { useEffect, type ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { Badge } from "@/components/ui/Badge";
import { Icon } from "@/components/ui/Icon";
import { Notice } from "@/components/ui/Notice";
import { Text } from "@/components/ui/Text";
import { useIsCompact } from "@/components/ui/use-is-compact";
import { useScreenPadding } from "@/components/ui/use-screen-padding";
import { useServices } from "@/lib/services-context";
import { colors, spacing, tones } from "@/lib/theme";
import type { PhoneIncident } from "@/lib/trip/types";

import { CallList } from "./CallList";
import { ComposerNotice, ContactTextList } from "./ContactTextList";
import { getIncidentNotice, getIncidentPhase } from "./incident-notice";
import { IncidentActions } from "./IncidentActions";
import { IncidentPositionCard } from "./IncidentPositionCard";

const FALSE_ALARM_DISPLAY_MS = 10_000;

/** "Help is being contacted", and every outcome that follows it. */
export function IncidentStatusScreen({ incident }: { incident: PhoneIncident }): ReactElement {
  const padding = useScreenPadding();
  const isCompact = useIsCompact();
  const { badge, title, message } = getIncidentNotice(incident);
  const isOver = getIncidentPhase(incident) === "over";
  useFalseAlarmDismissal(incident);

  return (
    <View style={[styles.screen, { paddingTop: padding.top, paddingBottom: padding.bottom }]}>
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        <Badge {...badge} size="large" />
        <View aria-live="assertive" style={styles.heading}>
          <Text role="heading" variant={isCompact ? "screenTitle" : "display"} color="textOnDark">
            {title}
          </Text>
          <Text variant={isCompact ? "body" : "input"} color="textMutedOnDark">
            {message}
          </Text>
        </View>
        {isOver ? <Outcome incident={incident} /> : <Progress incident={incident} />}
        {incident.isCancellationTextSent && (
          <Notice tone="greenDark" icon="message-check" message="Your contacts know you’re OK." />
        )}
      </ScrollView>
      <IncidentActions incident={incident} />
    </View>
  );
}

function Progress({ incident }: { incident: PhoneIncident }): ReactElement {
  const expectsMoreCalls =
    getIncidentPhase(incident) === "alerting" &&
    incident.isDelivered &&
    incident.isCovered &&
    incident.calls.every((call) => call.outcome === "no_answer");
  return (
    <>
      <ComposerNotice incident={incident} />
      <CallList calls={incident.calls} expectsMoreCalls={expectsMoreCalls} />
      <IncidentPositionCard incident={incident} />
      <ContactTextList incident={incident} />
    </>
  );
}

function Outcome({ incident }: { incident: PhoneIncident }): ReactElement {
  const textedNames = incident.contactTexts.map(({ contact }) => contact.name);
  const isConfirmed = incident.contactTexts.every(({ status }) => status === "sent");
  const { badge } = getIncidentNotice(incident);
  const { foreground, background } = tones[badge.tone];
  const hasEmblem = !useIsCompact() || textedNames.length === 0;
  return (
    <>
      <View style={styles.emblemArea}>
        {hasEmblem && (
          <View style={[styles.emblem, { backgroundColor: background }]}>
            <Icon name={badge.icon} size={72} color={foreground} />
          </View>
        )}
      </View>
      {textedNames.length > 0 && !incident.isCancellationTextSent && (
        <Notice
          tone="amberDark"
          icon="message-alert"
          title="Your contacts may be worried"
          message={`Your emergency text ${isConfirmed ? "went" : "may have gone"} to ${textedNames.join(", ")}.`}
        />
      )}
    </>
  );
}

/** Uncovers the map after a cancel within the countdown, since the rider may be moving. */
function useFalseAlarmDismissal(incident: PhoneIncident): void {
  const { adapters, trip } = useServices();
  const { deadlineMs, contactTexts } = incident;
  const isFalseAlarm = getIncidentPhase(incident) === "over" && contactTexts.length === 0;

  useEffect(() => {
    if (!isFalseAlarm || adapters.clock.now() >= deadlineMs) return;
    return adapters.clock.schedule(() => trip.dismissIncident(), FALSE_ALARM_DISPLAY_MS);
  }, [adapters.clock, trip, isFalseAlarm, deadlineMs]);
}

const styles = StyleSheet.create({
  screen: { flex: 1, gap: spacing.md, paddingHorizontal: spacing.lg, backgroundColor: colors.navy },
  content: { flexGrow: 1, gap: spacing.md, paddingTop: spacing.sm },
  heading: { gap: spacing.sm, paddingBottom: spacing.sm },
  emblemArea: { flexGrow: 1, alignItems: "center", justifyContent: "center" },
  emblem: { padding: spacing.xxxl, borderRadius: 999 },
});
