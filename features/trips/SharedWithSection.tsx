import type { ReactElement } from "react";
import { View } from "react-native";

import { Badge } from "@/components/ui/Badge";
import { Card } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { Section } from "@/components/ui/Section";
import { useContacts } from "@/features/contacts/use-contacts";
import type { ShareMessage } from "@/lib/api/types";

const KIND_LABELS = { start: "Live link", end: "Arrival message" };

const STATUS_BADGES = {
  sent: { label: "Sent", tone: "green" },
  queued: { label: "Unconfirmed", tone: "neutral" },
  failed: { label: "Not sent", tone: "amber" },
} as const;

export function SharedWithSection({ messages }: { messages: ShareMessage[] }): ReactElement {
  const { data: contacts } = useContacts();
  return (
    <Section title="Shared with">
      <Card surface="page" padding="rows">
        {messages.map(({ id, contact_id: contactId, kind, status }) => (
          <ListRow
            key={id}
            title={contacts?.find((contact) => contact.id === contactId)?.name ?? "A contact"}
            detail={KIND_LABELS[kind]}
            trailing={
              <View>
                <Badge {...STATUS_BADGES[status]} />
              </View>
            }
          />
        ))}
      </Card>
    </Section>
  );
}
