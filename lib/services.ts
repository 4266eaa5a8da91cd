import { onlineManager, type QueryClient } from "@tanstack/react-query";

import type { Adapters, Unsubscribe } from "@/lib/adapters";
import { createApiClient, type ApiClient, type ApiClientOptions } from "@/lib/api/client";
import { getContactsQuery, getRiderQuery } from "@/lib/api/queries";
import { createQueryClient } from "@/lib/api/query-client";
import { startQueryPersistence } from "@/lib/api/query-persistence";
import { runSafely } from "@/lib/run-safely";
import { createCredentialsStore } from "@/lib/session/credentials";
import { renewSession } from "@/lib/session/renewal";
import { createSessionController } from "@/lib/session/session-controller";
import type { SessionController } from "@/lib/session/types";
import { createDeadlineClock } from "@/lib/timing";
import { createTripController } from "@/lib/trip/trip-controller";
import type { TripController } from "@/lib/trip/types";

/** Shorter than the default, so that a stalled request delays an incident's retry less. */
export const INCIDENT_REQUEST_TIMEOUT_MS = 10_000;

export interface Services {
  adapters: Adapters;
  apiUrl: string;
  api: ApiClient;
  queryClient: QueryClient;
  session: SessionController;
  trip: TripController;
  /** Resolves once the stored session, cache and ride are restored. It never needs the network. */
  ready: Promise<void>;
  /** Releases timers, sensors and the socket, and leaves storage as it is. */
  dispose(): void;
}

/** Builds the app's long-lived objects and resumes a stored ride, with or without a screen. */
export function createServices(adapters: Adapters, settings: { apiUrl: string }): Services {
  const { storage, network } = adapters;
  const apiUrl = settings.apiUrl.replace(/\/+$/, "");
  const clock = createDeadlineClock(adapters.clock);
  const credentials = createCredentialsStore(adapters.secureStorage);
  const queryClient = createQueryClient();
  const clientOptions: ApiClientOptions = {
    apiUrl,
    network,
    clock,
    getToken: credentials.getToken,
    onTokenRejected: credentials.rejectToken,
  };
  const api = createApiClient(clientOptions);
  const incidentApi = createApiClient({ ...clientOptions, timeoutMs: INCIDENT_REQUEST_TIMEOUT_MS });

  const trip = createTripController({
    adapters,
    apiUrl,
    api,
    incidentApi,
    clock,
    credentials,
    queryClient,
  });
  const session = createSessionController({
    api,
    clock,
    storage,
    credentials,
    isRiding: () => trip.store.getState().trip !== null,
    flushOutbox: trip.flushOutbox,
    async clearRiderData() {
      trip.reset();
      queryClient.clear();
      await runSafely("Clearing storage", () => storage.clear());
    },
  });

  /** Keeps the settings and contacts that a ride needs current, whatever the screens load. */
  function refreshRiderData(): void {
    if (!credentials.getToken()) return;
    void queryClient.prefetchQuery({ ...getRiderQuery(api), staleTime: 0 });
    void queryClient.prefetchQuery({ ...getContactsQuery(api), staleTime: 0 });
  }

  const subscriptions: Unsubscribe[] = [
    session.store.subscribe((state, previous) => {
      if (state.status !== previous.status) refreshRiderData();
    }),
    trip.store.subscribe((state, previous) => {
      if (state.isOnline !== previous.isOnline) onlineManager.setOnline(state.isOnline);
      const hasReconnected = state.isOnline && !previous.isOnline;
      const hasStartedRide = state.trip !== null && previous.trip === null;
      if (hasReconnected || hasStartedRide) refreshRiderData();
    }),
  ];

  async function restore(): Promise<void> {
    subscriptions.push(await startQueryPersistence(queryClient, storage));
    await session.restore();
    await trip.restore();
    void renewSession(api, credentials);
  }

  return {
    adapters,
    apiUrl,
    api,
    queryClient,
    session,
    trip,
    ready: restore(),
    dispose() {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      trip.dispose();
      clock.dispose();
      queryClient.clear();
    },
  };
}
