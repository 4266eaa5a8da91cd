import type { Unsubscribe } from "@/lib/adapters";
import { ActionError } from "@/lib/api/errors";
import type { Contact } from "@/lib/api/types";
import { runSafely } from "@/lib/run-safely";
import { withTimeout } from "@/lib/timing";

import type { TripContext } from "../context";
import { formatCancellationText, formatEmergencyText } from "../text-messages";
import type { PhoneIncident } from "../types";
import { getTextDeadlineMs, needsHelp } from "./incident-state";

export const SILENT_RETRY_MS = 10_000;
/** Longer, because the composer covers the screen and its "Call 112" button. */
export const COMPOSER_RETRY_MS = 30_000;
const SILENT_SEND_TIMEOUT_MS = 60_000;

export interface EmergencyTexts {
  /** Schedules whatever the incident's current state calls for. */
  update(): void;
  sendCancellation(): Promise<void>;
  stop(): void;
}

/** Texts every contact, whatever their sharing toggle, and retries each text until it is sent. */
export function createEmergencyTexts(
  context: TripContext,
  getIncident: () => PhoneIncident | null,
  updateIncident: (changes: Partial<PhoneIncident>) => void,
): EmergencyTexts {
  const { clock } = context;
  const { sms } = context.adapters;
  let cancelTimer: Unsubscribe | null = null;
  let isSending = false;
  let retryAtMs = 0;

  function getContacts(textStatus: "pending" | "sent"): Contact[] {
    const texts = getIncident()?.contactTexts ?? [];
    return texts.filter(({ status }) => status === textStatus).map(({ contact }) => contact);
  }

  async function canSendSilently(): Promise<boolean> {
    return (await runSafely("Checking silent texts", () => sms.canSendSilently())) ?? false;
  }

  async function sendSilently(contact: Contact, body: string): Promise<Contact[]> {
    const result = await runSafely("Sending a text", () =>
      withTimeout(clock, sms.sendSilently(contact.phone_e164, body), SILENT_SEND_TIMEOUT_MS),
    );
    return result === "sent" ? [contact] : [];
  }

  async function composeText(contacts: Contact[], body: string): Promise<Contact[]> {
    const phoneNumbers = contacts.map(({ phone_e164 }) => phone_e164);
    const result = await runSafely("Composing a text", () => sms.compose(phoneNumbers, body));
    return result === "sent" ? contacts : [];
  }

  /** Starts the sends. Each promise resolves with the contacts that it reached. */
  function sendText(contacts: Contact[], body: string, isSilent: boolean): Promise<Contact[]>[] {
    if (isSilent) return contacts.map((contact) => sendSilently(contact, body));
    return contacts.length > 0 ? [composeText(contacts, body)] : [];
  }

  function markSent(contacts: Contact[]): void {
    const otherTexts = (getIncident()?.contactTexts ?? []).filter(({ contact }) =>
      contacts.every(({ id }) => id !== contact.id),
    );
    const sentTexts = contacts.map((contact) => ({ contact, status: "sent" as const }));
    updateIncident({ contactTexts: [...sentTexts, ...otherTexts] });
  }

  async function sendPendingTexts(): Promise<void> {
    const isSilent = await canSendSilently();
    const incident = getIncident();
    if (!incident || getDueAtMs() === null) return;
    const contactTexts = incident.contactTexts.length
      ? incident.contactTexts
      : context.getContacts().map((contact) => ({ contact, status: "pending" as const }));
    updateIncident({ contactTexts, needsComposer: !isSilent });
    const body = formatEmergencyText(context.getRider()?.display_name, incident);
    const sends = sendText(getContacts("pending"), body, isSilent);
    await Promise.all(sends.map((send) => send.then(markSent)));
    retryAtMs = clock.now() + (isSilent ? SILENT_RETRY_MS : COMPOSER_RETRY_MS);
  }

  function getDueAtMs(): number | null {
    const incident = getIncident();
    if (!incident || !needsHelp(incident)) return null;
    if (incident.contactTexts.length > 0) return getContacts("pending").length ? retryAtMs : null;
    const deadlineMs = getTextDeadlineMs(incident);
    return deadlineMs === null ? null : Math.max(deadlineMs, retryAtMs);
  }

  async function attemptTexts(): Promise<void> {
    isSending = true;
    await runSafely("Texting contacts", sendPendingTexts);
    isSending = false;
    update();
  }

  function stop(): void {
    cancelTimer?.();
    cancelTimer = null;
  }

  function update(): void {
    stop();
    const dueAtMs = getDueAtMs();
    if (isSending || dueAtMs === null) return;
    cancelTimer = clock.schedule(() => void attemptTexts(), dueAtMs - clock.now());
  }

  return {
    update,
    stop,
    async sendCancellation() {
      const contacts = getContacts("sent");
      if (contacts.length === 0) return;
      const body = formatCancellationText(context.getRider()?.display_name);
      const reachedContacts = await Promise.all(sendText(contacts, body, await canSendSilently()));
      if (reachedContacts.flat().length < contacts.length) {
        throw new ActionError("The text wasn't sent. Try again, or call your contacts.");
      }
      updateIncident({ isCancellationTextSent: true });
    },
  };
}
