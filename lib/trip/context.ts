import type { Adapters } from "@/lib/adapters";
import type { ApiClient } from "@/lib/api/client";
import type { Outbox } from "@/lib/api/outbox/outbox";
import type { Contact, Rider } from "@/lib/api/types";
import type { DeadlineClock } from "@/lib/timing";

import type { TripStore } from "./trip-store";

/** What the parts of the trip controller share. */
export interface TripContext {
  adapters: Adapters;
  apiUrl: string;
  api: ApiClient;
  /** Use this instead of `adapters.clock`: its deadlines hold while timers are suspended. */
  clock: DeadlineClock;
  store: TripStore;
  outbox: Outbox;
  /** From the persisted query cache, so also available offline. */
  getRider(): Rider | undefined;
  getContacts(): Contact[];
  hasSession(): boolean;
}
