import type { ReactElement } from "react";

import { IconLine } from "@/components/ui/IconLine";
import { usePermissionRequest } from "@/features/permissions/use-permission-request";
import { useTripState } from "@/lib/services-context";

import { ContactForm } from "./ContactForm";
import type { ContactValues } from "./schemas";
import { useCreateContact } from "./use-contacts";

export function NewContactScreen(): ReactElement {
  const creation = useCreateContact();
  const permissionRequest = usePermissionRequest();
  const needsSmsPermission = useTripState((state) => state.permissions?.sms === "undetermined");

  async function createContact(values: ContactValues): Promise<void> {
    await creation.mutateAsync(values);
    if (needsSmsPermission) permissionRequest.mutate("sms");
  }

  return (
    <ContactForm title="New contact" saveContact={createContact}>
      {needsSmsPermission && (
        <IconLine
          variant="footnote"
          icon="message-alert-outline"
          text="Your phone will ask to let Outrider send texts. We only do that by ourselves after a crash."
        />
      )}
    </ContactForm>
  );
}
