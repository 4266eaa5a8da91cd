import type { z } from "zod";

import type { StorageAdapter } from "@/lib/adapters";
import { runSafely } from "@/lib/run-safely";

import { createStoredValue, type StoredValue } from "./stored-value";

export interface SequenceEntry<Value> {
  index: number;
  value: Value;
}

/** Ordered values with one storage row each, so that no row and no write grows with the total. */
export interface StoredSequence<Value> {
  /** Returns the valid entries by ascending index. */
  readAll(): Promise<SequenceEntry<Value>[]>;
  write(index: number, value: Value): Promise<void>;
  remove(index: number): Promise<void>;
}

export function createStoredSequence<Value>(
  storage: StorageAdapter,
  name: string,
  schema: z.ZodType<Value>,
): StoredSequence<Value> {
  const keyPrefix = `${name}/`;

  function getRow(index: number): StoredValue<Value> {
    return createStoredValue(storage, `${keyPrefix}${index}`, schema);
  }

  async function readIndexes(): Promise<number[]> {
    const keys = (await runSafely("Listing storage keys", () => storage.getAllKeys())) ?? [];
    return keys
      .filter((key) => key.startsWith(keyPrefix))
      .map((key) => Number(key.slice(keyPrefix.length)))
      .sort((left, right) => left - right);
  }

  return {
    async readAll() {
      const indexes = await readIndexes();
      const rows = await Promise.all(
        indexes.map(async (index) => ({ index, value: await getRow(index).read() })),
      );
      return rows.flatMap(({ index, value }) => (value === null ? [] : [{ index, value }]));
    },
    write: (index, value) => getRow(index).write(value),
    remove: (index) => getRow(index).remove(),
  };
}
