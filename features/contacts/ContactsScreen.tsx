import type { ReactElement } from "react";
import { View } from "react-native";

import { Badge } from "@/components/ui/Badge";
import { Screen } from "@/components/ui/Screen";

import { AddContactButton } from "./AddContactButton";
import { ContactList } from "./ContactList";
import { MAX_CONTACT_COUNT } from "./schemas";
import { useContacts } from "./use-contacts";

export function ContactsScreen(): ReactElement {
  const { data: contacts } = useContacts();
  return (
    <Screen
      hasBackButton
      title="Contacts"
      topBar={
        contacts && (
          <View>
            <Badge label={`${contacts.length} of ${MAX_CONTACT_COUNT}`} />
          </View>
        )
      }
      footer={contacts && <AddContactButton />}
    >
      <ContactList />
    </Screen>
  );
}
