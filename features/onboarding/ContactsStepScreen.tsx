import { router } from "expo-router";
import type { ReactElement } from "react";

import { Button } from "@/components/ui/Button";
import { Screen } from "@/components/ui/Screen";
import { AddContactButton } from "@/features/contacts/AddContactButton";
import { ContactList } from "@/features/contacts/ContactList";
import { useContacts } from "@/features/contacts/use-contacts";

import { StepProgress } from "./StepProgress";

function finishOnboarding(): void {
  router.replace("/");
}

export function ContactsStepScreen(): ReactElement {
  const { data: contacts = [] } = useContacts();
  return (
    <Screen
      topBar={<StepProgress step={3} />}
      title="Your contacts"
      footer={
        contacts.length === 0 ? (
          <>
            <AddContactButton />
            <Button label="Skip for now" variant="secondary" onPress={finishOnboarding} />
          </>
        ) : (
          <>
            <Button label="Finish setup" onPress={finishOnboarding} />
            <AddContactButton variant="secondary" />
          </>
        )
      }
    >
      <ContactList />
    </Screen>
  );
}
