/** Watches the queue: by a poll every second, and at once on each live event. */
import { io } from "socket.io-client";

import { createAlarm } from "./alarm";
import { getElement } from "./dom";
import { fetchJson } from "./http";
import { refreshPage } from "./page";

type QueueItem = { operator_name: string | null; needs_acknowledgement: boolean };

const INCIDENT_EVENTS = ["incident:create", "incident:update", "incident:position"];
const CONNECTION_BADGES = {
  live: { label: "Live", tone: "green" },
  polling: { label: "Polling", tone: "blue" },
  offline: { label: "Offline", tone: "alarm" },
};

export function startMonitor(timerUrl: string): void {
  const defaultTitle = document.title;
  const alarm = createAlarm();
  const socket = io({ transports: ["websocket"] });
  let items: QueueItem[] = [];
  let isPolling = false;
  let hasPendingEvent = false;

  async function pollQueue(): Promise<void> {
    items = (await fetchJson<{ items: QueueItem[] }>("/console/api/queue")).items;
    alarm.setRinging(countUntaken(items) > 0);
  }

  async function pollServer(): Promise<void> {
    if (isPolling) return;
    isPolling = true;
    hasPendingEvent = false;
    // Two requests, so that a page that fails to render cannot silence the alarm.
    const results = await Promise.allSettled([pollQueue(), refreshPage()]);
    isPolling = false;

    const isOnline = results.every((result) => result.status === "fulfilled");
    renderConnection(isOnline ? (socket.connected ? "live" : "polling") : "offline");
    const alert = getAlertText(items, isOnline);
    document.title = alert ? `${alert} · ${defaultTitle}` : defaultTitle;
    announceAlert(alert);
    // Socket.IO does not retry by itself after a refusal, such as during a database outage.
    if (isOnline && !socket.active) socket.connect();
    if (hasPendingEvent) await pollServer();
  }

  function handleEvent(): void {
    hasPendingEvent = true;
    void pollServer();
  }

  for (const event of ["connect", ...INCIDENT_EVENTS]) socket.on(event, handleEvent);
  new Worker(timerUrl).onmessage = pollServer;
  void pollServer();
}

function countUntaken(items: QueueItem[]): number {
  return items.filter((item) => item.operator_name === null).length;
}

function getAlertText(items: QueueItem[], isOnline: boolean): string {
  const untakenCount = countUntaken(items);
  const updateCount = items.filter((item) => item.needs_acknowledgement).length;
  if (untakenCount > 0) return `(${untakenCount}) New incident`;
  if (!isOnline) return "Connection lost";
  return updateCount > 0 ? `(${updateCount}) To acknowledge` : "";
}

/** Screen readers do not announce a change of the title. */
function announceAlert(alert: string): void {
  const element = getElement("announcement");
  if (element.textContent !== alert) element.textContent = alert;
}

function renderConnection(state: keyof typeof CONNECTION_BADGES): void {
  const { label, tone } = CONNECTION_BADGES[state];
  const badge = getElement("connection-badge");
  badge.textContent = label;
  badge.className = `badge badge-dot tone-${tone}`;
  getElement("connection-banner").hidden = state !== "offline";
}
