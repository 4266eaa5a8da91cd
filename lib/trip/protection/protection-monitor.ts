import type { Unsubscribe } from "@/lib/adapters";
import type { AccelerometerSample } from "@/lib/detection/types";
import { isCovered } from "@/lib/geo/coverage";
import { isValidFix } from "@/lib/geo/fix";
import type { Fix } from "@/lib/geo/types";
import { runSafely } from "@/lib/run-safely";
import { scheduleInterval } from "@/lib/timing";

import type { TripContext } from "../context";
import { hasHeading } from "../heading";
import { createProtectionAnnouncer, type ProtectionAnnouncer } from "./protection-announcer";
import { FIX_TIMEOUT_MS, getProtectionStatus, type ProtectionInputs } from "./protection-status";
import { createSampleRateMeter, type SampleRateMeter } from "./sample-rate-meter";

const CHECK_INTERVAL_MS = 1_000;

interface RideMeasurements {
  announcer: ProtectionAnnouncer;
  sampleRateMeter: SampleRateMeter;
  lastSampleAtMs: number;
  lastFixAtMs: number;
  hasFix: boolean;
  hadProblem: boolean;
  stopChecks: Unsubscribe;
}

/** Keeps `position` and `protection` current. Samples only update counters, never the store. */
export interface ProtectionMonitor {
  updateStatus(): void;
  watchPosition(): Unsubscribe;
  startRide(): void;
  addFix(fix: Fix): void;
  addSamples(samples: AccelerometerSample[]): void;
  hadProblem(): boolean;
  stopRide(): void;
}

export function createProtectionMonitor(context: TripContext): ProtectionMonitor {
  const { adapters, clock, store, outbox } = context;
  let ride: RideMeasurements | null = null;
  let isPositionCovered: boolean | null = null;
  let firstWatchAtMs: number | null = null;

  /** Outside a ride a phone at rest reports no new fix, so only the first one is awaited. */
  function getFixAgeMs(): number | null {
    if (ride) return clock.now() - ride.lastFixAtMs;
    if (firstWatchAtMs === null || isPositionCovered !== null) return null;
    return clock.now() - firstWatchAtMs;
  }

  function getInputs(): ProtectionInputs {
    const { permissions, isOnline } = store.getState();
    const { hasMessages, isFailing } = outbox.store.getState();
    return {
      permissions,
      isCovered: isPositionCovered,
      hasDataLink: isOnline && !(hasMessages && isFailing && context.hasSession()),
      hasSession: context.hasSession(),
      fixAgeMs: getFixAgeMs(),
      ride: ride && {
        hasFix: ride.hasFix,
        sampleAgeMs: clock.now() - ride.lastSampleAtMs,
        sampleRateHz: ride.sampleRateMeter.getRateHz(),
      },
    };
  }

  function updateStatus(): void {
    const protection = getProtectionStatus(getInputs());
    if (ride) {
      ride.hadProblem ||= protection.problems.length > 0;
      ride.announcer.update(protection.problems);
    }
    const hasChanged = JSON.stringify(protection) !== JSON.stringify(store.getState().protection);
    if (hasChanged) store.setState({ protection });
  }

  function updatePosition(fix: Fix): void {
    const { lat, lon, accuracyM } = fix;
    isPositionCovered = isCovered(fix);
    // A receiver at rest reports no heading, and the map must not swing north at each stop.
    const lastHeadingDeg = store.getState().position?.headingDeg ?? null;
    const headingDeg = hasHeading(fix) ? fix.headingDeg : lastHeadingDeg;
    store.setState({ position: { lat, lon, accuracyM, headingDeg } });
    updateStatus();
  }

  function handleForegroundFix(fix: Fix): void {
    if (!ride && isValidFix(fix)) updatePosition(fix);
  }

  function watchPosition(): Unsubscribe {
    let stopWatching: Unsubscribe | undefined;
    function restartWatch(): void {
      stopWatching?.();
      stopWatching = adapters.location.watchForeground(handleForegroundFix);
    }
    // A watch that started without the permission delivers nothing after it is granted.
    const unsubscribe = store.subscribe((state, previous) => {
      if (state.permissions?.location === previous.permissions?.location) return;
      void runSafely("Watching the position", restartWatch);
    });
    void runSafely("Watching the position", restartWatch);
    firstWatchAtMs ??= clock.now();
    const cancelCheck = clock.schedule(updateStatus, FIX_TIMEOUT_MS + CHECK_INTERVAL_MS);
    return () => {
      unsubscribe();
      cancelCheck();
      stopWatching?.();
    };
  }

  return {
    updateStatus,
    watchPosition,
    startRide() {
      ride = {
        announcer: createProtectionAnnouncer(context),
        sampleRateMeter: createSampleRateMeter(),
        lastSampleAtMs: clock.now(),
        lastFixAtMs: clock.now(),
        hasFix: false,
        hadProblem: false,
        stopChecks: scheduleInterval(clock, updateStatus, CHECK_INTERVAL_MS),
      };
      updateStatus();
    },
    addFix(fix) {
      if (!ride) return;
      ride.lastFixAtMs = clock.now();
      ride.hasFix = true;
      updatePosition(fix);
    },
    addSamples(samples) {
      if (!ride || samples.length === 0) return;
      ride.lastSampleAtMs = clock.now();
      ride.sampleRateMeter.addSamples(samples);
    },
    hadProblem: () => ride?.hadProblem ?? false,
    stopRide() {
      ride?.stopChecks();
      ride = null;
      updateStatus();
    },
  };
}
