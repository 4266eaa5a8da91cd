import type { StorageAdapter } from "@/lib/adapters";

export function createMemoryStorage(items = new Map<string, string>()): StorageAdapter {
  return {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
    getAllKeys: async () => [...items.keys()],
    clear: async () => items.clear(),
  };
}
