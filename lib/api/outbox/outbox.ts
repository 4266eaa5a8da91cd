import { createStore, type StoreApi } from "zustand/vanilla";

import type { Clock, StorageAdapter } from "@/lib/adapters";
import type { Fix } from "@/lib/geo/types";
import { createStoredSequence, type SequenceEntry } from "@/lib/storage/stored-sequence";

import type { Incident } from "../types";
import {
  incidentMessageSchema,
  tripMessageSchema,
  type IncidentMessage,
  type StoredPoint,
  type TripMessage,
} from "./messages";
import { createPersistentQueue } from "./persistent-queue";
import { limitPointChunks, MAX_CHUNK_POINT_COUNT } from "./point-chunks";
import { createQueueWorker } from "./queue-worker";

export interface OutboxState {
  hasMessages: boolean;
  /** The latest attempt failed and will be retried. */
  isFailing: boolean;
}

/** Two persistent queues. Incident messages never wait for a trip message, even one in flight. */
export interface Outbox {
  store: StoreApi<OutboxState>;
  restore(): Promise<void>;
  addIncidentMessage(message: IncidentMessage): void;
  getIncidentMessages(incidentId: string): IncidentMessage[];
  addTripMessage(message: TripMessage): void;
  /** Stores the fix, without its speed, for the next upload. */
  addPoint(tripId: string, fix: Fix): void;
  /** Resolves when both queues are empty or an attempt has failed. */
  flush(): Promise<void>;
  clear(): void;
}

export interface OutboxOptions {
  clock: Clock;
  storage: StorageAdapter;
  canSend(): boolean;
  sendIncidentMessage(message: IncidentMessage): Promise<Incident>;
  sendTripMessage(message: TripMessage): Promise<unknown>;
  /** `incident` is undefined when the server refused the message. */
  onIncidentMessageSettled(incident: Incident | undefined): void;
  onTripMessageSettled(message: TripMessage): void;
}

function toStoredPoint({ timeMs, lat, lon, accuracyM }: Fix): StoredPoint {
  return [
    Math.round(timeMs),
    Number(lat.toFixed(6)),
    Number(lon.toFixed(6)),
    Number(accuracyM.toFixed(1)),
  ];
}

/** A newer report or a cancel makes a queued report of a rider at rest, or an escalation, obsolete. */
function isSuperseded(queued: IncidentMessage, added: IncidentMessage): boolean {
  if (queued.incidentId !== added.incidentId) return false;
  if (added.kind === "incident_cancel") return queued.kind === "incident_escalate";
  return added.kind === "incident_position" && queued.kind === added.kind && !queued.isRiding;
}

/**
 * A change to the link goes ahead of a backlog of points, but never ahead of a trip's end: the link
 * of an arrival message must not show a trail that the rider did not share.
 */
function selectTripEntry(
  entries: readonly SequenceEntry<TripMessage>[],
): SequenceEntry<TripMessage> | undefined {
  const entry = entries.find(({ value }) => ["trip_update", "trip_end"].includes(value.kind));
  return entry?.value.kind === "trip_update" ? entry : entries[0];
}

export function createOutbox(options: OutboxOptions): Outbox {
  const { clock, storage } = options;
  const store = createStore<OutboxState>(() => ({ hasMessages: false, isFailing: false }));
  const incidentQueue = createPersistentQueue(
    createStoredSequence(storage, "outbox/incident", incidentMessageSchema),
    updateMessageState,
  );
  const tripQueue = createPersistentQueue(
    createStoredSequence(storage, "outbox/trip", tripMessageSchema),
    updateMessageState,
  );

  const incidentWorker = createQueueWorker({
    clock,
    queue: incidentQueue,
    selectEntry: () => (options.canSend() ? incidentQueue.getEntries()[0] : undefined),
    sendMessage: options.sendIncidentMessage,
    onSettled(_message, incident) {
      store.setState({ isFailing: false });
      options.onIncidentMessageSettled(incident);
      void tripWorker.flush();
    },
    onFailure: () => store.setState({ isFailing: true }),
  });

  // Trip messages wait for incident messages: they share a link, and the server refuses to end a
  // trip until it has the cancel of its incident.
  const tripWorker = createQueueWorker({
    clock,
    queue: tripQueue,
    selectEntry: () =>
      options.canSend() && incidentQueue.getEntries().length === 0
        ? selectTripEntry(tripQueue.getEntries())
        : undefined,
    sendMessage: options.sendTripMessage,
    onSettled(message) {
      store.setState({ isFailing: false });
      options.onTripMessageSettled(message);
    },
    onFailure: () => store.setState({ isFailing: true }),
  });

  function updateMessageState(): void {
    const messageCount = incidentQueue.getEntries().length + tripQueue.getEntries().length;
    store.setState({ hasMessages: messageCount > 0 });
  }

  function addPoint(tripId: string, fix: Fix): void {
    const point = toStoredPoint(fix);
    const lastEntry = tripQueue.getEntries().at(-1);
    if (
      lastEntry?.value.kind === "trip_points" &&
      lastEntry.value.tripId === tripId &&
      lastEntry.value.points.length < MAX_CHUNK_POINT_COUNT &&
      !tripWorker.isSending(lastEntry)
    ) {
      const points = [...lastEntry.value.points, point];
      tripQueue.replace(lastEntry, { ...lastEntry.value, points });
    } else {
      tripQueue.append({ kind: "trip_points", tripId, points: [point] });
      limitPointChunks(tripQueue, tripWorker.isSending);
    }
    tripWorker.scheduleFlush();
  }

  return {
    store,
    addPoint,
    async restore() {
      await Promise.all([incidentQueue.restore(), tripQueue.restore()]);
    },
    addIncidentMessage(message) {
      incidentQueue.append(message);
      incidentQueue.removeWhere(({ value }) => value !== message && isSuperseded(value, message));
      void incidentWorker.flush();
    },
    getIncidentMessages: (incidentId) =>
      incidentQueue
        .getEntries()
        .map(({ value }) => value)
        .filter((message) => message.incidentId === incidentId),
    addTripMessage(message) {
      tripQueue.append(message);
      void tripWorker.flush();
    },
    async flush() {
      await incidentWorker.flush();
      await tripWorker.flush();
    },
    clear() {
      incidentQueue.removeWhere(() => true);
      tripQueue.removeWhere(() => true);
      store.setState({ isFailing: false });
    },
  };
}
