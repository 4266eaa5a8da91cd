import { z } from "zod";

import type { StorageAdapter } from "@/lib/adapters";
import { getDistanceM } from "@/lib/geo/distance";
import { decodePolyline, encodePolyline } from "@/lib/geo/polyline";
import type { Fix, LatLon } from "@/lib/geo/types";
import { createStoredSequence } from "@/lib/storage/stored-sequence";

const MAX_ACCURACY_M = 50;
/** A shorter step is mostly position noise, which would add distance at every red light. */
const MIN_STEP_M = 25;
const CHUNK_POINT_COUNT = 200;

/** The current trip's trail and distance. It stores positions only, without times. */
export interface TrailRecorder {
  restore(): Promise<void>;
  addFix(fix: Fix): void;
  getTrail(): LatLon[];
  getDistanceM(): number;
  clear(): void;
}

export function createTrailRecorder(storage: StorageAdapter): TrailRecorder {
  const storedChunks = createStoredSequence(storage, "trail", z.string());
  let chunks: LatLon[][] = [];
  let lastPoint: LatLon | null = null;
  let distanceM = 0;

  function countStep(point: LatLon): void {
    if (lastPoint) distanceM += getDistanceM(lastPoint, point);
    lastPoint = point;
  }

  function storePoint(point: LatLon): void {
    let chunk = chunks.at(-1);
    if (!chunk || chunk.length >= CHUNK_POINT_COUNT) {
      chunk = [];
      chunks.push(chunk);
    }
    chunk.push(point);
    void storedChunks.write(chunks.length - 1, encodePolyline(chunk));
  }

  return {
    async restore() {
      const entries = await storedChunks.readAll();
      // A chunk that was lost keeps its index, so that no later write replaces another chunk.
      chunks = Array.from({ length: (entries.at(-1)?.index ?? -1) + 1 }, () => []);
      for (const { index, value } of entries) chunks[index] = decodePolyline(value);
      chunks.flat().forEach(countStep);
    },
    addFix({ lat, lon, accuracyM }) {
      if (accuracyM > MAX_ACCURACY_M) return;
      const point = { lat, lon };
      const minStepM = Math.max(MIN_STEP_M, 2 * accuracyM);
      if (lastPoint && getDistanceM(lastPoint, point) < minStepM) return;
      countStep(point);
      storePoint(point);
    },
    getTrail: () => chunks.flat(),
    getDistanceM: () => distanceM,
    clear() {
      for (const index of chunks.keys()) void storedChunks.remove(index);
      chunks = [];
      lastPoint = null;
      distanceM = 0;
    },
  };
}
