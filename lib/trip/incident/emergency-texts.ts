import type { SmsResult, Unsubscribe } from "@/lib/adapters";
import { ActionError } from "@/lib/api/errors";
import type { Contact } from "@/lib/api/types";
import { runSafely } from "@/lib/run-safely";
import { withTimeout } from "@/lib/timing";

import type { TripContext } from "../context";
import { formatCancellationText, formatEmergencyText } from "../text-messages";
import type { ContactText, PhoneIncident } from "../types";
import { getTextDeadlineMs, getTextedContacts, needsHelp } from "./incident-state";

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

function toContactTexts(contacts: Contact[], result: SmsResult | undefined): ContactText[] {
  if (!result || result === "failed") return [];
  return contacts.map((contact) => ({ contact, status: result }));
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

  function getPendingContacts(): Contact[] {
    const texts = getIncident()?.contactTexts ?? [];
    return texts.filter(({ status }) => status === "pending").map(({ contact }) => contact);
  }

  async function canSendSilently(): Promise<boolean> {
    return (await runSafely("Checking silent texts", () => sms.canSendSilently())) ?? false;
  }

  async function sendSilently(contact: Contact, body: string): Promise<ContactText[]> {
    const result = await runSafely("Sending a text", () =>
      withTimeout(clock, sms.sendSilently(contact.phone_e164, body), SILENT_SEND_TIMEOUT_MS),
    );
    return toContactTexts([contact], result);
  }

  async function composeText(contacts: Contact[], body: string): Promise<ContactText[]> {
    const phoneNumbers = contacts.map(({ phone_e164 }) => phone_e164);
    const result = await runSafely("Composing a text", () => sms.compose(phoneNumbers, body));
    return toContactTexts(contacts, result);
  }

  /** Starts the sends. Each promise resolves with its texts that did not fail. */
  function sendText(
    contacts: Contact[],
    body: string,
    isSilent: boolean,
  ): Promise<ContactText[]>[] {
    if (isSilent) return contacts.map((contact) => sendSilently(contact, body));
    return contacts.length > 0 ? [composeText(contacts, body)] : [];
  }

  function saveTexts(texts: ContactText[]): void {
    const otherTexts = (getIncident()?.contactTexts ?? []).filter(({ contact }) =>
      texts.every((text) => text.contact.id !== contact.id),
    );
    updateIncident({ contactTexts: [...texts, ...otherTexts] });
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
    const sends = sendText(getPendingContacts(), body, isSilent);
    await Promise.all(sends.map((send) => send.then(saveTexts)));
    retryAtMs = clock.now() + (isSilent ? SILENT_RETRY_MS : COMPOSER_RETRY_MS);
  }

  function getDueAtMs(): number | null {
    const incident = getIncident();
    if (!incident || !needsHelp(incident)) return null;
    if (incident.contactTexts.length > 0) return getPendingContacts().length ? retryAtMs : null;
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
      const incident = getIncident();
      const contacts = incident ? getTextedContacts(incident) : [];
      if (contacts.length === 0) return;
      const body = formatCancellationText(context.getRider()?.display_name);
      const texts = (await Promise.all(sendText(contacts, body, await canSendSilently()))).flat();
      if (texts.length < contacts.length) {
        throw new ActionError("The text wasn't sent. Try again, or call your contacts.");
      }
      updateIncident({ isCancellationTextSent: texts.every(({ status }) => status === "sent") });
    },
  };
}
