import type { AccelerometerSample } from "@/lib/detection/types";
import { isValidFix } from "@/lib/geo/fix";
import type { Fix } from "@/lib/geo/types";
import { runSafely } from "@/lib/run-safely";

import type { TripContext } from "./context";

export interface SensorListener {
  onFix(fix: Fix): void;
  onSamples(samples: AccelerometerSample[]): void;
}

export interface RideSensors {
  /** Rejects when background location cannot start. */
  startLocation(): Promise<void>;
  /** Never rejects: the measured sample rate shows a failure. */
  startAccelerometer(): Promise<void>;
  restartAccelerometer(): Promise<void>;
  stop(): Promise<void>;
}

/** Runs overdue deadlines after each sensor event, because a locked phone can suspend timers. */
export function createRideSensors(context: TripContext, listener: SensorListener): RideSensors {
  const { clock, store } = context;
  const { location, accelerometer } = context.adapters;

  function handleFix(fix: Fix): void {
    if (!store.getState().trip) return;
    if (isValidFix(fix)) void runSafely("Handling a fix", () => listener.onFix(fix));
    clock.runOverdue();
  }

  function handleSamples(samples: AccelerometerSample[]): void {
    if (!store.getState().trip) return;
    void runSafely("Handling samples", () => listener.onSamples(samples));
    clock.runOverdue();
  }

  async function startAccelerometer(): Promise<void> {
    if (!store.getState().trip) return;
    await runSafely("Starting the accelerometer", () => accelerometer.start(handleSamples));
  }

  function stopAccelerometer(): Promise<void> {
    return runSafely("Stopping the accelerometer", () => accelerometer.stop());
  }

  return {
    startAccelerometer,
    startLocation: () => location.startTracking(handleFix),
    async restartAccelerometer() {
      await stopAccelerometer();
      await startAccelerometer();
    },
    async stop() {
      const stopLocation = runSafely("Stopping location", () => location.stopTracking());
      await Promise.all([stopLocation, stopAccelerometer()]);
    },
  };
}
