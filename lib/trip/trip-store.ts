import { createStore, type StoreApi } from "zustand/vanilla";

import type { ActiveTrip, Guidance, TripState } from "./types";

export type TripStore = StoreApi<TripState>;

export const IDLE_GUIDANCE: Guidance = { progress: null, rerouteStatus: "idle", bendWarning: null };

export function createTripStore(): TripStore {
  return createStore<TripState>(() => ({
    isRestored: false,
    isOnline: true,
    hasUnsentData: false,
    permissions: null,
    protection: { isChecking: true, problems: [] },
    position: null,
    trip: null,
    guidance: IDLE_GUIDANCE,
    incident: null,
    summary: null,
  }));
}

/** Does nothing when no trip is active. */
export function updateTrip(store: TripStore, changes: Partial<ActiveTrip>): void {
  const { trip } = store.getState();
  if (trip) store.setState({ trip: { ...trip, ...changes } });
}
