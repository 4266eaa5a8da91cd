import { z } from "zod";
import { createStore, type StoreApi } from "zustand/vanilla";

import type { KeyValueStorage } from "@/lib/adapters";
import { createStoredValue } from "@/lib/storage/stored-value";

const credentialsSchema = z.object({
  email: z.string(),
  /** Null once the server has rejected it. */
  token: z.string().nullable(),
  expiresAtMs: z.number(),
});

export type Credentials = z.infer<typeof credentialsSchema>;

/** The session token, in memory and in secure storage. */
export interface CredentialsStore {
  store: StoreApi<Credentials | null>;
  restore(): Promise<void>;
  getToken(): string | null;
  save(credentials: Credentials): Promise<void>;
  /** Ignores a token that a renewal or a sign-in has since replaced. */
  rejectToken(token: string): void;
  remove(): Promise<void>;
}

export function createCredentialsStore(secureStorage: KeyValueStorage): CredentialsStore {
  const storedCredentials = createStoredValue(secureStorage, "session", credentialsSchema);
  const store = createStore<Credentials | null>(() => null);

  function save(credentials: Credentials): Promise<void> {
    store.setState(credentials, true);
    return storedCredentials.write(credentials);
  }

  return {
    store,
    save,
    async restore() {
      store.setState(await storedCredentials.read(), true);
    },
    getToken: () => store.getState()?.token ?? null,
    rejectToken(token) {
      const credentials = store.getState();
      if (credentials?.token === token) void save({ ...credentials, token: null });
    },
    remove() {
      store.setState(null, true);
      return storedCredentials.remove();
    },
  };
}
