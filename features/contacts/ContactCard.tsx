import { router } from "expo-router";
import type { ReactElement } from "react";

import { Avatar } from "@/components/ui/Avatar";
import { Card } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { showToast } from "@/components/ui/Toast";
import { getErrorMessage } from "@/lib/api/errors";
import type { Contact } from "@/lib/api/types";
import { formatPhoneNumber } from "@/lib/phone-number";

import { useUpdateContact } from "./use-contacts";

export function ContactCard({ contact }: { contact: Contact }): ReactElement {
  const update = useUpdateContact(contact.id);
  const isSharing = update.isPending ? !!update.variables.share_enabled : contact.share_enabled;

  function setSharing(isOn: boolean): void {
    update.mutate(
      { share_enabled: isOn },
      { onError: (error) => showToast(`Not saved. ${getErrorMessage(error)}`, "error") },
    );
  }

  return (
    <Card padding="rows">
      <ListRow
        aria-label={`Edit ${contact.name}`}
        title={contact.name}
        detail={formatPhoneNumber(contact.phone_e164)}
        leading={<Avatar name={contact.name} isMuted={!isSharing} />}
        onPress={() => router.navigate(`/contacts/${contact.id}`)}
      />
      <SwitchRow
        aria-label={`Share my trips with ${contact.name}`}
        icon="access-point"
        title="Share my trips"
        isOn={isSharing}
        onChange={setSharing}
      />
    </Card>
  );
}
