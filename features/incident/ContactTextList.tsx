import type { ReactElement } from "react";

import { Card } from "@/components/ui/Card";
import { Notice } from "@/components/ui/Notice";
import type { PhoneIncident } from "@/lib/trip/types";

import { StatusRow, type StatusRowProps } from "./StatusRow";

const TEXT_STATES = {
  pending: { status: "Not sent yet", icon: "message-text-clock", tone: "amberDark" },
  unconfirmed: { status: "Check Messages", icon: "message-question", tone: "amberDark" },
  sent: { status: "Text sent", icon: "message-check", tone: "greenDark" },
} satisfies Record<string, Omit<StatusRowProps, "title">>;

/** The emergency texts from the rider's own phone. */
export function ContactTextList({ incident }: { incident: PhoneIncident }): ReactElement | null {
  if (incident.contactTexts.length === 0) return null;
  return (
    <Card surface="navyRaised" padding="rows">
      {incident.contactTexts.map(({ contact, status }) => (
        <StatusRow key={contact.id} title={contact.name} {...TEXT_STATES[status]} />
      ))}
    </Card>
  );
}

export function ComposerNotice({ incident }: { incident: PhoneIncident }): ReactElement | null {
  const hasPendingText = incident.contactTexts.some(({ status }) => status === "pending");
  if (!incident.needsComposer || !hasPendingText) return null;
  return (
    <Notice
      tone="amberDark"
      icon="message-alert"
      title="Press Send in Messages"
      message="This phone can’t text your contacts by itself."
    />
  );
}
