import { useMutation } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";

import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { ConfirmDialog } from "@/components/ui/ConfirmDialog";
import { ListRow } from "@/components/ui/ListRow";
import { Screen } from "@/components/ui/Screen";
import { Section } from "@/components/ui/Section";
import { showToast } from "@/components/ui/Toast";
import { getErrorMessage } from "@/lib/api/errors";
import { useServices } from "@/lib/services-context";

import { ExportRow } from "./ExportRow";

export function DeleteAccountScreen(): ReactElement {
  const { session } = useServices();
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useMutation({
    mutationFn: () => session.deleteAccount(),
    onSuccess: () => showToast("Your account has been deleted"),
  });
  return (
    <Screen
      hasBackButton
      title="Delete account"
      description="This removes your data from Outrider and from this phone, for good."
      footer={
        <Button label="Delete my account" variant="danger" onPress={() => setIsConfirming(true)} />
      }
    >
      <Section title="What is deleted">
        <Card padding="rows">
          <ListRow
            icon="account-outline"
            title="Your profile"
            detail="With medical info and contacts"
          />
          <ListRow
            icon="history"
            title="Your trips"
            detail="With their live links and crash alerts"
          />
          <ListRow
            icon="compass-outline"
            title="Rides you published"
            detail="For you and the community"
          />
          <ListRow icon="lifebuoy" title="Support messages" detail="Answered or not" />
        </Card>
      </Section>
      <Section title="Keep a copy first">
        <Card padding="rows">
          <ExportRow />
        </Card>
      </Section>
      <ConfirmDialog
        isOpen={isConfirming}
        title="Delete your account?"
        message="This can’t be undone, and you’ll no longer be protected when you ride."
        confirmLabel="Delete forever"
        cancelLabel="Keep my account"
        isDestructive
        isLoading={deletion.isPending}
        error={deletion.error && getErrorMessage(deletion.error)}
        onConfirm={() => deletion.mutate()}
        onCancel={() => setIsConfirming(false)}
      />
    </Screen>
  );
}
