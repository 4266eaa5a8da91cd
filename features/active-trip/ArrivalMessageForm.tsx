import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Checkbox } from "@/components/ui/Checkbox";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { useAction } from "@/components/ui/use-action";
import { useContacts } from "@/features/contacts/use-contacts";
import { ShareMessageList } from "@/features/sharing/ShareMessageList";
import { useContactSelection } from "@/features/sharing/use-contact-selection";
import { useIsSharingEnabled } from "@/features/sharing/use-is-sharing-enabled";
import { useServices } from "@/lib/services-context";
import { spacing } from "@/lib/theme";
import { formatEndText } from "@/lib/trip/text-messages";
import type { TripSummary } from "@/lib/trip/types";

/** Offers the arrival message, then shows its status. Every state can finish the ride. */
export function ArrivalMessageForm({ summary }: { summary: TripSummary }): ReactElement {
  const { trip } = useServices();
  const isSharingEnabled = useIsSharingEnabled();
  const { data: contacts = [] } = useContacts();
  const followerIds = summary.shareMessages.map((message) => message.contact.id);
  const selection = useContactSelection(contacts, (contact) =>
    followerIds.length > 0 ? followerIds.includes(contact.id) : contact.share_enabled,
  );
  const send = useAction(() => trip.sendArrivalMessage(selection.selectedContacts));
  const arrivalMessages = summary.shareMessages.filter((message) => message.kind === "end");
  const finish = (): void => trip.dismissSummary();

  if (arrivalMessages.length > 0) {
    return (
      <>
        <Section title="Arrival message">
          <ShareMessageList messages={arrivalMessages} />
        </Section>
        <Button label="Done" onPress={finish} />
      </>
    );
  }
  if (!isSharingEnabled || contacts.length === 0) return <Button label="Done" onPress={finish} />;

  return (
    <>
      <Section title="Arrival message">
        <Card surface="page" style={styles.card}>
          <Text variant="bodyStrong">
            {formatEndText(summary.plan, summary.hasArrived, "").trim()}
          </Text>
          <View style={styles.contacts}>
            {contacts.map((contact) => (
              <Checkbox
                key={contact.id}
                label={contact.name}
                isChecked={selection.selectedContacts.includes(contact)}
                onChange={(isChecked) => selection.setSelected(contact, isChecked)}
                style={styles.contact}
              />
            ))}
          </View>
        </Card>
      </Section>
      <View style={styles.actions}>
        <Button
          label="Send arrival message"
          isLoading={send.isPending}
          isDisabled={selection.selectedContacts.length === 0}
          onPress={() => send.mutate()}
        />
        <Button label="Finish without sending" variant="secondary" onPress={finish} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingBottom: spacing.sm },
  contacts: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.xl },
  contact: { maxWidth: "100%" },
  actions: { gap: spacing.sm },
});
