import { z } from "zod";

import type { KeyValueStorage } from "@/lib/adapters";
import { runSafely } from "@/lib/run-safely";

export const STORAGE_FORMAT_VERSION = 1;

/** No method rejects: a storage failure is logged, and the caller continues from memory. */
export interface StoredValue<Value> {
  /** Null when the value is missing, unreadable, invalid or of another format version. */
  read(): Promise<Value | null>;
  write(value: Value): Promise<void>;
  remove(): Promise<void>;
}

const envelopeSchema = z.object({ version: z.literal(STORAGE_FORMAT_VERSION), value: z.unknown() });

export function createStoredValue<Value>(
  storage: KeyValueStorage,
  key: string,
  schema: z.ZodType<Value>,
): StoredValue<Value> {
  async function readValue(): Promise<Value | null> {
    const text = await storage.getItem(key);
    if (text === null) return null;
    try {
      return schema.parse(envelopeSchema.parse(JSON.parse(text)).value);
    } catch {
      // The parser's own message can quote the stored text, which may hold a token.
      throw new Error(`The value is not valid for version=${STORAGE_FORMAT_VERSION}`);
    }
  }

  return {
    read: async () => (await runSafely(`Reading key=${key}`, readValue)) ?? null,
    write: (value) =>
      runSafely(`Writing key=${key}`, () =>
        storage.setItem(key, JSON.stringify({ version: STORAGE_FORMAT_VERSION, value })),
      ),
    remove: () => runSafely(`Removing key=${key}`, () => storage.removeItem(key)),
  };
}
