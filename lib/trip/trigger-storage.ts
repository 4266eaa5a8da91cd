import { z } from "zod";

import type { KeyValueStorage } from "@/lib/adapters";
import { measuredPositionSchema } from "@/lib/api/outbox/messages";
import type { PendingTrigger } from "@/lib/detection/types";
import { createStoredValue } from "@/lib/storage/stored-value";

const pendingTriggerSchema: z.ZodType<PendingTrigger> = z.object({
  triggeredAtMs: z.number(),
  peakG: z.number(),
  upright: z.object({ x: z.number(), y: z.number(), z: z.number() }).nullable(),
  position: measuredPositionSchema,
});

/** Mirrors the detector's pending triggers, so that a kill before the detection loses no crash. */
export interface TriggerStorage {
  restore(): Promise<void>;
  getTriggers(): PendingTrigger[];
  /** Writes only when `triggers` differ from the stored ones. */
  save(triggers: PendingTrigger[]): void;
}

export function createTriggerStorage(storage: KeyValueStorage): TriggerStorage {
  const storedValue = createStoredValue(storage, "triggers", z.array(pendingTriggerSchema));
  let savedTriggers: PendingTrigger[] = [];

  return {
    async restore() {
      savedTriggers = (await storedValue.read()) ?? [];
    },
    getTriggers: () => savedTriggers,
    save(triggers) {
      if (JSON.stringify(triggers) === JSON.stringify(savedTriggers)) return;
      savedTriggers = triggers;
      void (triggers.length > 0 ? storedValue.write(triggers) : storedValue.remove());
    },
  };
}
