import type { Unsubscribe } from "@/lib/adapters";
import { createCrashDetector } from "@/lib/detection/crash-detector";
import type { AccelerometerSample, CrashDetector, SuspectedCrash } from "@/lib/detection/types";
import type { Fix } from "@/lib/geo/types";
import { runSafely } from "@/lib/run-safely";
import { scheduleInterval } from "@/lib/timing";

import type { TripContext } from "./context";
import { createGuide, type Guide } from "./guidance/guide";
import type { IncidentManager } from "./incident/incident-manager";
import type { ProtectionMonitor } from "./protection/protection-monitor";
import { createRideSensors } from "./ride-sensors";
import type { TrailRecorder } from "./trail-recorder";
import type { TriggerStorage } from "./trigger-storage";
import { updateTrip } from "./trip-store";
import type { ActiveTrip } from "./types";

export const SENSOR_RECOVERY_INTERVAL_MS = 30_000;
const TRIGGER_SAVE_INTERVAL_MS = 1_000;

export interface RideParts {
  incidents: IncidentManager;
  protection: ProtectionMonitor;
  trail: TrailRecorder;
  triggers: TriggerStorage;
}

/** Feeds the sensors' output to detection, recording and guidance. */
export interface RideEngine {
  /** Rejects when background location cannot start. Fixes are ignored until `start`. */
  startLocation(): Promise<void>;
  start(trip: ActiveTrip, routeOffsetM: number): Promise<void>;
  /** Restarts each sensor that the protection status shows to be silent. */
  recoverSensors(): void;
  stop(): Promise<void>;
}

interface Ride {
  tripId: string;
  detector: CrashDetector;
  guide: Guide | null;
  lastFixTimeMs: number | null;
  timers: Unsubscribe[];
}

export function createRideEngine(context: TripContext, parts: RideParts): RideEngine {
  const { clock, outbox, store } = context;
  const { incidents, protection, trail, triggers } = parts;
  const sensors = createRideSensors(context, { onFix: handleFix, onSamples: handleSamples });
  let ride: Ride | null = null;

  function reportCrash(crash: SuspectedCrash | null): void {
    if (!ride || !crash) return;
    incidents.reportCrash(ride.tripId, crash);
    saveTriggers();
  }

  function saveTriggers(): void {
    if (ride) triggers.save(ride.detector.getPendingTriggers());
  }

  function handleSamples(samples: AccelerometerSample[]): void {
    if (!ride) return;
    for (const sample of samples) reportCrash(ride.detector.addSample(sample));
    protection.addSamples(samples);
  }

  /** The order is that of importance: a failure in one step skips only the later ones. */
  function handleFix(fix: Fix): void {
    if (!ride || fix.timeMs === ride.lastFixTimeMs) return;
    ride.lastFixTimeMs = fix.timeMs;
    reportCrash(ride.detector.addFix(fix));
    incidents.addFix(fix);
    protection.addFix(fix);
    outbox.addPoint(ride.tripId, fix);
    trail.addFix(fix);
    updateTrip(store, { distanceM: trail.getDistanceM() });
    ride.guide?.addFix(fix);
  }

  function recoverSensors(): void {
    if (!ride) return;
    const { problems } = store.getState().protection;
    if (problems.includes("samples_stalled")) void sensors.startAccelerometer();
    if (problems.includes("no_gps")) void runSafely("Restarting location", sensors.startLocation);
  }

  return {
    recoverSensors,
    startLocation: sensors.startLocation,
    async start(trip, routeOffsetM) {
      const startedRide: Ride = {
        tripId: trip.id,
        detector: createCrashDetector(triggers.getTriggers()),
        guide: null,
        lastFixTimeMs: null,
        timers: [
          scheduleInterval(clock, recoverSensors, SENSOR_RECOVERY_INTERVAL_MS),
          scheduleInterval(clock, saveTriggers, TRIGGER_SAVE_INTERVAL_MS),
        ],
      };
      ride = startedRide;
      protection.startRide();
      // A route that cannot be followed must not stop crash detection.
      void runSafely("Starting guidance", () => {
        startedRide.guide = createGuide(context, trip.plan, routeOffsetM);
      });
      await sensors.startAccelerometer();
    },
    async stop() {
      ride?.timers.forEach((cancelTimer) => cancelTimer());
      ride = null;
      protection.stopRide();
      await sensors.stop();
    },
  };
}
