/** Bounds the storage that unsent track points take, so that an incident can always be stored. */
import type { SequenceEntry } from "@/lib/storage/stored-sequence";

import type { TripMessage } from "./messages";
import type { PersistentQueue } from "./persistent-queue";

/** About 9 kB of storage. The server accepts 500 points in a request. */
export const MAX_CHUNK_POINT_COUNT = 200;
/** 14 h of points at 1 Hz, in about 2 MB of Android's 6 MB. */
export const MAX_CHUNK_COUNT = 250;

type Chunk = SequenceEntry<Extract<TripMessage, { kind: "trip_points" }>>;
type ChunkPair = [earlier: Chunk, later: Chunk];

function isChunk(entry: SequenceEntry<TripMessage>): entry is Chunk {
  return entry.value.kind === "trip_points";
}

/** In whole seconds, so that the jitter of the fixes does not rank the pairs. */
function getMeanIntervalS({ value: { points } }: Chunk): number {
  const durationS = (points.at(-1)![0] - points[0]![0]) / 1000;
  return Math.round(durationS / points.length);
}

function getLongerIntervalS(pair: ChunkPair): number {
  return Math.max(...pair.map(getMeanIntervalS));
}

/** The oldest of the densest adjacent pairs, so that thinning spreads over the whole backlog. */
function findDensestPair(chunks: Chunk[]): ChunkPair | undefined {
  return chunks
    .slice(1)
    .map((later, index): ChunkPair => [chunks[index]!, later])
    .filter(([earlier, later]) => earlier.value.tripId === later.value.tripId)
    .sort((left, right) => getLongerIntervalS(left) - getLongerIntervalS(right))[0];
}

/** Beyond MAX_CHUNK_COUNT, merges two chunks of `queue` into one that has every second point. */
export function limitPointChunks(
  queue: PersistentQueue<TripMessage>,
  isSending: (entry: SequenceEntry<TripMessage>) => boolean,
): void {
  const chunks = queue.getEntries().filter(isChunk);
  if (chunks.length <= MAX_CHUNK_COUNT) return;
  const pair = findDensestPair(chunks.filter((chunk) => !isSending(chunk)));
  if (!pair) return;

  const [earlier, later] = pair;
  const allPoints = [...earlier.value.points, ...later.value.points];
  const points = allPoints.filter((_, index) => index % 2 === 0);
  queue.replace(earlier, { ...earlier.value, points });
  queue.removeWhere((entry) => entry === later);
}
