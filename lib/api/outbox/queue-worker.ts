import type { Clock, Unsubscribe } from "@/lib/adapters";
import { logFailure } from "@/lib/run-safely";
import type { SequenceEntry } from "@/lib/storage/stored-sequence";

import { ApiError, UNEXPECTED_RESPONSE_CODE } from "../errors";
import type { PersistentQueue } from "./persistent-queue";

export const RETRY_INTERVAL_MS = 5_000;

const RETRYABLE_CLIENT_STATUSES = [401, 408, 429];

/** Only the API's own 4xx is final: a proxy's or a captive portal's says nothing of the message. */
function isPermanentRefusal(error: unknown): boolean {
  return (
    error instanceof ApiError &&
    error.status < 500 &&
    error.code !== UNEXPECTED_RESPONSE_CODE &&
    !RETRYABLE_CLIENT_STATUSES.includes(error.status)
  );
}

export interface QueueWorker {
  /** Sends entries one at a time until none is selected or one fails. Never rejects. */
  flush(): Promise<void>;
  /** Flushes within RETRY_INTERVAL_MS. */
  scheduleFlush(): void;
  isSending(entry: SequenceEntry<unknown>): boolean;
}

interface QueueWorkerOptions<Message, Result> {
  clock: Clock;
  queue: PersistentQueue<Message>;
  selectEntry(): SequenceEntry<Message> | undefined;
  sendMessage(message: Message): Promise<Result>;
  /** The message has left the queue. `result` is undefined when the server refused it. */
  onSettled(message: Message, result: Result | undefined): void;
  onFailure(): void;
}

export function createQueueWorker<Message extends { kind: string }, Result>(
  options: QueueWorkerOptions<Message, Result>,
): QueueWorker {
  const { clock, queue } = options;
  let activeFlush: Promise<void> | null = null;
  let activeEntry: SequenceEntry<Message> | undefined;
  let isFlushRequested = false;
  let cancelTimer: Unsubscribe | null = null;

  function scheduleFlushIn(delayMs: number): void {
    cancelTimer ??= clock.schedule(() => void flush(), delayMs);
  }

  /** Returns false when the entry must be retried. */
  async function sendEntry(entry: SequenceEntry<Message>): Promise<boolean> {
    const message = entry.value;
    let result: Result | undefined;
    try {
      result = await options.sendMessage(message);
    } catch (error) {
      if (!isPermanentRefusal(error)) return false;
      logFailure(`Sending kind=${message.kind}`, error);
    }
    queue.removeWhere((candidate) => candidate === entry);
    options.onSettled(message, result);
    return true;
  }

  async function sendEntries(firstEntry: SequenceEntry<Message>): Promise<void> {
    activeEntry = firstEntry;
    try {
      while (activeEntry) {
        const startedAtMs = clock.now();
        isFlushRequested = false;
        const isSettled = await sendEntry(activeEntry);
        if (!isSettled) options.onFailure();
        // A flush during a failed attempt may mean that the link has just returned.
        if (!isSettled && !isFlushRequested) {
          const attemptDurationMs = Math.max(0, clock.now() - startedAtMs);
          scheduleFlushIn(RETRY_INTERVAL_MS - attemptDurationMs);
          return;
        }
        activeEntry = options.selectEntry();
      }
    } finally {
      activeEntry = undefined;
      activeFlush = null;
    }
  }

  async function flush(): Promise<void> {
    cancelTimer?.();
    cancelTimer = null;
    isFlushRequested = true;
    const entry = options.selectEntry();
    if (entry) activeFlush ??= sendEntries(entry);
    await activeFlush;
  }

  return {
    flush,
    scheduleFlush: () => scheduleFlushIn(RETRY_INTERVAL_MS),
    isSending: (entry) => entry === activeEntry,
  };
}
