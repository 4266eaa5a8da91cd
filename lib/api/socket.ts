import { io } from "socket.io-client";

import type { LiveSocket } from "@/lib/adapters";

/** The Socket.IO implementation of `NetworkAdapter.openSocket`. */
export function openSocket(url: string, token: string): LiveSocket {
  const socket = io(url, { auth: { token }, transports: ["websocket"], forceNew: true });
  return {
    isConnected: () => socket.connected,
    on(event, listener) {
      socket.on(event, listener);
    },
    emitWithAck: (event, payload, timeoutMs) =>
      socket.timeout(timeoutMs).emitWithAck(event, payload),
    close() {
      socket.disconnect();
    },
  };
}
