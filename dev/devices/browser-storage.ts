import type { StorageAdapter } from "@/lib/adapters";

/** The keys of `localStorage` that start with `prefix`, so that a reload acts as an app restart. */
export function createBrowserStorage(prefix: string): StorageAdapter {
  const getKeys = (): string[] => Object.keys(localStorage).filter((key) => key.startsWith(prefix));
  return {
    getItem: async (key) => localStorage.getItem(prefix + key),
    setItem: async (key, value) => localStorage.setItem(prefix + key, value),
    removeItem: async (key) => localStorage.removeItem(prefix + key),
    getAllKeys: async () => getKeys().map((key) => key.slice(prefix.length)),
    clear: async () => getKeys().forEach((key) => localStorage.removeItem(key)),
  };
}
