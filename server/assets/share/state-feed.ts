import { io } from "socket.io-client";

import { isLive, type PageState } from "./page-state";

// Longer than the phone's 5 s upload interval, so it fires only when events do not arrive.
const POLL_INTERVAL_MS = 7_000;
// A link can be opened before a rider who set off without data has reached the server.
const UNAVAILABLE_POLL_INTERVAL_MS = 20_000;
const REQUEST_TIMEOUT_MS = 8_000;

type FeedListener = { onState: (state: PageState) => void; onFailure: () => void };

/** Refetches the state on each event of the share room, on reconnecting, and on a timer. */
export function startStateFeed(token: string, initial: PageState, listener: FeedListener): void {
  const socket = io({
    auth: { share_token: token },
    transports: ["websocket"],
    autoConnect: false,
  });
  let state = initial;
  let pollTimer: number | undefined;
  let isFetching = false;
  let isOutdated = false;

  function waitForChange(): void {
    if (!isLive(state)) {
      socket.disconnect();
    } else if (!socket.active) {
      socket.connect();
    }
    if (state.status !== "arrived" && state.status !== "ended") {
      const delayMs = isLive(state) ? POLL_INTERVAL_MS : UNAVAILABLE_POLL_INTERVAL_MS;
      pollTimer = window.setTimeout(refreshState, delayMs);
    }
  }

  /** One request runs at a time, so an older response never replaces a newer one. */
  async function refreshState(): Promise<void> {
    isOutdated = true;
    if (isFetching) return;
    isFetching = true;
    window.clearTimeout(pollTimer);
    while (isOutdated) {
      isOutdated = false;
      try {
        state = await fetchState(token);
        listener.onState(state);
      } catch {
        listener.onFailure();
      }
    }
    isFetching = false;
    waitForChange();
  }

  socket.on("connect", refreshState);
  socket.onAny(refreshState);
  window.addEventListener("online", refreshState);
  window.addEventListener("offline", listener.onFailure);
  // A phone suspends the timers and the socket of a background tab.
  document.addEventListener("visibilitychange", () => {
    if (!document.hidden) void refreshState();
  });
  waitForChange();
}

async function fetchState(token: string): Promise<PageState> {
  const controller = new AbortController();
  const timeout = window.setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  try {
    const response = await fetch(`/share/${token}/state`, { signal: controller.signal });
    if (!response.ok) throw new Error(`The state request returned ${response.status}`);
    return (await response.json()) as PageState;
  } finally {
    window.clearTimeout(timeout);
  }
}
