import type { ReactElement } from "react";

import { Card } from "@/components/ui/Card";
import { Notice } from "@/components/ui/Notice";
import type { PhoneIncident } from "@/lib/trip/types";

import { StatusRow, type StatusRowProps } from "./StatusRow";

const TEXT_STATES = {
  pending: { status: "Not sent yet", icon: "message-text-clock", tone: "amberDark" },
  sent: { status: "Text sent", icon: "message-check", tone: "greenDark" },
} satisfies Record<string, Omit<StatusRowProps, "title">>;

/** The emergency texts from the rider's own phone. */
export function ContactTextList({ incident }: { incident: PhoneIncident }): ReactElement | null {
  const { contactTexts, needsComposer } = incident;
  if (contactTexts.length === 0) return null;

  return (
    <>
      {needsComposer && contactTexts.some(({ status }) => status === "pending") && (
        <Notice
          tone="amberDark"
          icon="message-alert"
          title="Press Send in Messages"
          message="This phone can’t text your contacts by itself."
        />
      )}
      <Card surface="navyRaised" padding="rows">
        {contactTexts.map(({ contact, status }) => (
          <StatusRow key={contact.id} title={contact.name} {...TEXT_STATES[status]} />
        ))}
      </Card>
    </>
  );
}
