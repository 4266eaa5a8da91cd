import { hashKey, type DehydratedState, type QueryClient } from "@tanstack/react-query";
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
  type PersistedClient,
  type Persister,
} from "@tanstack/react-query-persist-client";
import { z } from "zod";

import type { KeyValueStorage, Unsubscribe } from "@/lib/adapters";
import { runSafely } from "@/lib/run-safely";
import { createStoredValue } from "@/lib/storage/stored-value";

import { CONTACTS_QUERY_KEY, RIDER_QUERY_KEY } from "./queries";
import { contactSchema, riderSettingsSchema } from "./stored-schemas";

/** In UTF-16 code units, of at most 3 bytes each. Android cannot read a row above 2 MB. */
export const MAX_PERSISTED_LENGTH = 500_000;

type DehydratedQuery = DehydratedState["queries"][number];

/** The queries that a ride depends on, by query hash. They are stored first, and validated. */
const ESSENTIAL_DATA_SCHEMAS: Record<string, z.ZodType> = {
  [hashKey(RIDER_QUERY_KEY)]: riderSettingsSchema,
  [hashKey(CONTACTS_QUERY_KEY)]: z.array(contactSchema),
};

const storedQuerySchema = z
  .looseObject({
    queryHash: z.string(),
    queryKey: z.array(z.unknown()),
    state: z.looseObject({ data: z.unknown(), dataUpdatedAt: z.number() }),
  })
  .refine(
    ({ queryHash, state }) =>
      ESSENTIAL_DATA_SCHEMAS[queryHash]?.safeParse(state.data).success ?? true,
  );

const storedClientSchema = z.object({
  timestamp: z.number(),
  buster: z.string(),
  clientState: z.object({ mutations: z.tuple([]), queries: z.array(storedQuerySchema) }),
});

function compareByPriority(left: DehydratedQuery, right: DehydratedQuery): number {
  const essentialOrder =
    Number(right.queryHash in ESSENTIAL_DATA_SCHEMAS) -
    Number(left.queryHash in ESSENTIAL_DATA_SCHEMAS);
  return essentialOrder || right.state.dataUpdatedAt - left.state.dataUpdatedAt;
}

/** A failed refetch keeps the data, but its Error would not survive serialisation. */
function removeError(query: DehydratedQuery): DehydratedQuery {
  const { state } = query;
  return {
    ...query,
    state: { ...state, status: "success", error: null, fetchFailureReason: null },
  };
}

function selectWithinLimit(queries: DehydratedQuery[]): DehydratedQuery[] {
  const selectedQueries: DehydratedQuery[] = [];
  let totalLength = 0;
  for (const query of queries.map(removeError).sort(compareByPriority)) {
    const queryLength = JSON.stringify(query).length;
    if (totalLength + queryLength > MAX_PERSISTED_LENGTH) continue;
    selectedQueries.push(query);
    totalLength += queryLength;
  }
  return selectedQueries;
}

function createPersister(storage: KeyValueStorage): Persister {
  const storedClient = createStoredValue<unknown>(storage, "queries", storedClientSchema);
  let storedRevision = "";

  return {
    async persistClient(client) {
      const queries = selectWithinLimit(client.clientState.queries);
      // The library calls this for every cache event, including those of unpersisted queries.
      const revision = JSON.stringify(
        queries.map(({ queryHash, state }) => [queryHash, state.dataUpdateCount]),
      );
      if (revision === storedRevision) return;
      storedRevision = revision;
      await storedClient.write({ ...client, clientState: { mutations: [], queries } });
    },
    restoreClient: async () => ((await storedClient.read()) as PersistedClient | null) ?? undefined,
    removeClient: storedClient.remove,
  };
}

/** Restores the cache, then stores every query that has `meta.isPersisted` until unsubscribed. */
export async function startQueryPersistence(
  queryClient: QueryClient,
  storage: KeyValueStorage,
): Promise<Unsubscribe> {
  const persister = createPersister(storage);
  await runSafely("Restoring the query cache", () =>
    persistQueryClientRestore({ queryClient, persister, maxAge: Infinity }),
  );
  return persistQueryClientSubscribe({
    queryClient,
    persister,
    dehydrateOptions: {
      shouldDehydrateQuery: ({ meta, state }) =>
        meta?.isPersisted === true && state.data !== undefined,
    },
  });
}
