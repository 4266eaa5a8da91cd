import { ActionError } from "@/lib/api/errors";
import { logFailure, runSafely } from "@/lib/run-safely";

import type { TripContext } from "./context";
import { hasUnresolvedIncident } from "./incident/incident-state";
import { ensureLocationPermission } from "./permissions";
import type { RideEngine, RideParts } from "./ride-engine";
import type { StoredTrip } from "./trip-storage";
import { IDLE_GUIDANCE } from "./trip-store";
import type { ActiveTrip, TripPlan } from "./types";

/** The server ends a trip that has been silent this long, so the phone does not resume one. */
export const MAX_RESUME_GAP_MS = 24 * 3_600_000;

export interface TripLifecycle {
  startTrip(plan: TripPlan | null): Promise<void>;
  /** With no ride to resume, stops the location task that the system may have restored. */
  resumeTrip(storedTrip: StoredTrip | null): Promise<void>;
  endTrip(): Promise<void>;
}

export function createTripLifecycle(
  context: TripContext,
  { incidents, protection, trail, triggers, engine }: RideParts & { engine: RideEngine },
  ensureSession: () => Promise<void>,
): TripLifecycle {
  const { adapters, clock, outbox, store } = context;
  let pendingStart: Promise<void> | null = null;
  let wasInterrupted = false;

  async function startLocation(): Promise<void> {
    try {
      await engine.startLocation();
    } catch (error) {
      logFailure("Starting location", error);
      throw new ActionError("Outrider can't get your position. Check that location is turned on.");
    }
  }

  async function createTrip(plan: TripPlan | null): Promise<void> {
    if (store.getState().trip) throw new ActionError("A ride is already running.");
    await ensureLocationPermission(context);
    await ensureSession();
    await startLocation();

    const trip: ActiveTrip = {
      id: adapters.random.createUuid(),
      startedAtMs: clock.now(),
      plan,
      distanceM: 0,
      shareUrl: null,
      shareMessages: [],
      isMuted: false,
    };
    const body = {
      started_at: new Date(trip.startedAtMs).toISOString(),
      route_mode: plan?.mode,
      destination_lat: plan?.destination.lat,
      destination_lon: plan?.destination.lon,
    };
    outbox.addTripMessage({ kind: "trip_update", tripId: trip.id, body });
    wasInterrupted = false;
    trail.clear();
    triggers.save([]);
    store.setState({ trip, guidance: IDLE_GUIDANCE, summary: null });
    await engine.start(trip, 0);
  }

  async function finishTrip(trip: ActiveTrip, endedAtMs: number): Promise<void> {
    const { id: tripId, startedAtMs, distanceM, plan, shareUrl, shareMessages } = trip;
    const hasArrived = store.getState().guidance.progress?.hasArrived ?? false;
    outbox.addTripMessage({ kind: "trip_end", tripId, endedAtMs, hasArrived });
    incidents.clear();
    store.setState({
      trip: null,
      guidance: IDLE_GUIDANCE,
      summary: {
        tripId,
        startedAtMs,
        endedAtMs,
        distanceM,
        plan,
        shareUrl,
        shareMessages,
        trail: trail.getTrail(),
        hasArrived,
        wasAlwaysProtected: !wasInterrupted && !protection.hadProblem(),
      },
    });
    trail.clear();
    triggers.save([]);
    void runSafely("Stopping speech", () => adapters.audio.stopSpeaking());
    await engine.stop();
  }

  return {
    startTrip(plan) {
      // A second tap joins the first.
      pendingStart ??= createTrip(plan).finally(() => (pendingStart = null));
      return pendingStart;
    },
    async resumeTrip(storedTrip) {
      if (!storedTrip) return engine.stop();
      const { savedAtMs, position, routeOffsetM } = storedTrip;
      const trip = { ...storedTrip.trip, distanceM: trail.getDistanceM() };
      wasInterrupted = true;
      store.setState({ trip, position: position && { ...position, headingDeg: null } });
      const isAbandoned = clock.now() - savedAtMs > MAX_RESUME_GAP_MS;
      if (isAbandoned && !hasUnresolvedIncident(store.getState())) {
        return finishTrip(trip, savedAtMs);
      }
      await Promise.all([
        engine.start(trip, routeOffsetM),
        runSafely("Resuming location", engine.startLocation),
      ]);
    },
    async endTrip() {
      const state = store.getState();
      if (hasUnresolvedIncident(state)) {
        throw new ActionError("Cancel the alert before you end the ride.");
      }
      if (state.trip) await finishTrip(state.trip, Math.max(clock.now(), state.trip.startedAtMs));
    },
  };
}
