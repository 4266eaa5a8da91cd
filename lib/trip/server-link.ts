import type { Adapters, Clock } from "@/lib/adapters";
import type { ApiClient } from "@/lib/api/client";
import { createLiveConnection, type LiveConnection } from "@/lib/api/live-connection";
import { createOutbox, type Outbox } from "@/lib/api/outbox/outbox";
import { sendIncidentMessage, sendTripMessage } from "@/lib/api/outbox/send-message";
import type { Incident } from "@/lib/api/types";

interface ServerLinkOptions {
  adapters: Adapters;
  apiUrl: string;
  api: ApiClient;
  incidentApi: ApiClient;
  clock: Clock;
  hasSession(): boolean;
  /** `incident` is undefined when the server refused an incident message. */
  onIncident(incident: Incident | undefined): void;
  onConnect(): void;
  onTripEndSent(): void;
}

/** Joins the outbox to its two transports, the socket and HTTP. */
export function createServerLink(options: ServerLinkOptions): {
  connection: LiveConnection;
  outbox: Outbox;
} {
  const { adapters, clock } = options;

  const connection = createLiveConnection({
    apiUrl: options.apiUrl,
    network: adapters.network,
    clock,
    onConnect: options.onConnect,
    onIncidentUpdate: options.onIncident,
  });

  const outbox: Outbox = createOutbox({
    clock,
    storage: adapters.storage,
    canSend: options.hasSession,
    sendIncidentMessage: (message) =>
      sendIncidentMessage({ api: options.incidentApi, connection }, message, {
        getNowMs: clock.now,
        isCancelled: () =>
          outbox
            .getIncidentMessages(message.incidentId)
            .some(({ kind }) => kind === "incident_cancel"),
      }),
    sendTripMessage: (message) => sendTripMessage({ api: options.api, connection }, message),
    onIncidentMessageSettled: options.onIncident,
    onTripMessageSettled(message) {
      if (message.kind === "trip_end") options.onTripEndSent();
    },
  });

  return { connection, outbox };
}
