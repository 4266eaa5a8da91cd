import type { SequenceEntry, StoredSequence } from "@/lib/storage/stored-sequence";

/** An ordered list in memory, mirrored to storage. No operation waits for a write. */
export interface PersistentQueue<Value> {
  restore(): Promise<void>;
  getEntries(): readonly SequenceEntry<Value>[];
  append(value: Value): void;
  replace(entry: SequenceEntry<Value>, value: Value): void;
  removeWhere(predicate: (entry: SequenceEntry<Value>) => boolean): void;
}

export function createPersistentQueue<Value>(
  sequence: StoredSequence<Value>,
  onChange: () => void,
): PersistentQueue<Value> {
  let entries: SequenceEntry<Value>[] = [];
  let nextIndex = 0;

  return {
    async restore() {
      entries = await sequence.readAll();
      nextIndex = (entries.at(-1)?.index ?? -1) + 1;
      onChange();
    },
    getEntries: () => entries,
    append(value) {
      const index = nextIndex++;
      entries.push({ index, value });
      void sequence.write(index, value);
      onChange();
    },
    replace(entry, value) {
      entry.value = value;
      void sequence.write(entry.index, value);
    },
    removeWhere(predicate) {
      const removedEntries = new Set(entries.filter(predicate));
      entries = entries.filter((entry) => !removedEntries.has(entry));
      for (const { index } of removedEntries) void sequence.remove(index);
      onChange();
    },
  };
}
