import { z } from "zod";

import type { Clock, LiveSocket, NetworkAdapter } from "@/lib/adapters";
import { runSafely } from "@/lib/run-safely";
import { withTimeout } from "@/lib/timing";

import type {
  Incident,
  IncidentCreateEvent,
  IncidentPositionEvent,
  TripPositionEvent,
} from "./types";

export const ACK_TIMEOUT_MS = 3_000;

const successfulAckSchema = z.object({ status: z.number().min(200).max(299), body: z.unknown() });

interface EventPayloads {
  "trip:position": TripPositionEvent;
  "incident:create": IncidentCreateEvent;
  "incident:position": IncidentPositionEvent;
}

export interface LiveConnection {
  /** Connects with `token`, or disconnects when it is null. */
  setToken(token: string | null): void;
  /**
   * Emits the event and returns its acknowledgement's body. Without a successful acknowledgement
   * it returns the result of `sendByHttp`, so only HTTP errors need to be interpreted.
   */
  send<Event extends keyof EventPayloads, Body>(
    event: Event,
    payload: EventPayloads[Event],
    sendByHttp: () => Promise<Body>,
  ): Promise<Body>;
}

interface LiveConnectionOptions {
  apiUrl: string;
  network: NetworkAdapter;
  clock: Clock;
  onConnect(): void;
  onIncidentUpdate(incident: Incident): void;
}

export function createLiveConnection(options: LiveConnectionOptions): LiveConnection {
  let socket: LiveSocket | null = null;
  let socketToken: string | null = null;

  function replaceSocket(): void {
    socket?.close();
    socket = null;
    if (socketToken === null) return;
    socket = options.network.openSocket(options.apiUrl, socketToken);
    socket.on("connect", options.onConnect);
    socket.on("incident:update", (payload) => options.onIncidentUpdate(payload as Incident));
  }

  async function emitEvent(event: string, payload: unknown): Promise<{ body: unknown }> {
    if (!socket?.isConnected()) throw new Error(`No connected socket for event=${event}`);
    // The socket's own timeout is a JavaScript timer, which a locked phone can suspend.
    const ack = socket.emitWithAck(event, payload, ACK_TIMEOUT_MS);
    return successfulAckSchema.parse(await withTimeout(options.clock, ack, ACK_TIMEOUT_MS));
  }

  return {
    setToken(token) {
      if (token === socketToken) return;
      socketToken = token;
      void runSafely("Replacing the socket", replaceSocket);
    },
    send: <Body>(event: string, payload: unknown, sendByHttp: () => Promise<Body>) =>
      emitEvent(event, payload).then((ack) => ack.body as Body, sendByHttp),
  };
}
