import { router } from "expo-router";
import type { ReactElement } from "react";

import { Button, type ButtonProps } from "@/components/ui/Button";
import { Text } from "@/components/ui/Text";

import { MAX_CONTACT_COUNT } from "./schemas";
import { useContacts } from "./use-contacts";

export function AddContactButton({ variant }: Pick<ButtonProps, "variant">): ReactElement {
  const { data: contacts = [] } = useContacts();
  if (contacts.length >= MAX_CONTACT_COUNT) {
    return (
      <Text variant="caption" color="textMuted">
        {`You have all ${MAX_CONTACT_COUNT} contacts. Delete one to add another.`}
      </Text>
    );
  }
  return (
    <Button
      label="Add a contact"
      variant={variant}
      onPress={() => router.navigate("/contacts/new")}
    />
  );
}
