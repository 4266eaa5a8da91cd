import { useLocalSearchParams } from "expo-router";
import { type ReactElement, useState } from "react";

import { goBack } from "@/components/ui/BackButton";
import { Button } from "@/components/ui/Button";
import { ConfirmDialog } from "@/components/ui/ConfirmDialog";
import { EmptyState } from "@/components/ui/EmptyState";
import { ErrorState } from "@/components/ui/ErrorState";
import { Screen } from "@/components/ui/Screen";
import { Skeleton } from "@/components/ui/Skeleton";
import { showToast } from "@/components/ui/Toast";
import { getErrorMessage } from "@/lib/api/errors";

import { ContactForm } from "./ContactForm";
import { useContacts, useDeleteContact, useUpdateContact } from "./use-contacts";

const TITLE = "Edit contact";

export function EditContactScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { data: contacts, error, refetch } = useContacts();
  const update = useUpdateContact(id);
  const deletion = useDeleteContact(id);
  const [isConfirming, setIsConfirming] = useState(false);
  const contact = contacts?.find((candidate) => candidate.id === id);
  const isDeleting = deletion.isPending || deletion.isSuccess;

  function deleteContact(): void {
    deletion.mutate(undefined, {
      onSuccess() {
        showToast("Contact deleted");
        goBack();
      },
    });
  }

  if (!contact) {
    return (
      <Screen hasBackButton title={TITLE}>
        {!contacts && !error && <Skeleton label="Loading contact" heights={[78, 78, 64]} />}
        {!contacts && error && (
          <ErrorState title="Couldn’t load this contact" error={error} onRetry={refetch} />
        )}
        {contacts && !isDeleting && (
          <EmptyState
            icon="account-off-outline"
            title="This contact was deleted"
            message="Go back to see your current contacts."
          />
        )}
      </Screen>
    );
  }
  return (
    <ContactForm
      title={TITLE}
      contact={contact}
      saveContact={update.mutateAsync}
      isClosing={isDeleting}
    >
      <Button
        label="Delete contact"
        icon="trash-can-outline"
        variant="secondary"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isOpen={isConfirming}
        title={`Delete ${contact.name}?`}
        message="They’ll no longer get your live link, or a text if you crash."
        confirmLabel="Delete"
        isDestructive
        isLoading={deletion.isPending}
        error={deletion.error && getErrorMessage(deletion.error)}
        onConfirm={deleteContact}
        onCancel={() => setIsConfirming(false)}
      />
    </ContactForm>
  );
}
