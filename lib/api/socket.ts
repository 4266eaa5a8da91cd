import { io } from "socket.io-client";

import type { LiveSocket } from "@/lib/adapters";

const REFUSED_RETRY_MS = 15_000;

/** The Socket.IO implementation of `NetworkAdapter.openSocket`. */
export function openSocket(
  url: string,
  token: string,
  refusedRetryMs = REFUSED_RETRY_MS,
): LiveSocket {
  const socket = io(url, { auth: { token }, transports: ["websocket"], forceNew: true });

  // Socket.IO stops reconnecting once the server has refused or closed the connection, which also
  // happens when the server cannot reach its database to check the token.
  const retryTimer = setInterval(() => {
    if (!socket.active) socket.connect();
  }, refusedRetryMs);

  return {
    isConnected: () => socket.connected,
    on(event, listener) {
      socket.on(event, listener);
    },
    emitWithAck: (event, payload, timeoutMs) =>
      socket.timeout(timeoutMs).emitWithAck(event, payload),
    close() {
      clearInterval(retryTimer);
      socket.disconnect();
    },
  };
}
