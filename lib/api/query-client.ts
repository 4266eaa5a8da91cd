import { QueryClient } from "@tanstack/react-query";

import { CONTACTS_QUERY_KEY, RIDER_QUERY_KEY } from "./queries";

const STALE_TIME_MS = 30_000;

/** Queries fail offline instead of pausing, so that screens can show a retry banner. */
export function createQueryClient(): QueryClient {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: "always",
        refetchOnReconnect: true,
        retry: false,
        staleTime: STALE_TIME_MS,
      },
      mutations: { networkMode: "always" },
    },
  });
  // A ride reads these two with no screen mounted, and possibly with no data link.
  for (const queryKey of [RIDER_QUERY_KEY, CONTACTS_QUERY_KEY]) {
    queryClient.setQueryDefaults(queryKey, { gcTime: Infinity, meta: { isPersisted: true } });
  }
  return queryClient;
}
