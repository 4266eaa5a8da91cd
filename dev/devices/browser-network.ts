import { createStore, type StoreApi } from "zustand/vanilla";

import type { LiveSocket, NetworkAdapter } from "@/lib/adapters";
import { openSocket } from "@/lib/api/socket";

export interface BrowserNetwork {
  adapter: NetworkAdapter;
  link: StoreApi<{ isOnline: boolean }>;
  /** Settles when the requests that are in flight now have settled. */
  waitForRequests(): Promise<unknown>;
}

/** The browser's real network, behind a data link that can be cut. */
export function createBrowserNetwork(isOnline: boolean): BrowserNetwork {
  const link = createStore(() => ({ isOnline }));
  const pendingRequests = new Set<Promise<unknown>>();

  async function sendOverLink<Result>(send: () => Promise<Result>): Promise<Result> {
    if (!link.getState().isOnline) throw new TypeError("Network request failed");
    const request = send();
    pendingRequests.add(request);
    return request.finally(() => pendingRequests.delete(request));
  }

  function openSocketOverLink(url: string, token: string): LiveSocket {
    const socket = openSocket(url, token);
    return {
      isConnected: () => link.getState().isOnline && socket.isConnected(),
      on: (event, listener) =>
        socket.on(event, (payload) => {
          if (link.getState().isOnline) listener(payload);
        }),
      emitWithAck: (...args) => sendOverLink(() => socket.emitWithAck(...args)),
      close: socket.close,
    };
  }

  return {
    link,
    waitForRequests: () => Promise.allSettled(pendingRequests),
    adapter: {
      subscribe(listener) {
        listener(link.getState().isOnline);
        return link.subscribe((state) => listener(state.isOnline));
      },
      fetch: (request) => sendOverLink(() => fetch(request)),
      openSocket: openSocketOverLink,
    },
  };
}
