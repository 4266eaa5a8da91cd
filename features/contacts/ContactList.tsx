import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Entrance } from "@/components/ui/Entrance";
import { ErrorState } from "@/components/ui/ErrorState";
import { IconLine } from "@/components/ui/IconLine";
import { OfflineNotice } from "@/components/ui/OfflineNotice";
import { Skeleton } from "@/components/ui/Skeleton";
import { PermissionCard } from "@/features/permissions/PermissionCard";
import { useTripState } from "@/lib/services-context";
import { spacing } from "@/lib/theme";

import { ContactCard } from "./ContactCard";
import { EmptyContacts } from "./EmptyContacts";
import { useContacts } from "./use-contacts";

export function ContactList(): ReactElement {
  const { data: contacts, error, refetch } = useContacts();
  const smsStatus = useTripState((state) => state.permissions?.sms);

  if (!contacts && error) {
    return <ErrorState title="Couldn’t load your contacts" error={error} onRetry={refetch} />;
  }
  if (!contacts) return <Skeleton label="Loading contacts" heights={[116, 116, 116]} />;

  return (
    <>
      <OfflineNotice message="You’re offline. Connect to add or change contacts." />
      {contacts.length === 0 ? (
        <>
          {/* A rider who skips contacts must still learn that their phone cannot text by itself. */}
          {smsStatus === "unavailable" && <PermissionCard kind="sms" />}
          <EmptyContacts />
        </>
      ) : (
        <>
          <View style={styles.cards}>
            {contacts.map((contact, index) => (
              <Entrance key={contact.id} index={index}>
                <ContactCard contact={contact} />
              </Entrance>
            ))}
          </View>
          <IconLine
            variant="footnote"
            icon="shield-check-outline"
            text="Crash texts go to every contact, even with trip sharing off."
          />
          {smsStatus !== "granted" && <PermissionCard kind="sms" />}
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.sm },
});
