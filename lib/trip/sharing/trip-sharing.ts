import { ActionError } from "@/lib/api/errors";
import type { Contact } from "@/lib/api/types";
import { runSafely } from "@/lib/run-safely";

import type { TripContext } from "../context";
import { formatEndText, formatStartText } from "../text-messages";
import type { ActiveTrip, ShareMessageState, TripController } from "../types";
import { createShareToken } from "./share-token";

type SharingState = Pick<ActiveTrip, "shareUrl" | "shareMessages">;
type SharedTrip = SharingState & Pick<ActiveTrip, "id" | "plan">;

export interface TripSharing extends Pick<
  TripController,
  "shareTrip" | "stopSharing" | "sendArrivalMessage" | "retryShareMessage"
> {
  /** Offers "Retry" for messages whose composer was open when the app was killed. */
  failInterruptedMessages(): void;
}

export function createTripSharing(context: TripContext): TripSharing {
  const { adapters, outbox, store } = context;

  /** The active trip, or the ended one whose summary is shown. */
  function findTrip(): SharedTrip | null {
    const { trip, summary } = store.getState();
    return trip ?? (summary && { ...summary, id: summary.tripId });
  }

  function updateSharing(tripId: string, changes: Partial<SharingState>): void {
    const { trip, summary } = store.getState();
    if (trip?.id === tripId) store.setState({ trip: { ...trip, ...changes } });
    if (summary?.tripId === tripId) store.setState({ summary: { ...summary, ...changes } });
  }

  function saveMessages(
    tripId: string,
    messages: ShareMessageState[],
    status: ShareMessageState["status"],
  ): void {
    const messagesById = new Map(findTrip()?.shareMessages.map((message) => [message.id, message]));
    for (const message of messages) {
      messagesById.set(message.id, { ...message, status });
      const body = { contact_id: message.contact.id, kind: message.kind, status };
      outbox.addTripMessage({ kind: "share_message", tripId, messageId: message.id, body });
    }
    updateSharing(tripId, { shareMessages: [...messagesById.values()] });
  }

  /** The server has the token by the time the rider presses Send, if there is a data link. */
  function ensureShareUrl(trip: SharedTrip): string {
    if (trip.shareUrl) return trip.shareUrl;
    const token = createShareToken(adapters.random);
    const shareUrl = `${context.apiUrl}/share/${token}`;
    outbox.addTripMessage({ kind: "trip_update", tripId: trip.id, body: { share_token: token } });
    updateSharing(trip.id, { shareUrl });
    return shareUrl;
  }

  async function sendMessages(kind: ShareMessageState["kind"], contacts: Contact[]): Promise<void> {
    const trip = findTrip();
    if (!trip) throw new ActionError("There is no ride to share.");
    if (context.getRider()?.share_default === false) {
      throw new ActionError("Trip sharing is off. Turn it on in Profile.");
    }
    if (contacts.length === 0) throw new ActionError("Choose at least one contact.");

    const shareUrl = ensureShareUrl(trip);
    const messages = contacts.map((contact): ShareMessageState => {
      const earlierMessage = trip.shareMessages.find(
        (message) => message.kind === kind && message.contact.id === contact.id,
      );
      const id = earlierMessage?.id ?? adapters.random.createUuid();
      return { id, kind, contact, status: "queued" };
    });
    saveMessages(trip.id, messages, "queued");

    const phoneNumbers = contacts.map(({ phone_e164 }) => phone_e164);
    const hasArrived = store.getState().summary?.hasArrived ?? false;
    const body =
      kind === "end"
        ? formatEndText(trip.plan, hasArrived, shareUrl)
        : formatStartText(trip.plan, shareUrl);
    const result = await runSafely("Composing a text", () =>
      adapters.sms.compose(phoneNumbers, body),
    );
    // The rider operated this composer, and so knows whether an unconfirmed message was sent.
    const isSent = result === "sent" || result === "unconfirmed";
    saveMessages(trip.id, messages, isSent ? "sent" : "failed");
  }

  return {
    shareTrip: (contacts) => sendMessages("start", contacts),
    sendArrivalMessage: (contacts) => sendMessages("end", contacts),
    async retryShareMessage(messageId) {
      const message = findTrip()?.shareMessages.find(({ id }) => id === messageId);
      if (message?.status === "failed") await sendMessages(message.kind, [message.contact]);
    },
    async stopSharing() {
      const trip = findTrip();
      if (!trip?.shareUrl) return;
      outbox.addTripMessage({ kind: "trip_update", tripId: trip.id, body: { share_token: null } });
      updateSharing(trip.id, { shareUrl: null, shareMessages: [] });
    },
    failInterruptedMessages() {
      const trip = findTrip();
      const messages = trip?.shareMessages.filter(({ status }) => status === "queued") ?? [];
      if (trip && messages.length > 0) saveMessages(trip.id, messages, "failed");
    },
  };
}
