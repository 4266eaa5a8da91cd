import { router } from "expo-router";
import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { Icon } from "@/components/ui/Icon";
import { Notice } from "@/components/ui/Notice";
import { Skeleton } from "@/components/ui/Skeleton";
import { Text } from "@/components/ui/Text";
import { useContacts } from "@/features/contacts/use-contacts";
import type { Contact } from "@/lib/api/types";
import { useServices } from "@/lib/services-context";
import { colors, spacing } from "@/lib/theme";
import { formatStartText } from "@/lib/trip/text-messages";
import type { TripPlan } from "@/lib/trip/types";

import { ContactPicker } from "./ContactPicker";
import { useContactSelection } from "./use-contact-selection";

interface ShareLinkFormProps extends PropsWithChildren {
  plan: TripPlan | null;
  /** Contacts who already have a message, and are not offered again. */
  excludedContactIds?: string[];
  isSending?: boolean;
  size?: "regular" | "riding";
  onSend: (contacts: Contact[]) => void;
}

/**
 * Who gets the live link, and the text that carries it. `children` are further buttons.
 * "Add contacts" navigates, so the surrounding sheet must show only while its screen is focused.
 */
export function ShareLinkForm(props: ShareLinkFormProps): ReactElement {
  const { plan, excludedContactIds = [], isSending, size, onSend, children } = props;
  const { data: contacts, isPending, isError, refetch } = useContacts();
  const selection = useContactSelection(
    contacts?.filter((contact) => !excludedContactIds.includes(contact.id)) ?? [],
  );
  const canSend = selection.contacts.length > 0;
  const hasNoContacts = contacts?.length === 0;

  return (
    <>
      {isPending && <Skeleton label="Loading contacts" heights={[64, 64]} />}
      {isError && !contacts && (
        <Notice
          message="Couldn’t load your contacts."
          action={{ label: "Retry", onPress: () => void refetch() }}
        />
      )}
      {hasNoContacts && (
        <Notice
          tone="blue"
          icon="account-heart"
          title="Add someone who should know when you ride"
          message="They get a live link, and a text if you crash where there’s no data."
        />
      )}
      {canSend && <ContactPicker selection={selection} />}
      {canSend && <MessagePreview plan={plan} />}
      <View style={styles.actions}>
        {hasNoContacts && (
          <Button label="Add contacts" size={size} onPress={() => router.push("/contacts")} />
        )}
        {canSend && (
          <Button
            label="Send link"
            size={size}
            isLoading={isSending}
            isDisabled={selection.selectedContacts.length === 0}
            onPress={() => onSend(selection.selectedContacts)}
          />
        )}
        {children}
      </View>
    </>
  );
}

/** The token does not exist until "Send link", so the preview ends the link with an ellipsis. */
function MessagePreview({ plan }: { plan: TripPlan | null }): ReactElement {
  const { apiUrl } = useServices();
  return (
    <View accessible style={styles.preview}>
      <Icon name="message-text-outline" color={colors.textMuted} />
      <View style={styles.previewText}>
        <Text variant="kicker" color="textMuted">
          Text from your phone
        </Text>
        <Text>
          {formatStartText(plan, "")}
          <Text variant="bodyStrong" color="blueText">
            {`${apiUrl.replace(/^https?:\/\//, "")}/share/…`}
          </Text>
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.sm },
  preview: { flexDirection: "row", gap: 23, paddingLeft: 23 },
  previewText: { flex: 1, gap: 2 },
});
