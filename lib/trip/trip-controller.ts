import type { QueryClient } from "@tanstack/react-query";

import type { Adapters, Unsubscribe } from "@/lib/adapters";
import type { ApiClient } from "@/lib/api/client";
import { getContactsQuery, getRiderQuery, TRIPS_QUERY_KEY } from "@/lib/api/queries";
import { runSafely } from "@/lib/run-safely";
import type { CredentialsStore } from "@/lib/session/credentials";
import { ensureRideSession } from "@/lib/session/renewal";
import type { DeadlineClock } from "@/lib/timing";

import type { TripContext } from "./context";
import { createIncidentManager } from "./incident/incident-manager";
import { hasUnresolvedIncident } from "./incident/incident-state";
import { refreshPermissions } from "./permissions";
import { createProtectionMonitor } from "./protection/protection-monitor";
import { createRideEngine } from "./ride-engine";
import { createServerLink } from "./server-link";
import { createTripSharing } from "./sharing/trip-sharing";
import { createTrailRecorder } from "./trail-recorder";
import { createTriggerStorage } from "./trigger-storage";
import { createTripLifecycle } from "./trip-lifecycle";
import { createTripStorage } from "./trip-storage";
import { createTripStore, IDLE_GUIDANCE, updateTrip } from "./trip-store";
import type { TripController } from "./types";

export interface TripControllerOptions {
  adapters: Adapters;
  apiUrl: string;
  api: ApiClient;
  incidentApi: ApiClient;
  clock: DeadlineClock;
  credentials: CredentialsStore;
  queryClient: QueryClient;
}

/** The controller, with the operations that only `createServices` calls. */
export interface ManagedTripController extends TripController {
  /** Resumes the outbox, a stored ride and its incident. */
  restore(): Promise<void>;
  flushOutbox(): Promise<void>;
  /** Discards the ride, the incident and the outbox. */
  reset(): void;
  dispose(): void;
}

export function createTripController(options: TripControllerOptions): ManagedTripController {
  const { adapters, apiUrl, api, clock, credentials, queryClient } = options;
  const store = createTripStore();
  const hasSession = (): boolean => credentials.getToken() !== null;
  const { connection, outbox } = createServerLink({
    ...options,
    hasSession,
    onIncident: (incident) => incidents.applyServerIncident(incident),
    onConnect: synchronize,
    onTripEndSent: () => void queryClient.invalidateQueries({ queryKey: TRIPS_QUERY_KEY }),
  });
  const context: TripContext = {
    adapters,
    apiUrl,
    api,
    clock,
    store,
    outbox,
    hasSession,
    getRider: () => queryClient.getQueryData(getRiderQuery(api).queryKey),
    getContacts: () => queryClient.getQueryData(getContactsQuery(api).queryKey) ?? [],
  };

  const incidents = createIncidentManager(context);
  const protection = createProtectionMonitor(context);
  const trail = createTrailRecorder(adapters.storage);
  const triggers = createTriggerStorage(adapters.storage);
  const parts = { incidents, protection, trail, triggers };
  const engine = createRideEngine(context, parts);
  const lifecycle = createTripLifecycle(context, { ...parts, engine }, () =>
    ensureRideSession(api, credentials, clock),
  );
  const { failInterruptedMessages, ...sharing } = createTripSharing(context);
  const tripStorage = createTripStorage(context);
  const subscriptions: Unsubscribe[] = [];

  /** Sends what is queued, and reloads what a missed event would have told. */
  function synchronize(): void {
    void outbox.flush();
    void incidents.getCurrent()?.poll();
  }

  /** The socket stays open during a ride only. */
  function updateConnection(): void {
    connection.setToken(store.getState().trip ? credentials.getToken() : null);
  }

  async function updatePermissions(): Promise<void> {
    await refreshPermissions(context);
    protection.updateStatus();
    engine.recoverSensors();
  }

  function watchState(): Unsubscribe[] {
    return [
      tripStorage.watchStore(),
      store.subscribe(updateConnection),
      credentials.store.subscribe(() => {
        updateConnection();
        synchronize();
      }),
      outbox.store.subscribe(({ hasMessages }) => {
        const hasChanged = hasMessages !== store.getState().hasUnsentData;
        if (hasChanged) store.setState({ hasUnsentData: hasMessages });
        protection.updateStatus();
      }),
    ];
  }

  function watchPhone(): Unsubscribe[] {
    return [
      adapters.notifications.subscribeToOkAction(() => incidents.getCurrent()?.cancel()),
      adapters.permissions.subscribe(() => void updatePermissions()),
      adapters.network.subscribe((isOnline) => {
        store.setState({ isOnline });
        protection.updateStatus();
        if (isOnline) synchronize();
      }),
    ];
  }

  async function restore(): Promise<void> {
    subscriptions.push(...watchState());
    const [storedTrip, summary] = await Promise.all([
      tripStorage.read(),
      tripStorage.readSummary(),
      outbox.restore(),
      trail.restore(),
      triggers.restore(),
    ]);
    if (!storedTrip) store.setState({ summary });
    await incidents.restore();
    const resumption = lifecycle.resumeTrip(storedTrip);
    failInterruptedMessages();
    synchronize();
    await runSafely("Watching the phone", () => subscriptions.push(...watchPhone()));
    await updatePermissions();
    store.setState({ isRestored: true });
    await resumption;
  }

  return {
    ...sharing,
    store,
    restore,
    flushOutbox: outbox.flush,
    watchPosition: protection.watchPosition,
    startTrip: lifecycle.startTrip,
    endTrip: lifecycle.endTrip,
    getTrail: trail.getTrail,
    async requestPermission(kind) {
      const status = await adapters.permissions.request(kind);
      await updatePermissions();
      return status;
    },
    setMuted(isMuted) {
      updateTrip(store, { isMuted });
      if (isMuted) void runSafely("Stopping speech", () => adapters.audio.stopSpeaking());
    },
    dismissSummary: () => store.setState({ summary: null }),
    cancelIncident: async () => incidents.getCurrent()?.cancel(),
    escalateIncident: async () => incidents.getCurrent()?.escalate(),
    sendCancellationText: async () => incidents.getCurrent()?.sendCancellationText(),
    dismissIncident() {
      if (!hasUnresolvedIncident(store.getState())) incidents.clear();
    },
    reset() {
      void engine.stop();
      incidents.clear();
      trail.clear();
      outbox.clear();
      store.setState({ trip: null, guidance: IDLE_GUIDANCE, summary: null });
    },
    dispose() {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      connection.setToken(null);
      incidents.stop();
      void engine.stop();
    },
  };
}
