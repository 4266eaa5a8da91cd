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
  /**
   * Also restarts it: a separate stop would release Android's wake lock. Never rejects, because the
   * measured sample rate shows a failure.
   */
  startAccelerometer(): Promise<void>;
  stop(): Promise<void>;
}

/** Runs overdue deadlines after each sensor event, because a locked phone can suspend timers. */
export function createRideSensors(context: TripContext, listener: SensorListener): RideSensors {
  const { clock } = context;
  const { location, accelerometer } = context.adapters;

  function handleFix(fix: Fix): void {
    if (isValidFix(fix)) void runSafely("Handling a fix", () => listener.onFix(fix));
    clock.runOverdue();
  }

  function handleSamples(samples: AccelerometerSample[]): void {
    void runSafely("Handling samples", () => listener.onSamples(samples));
    clock.runOverdue();
  }

  return {
    startLocation: () => location.startTracking(handleFix),
    startAccelerometer: () =>
      runSafely("Starting the accelerometer", () => accelerometer.start(handleSamples)),
    async stop() {
      await Promise.all([
        runSafely("Stopping location", () => location.stopTracking()),
        runSafely("Stopping the accelerometer", () => accelerometer.stop()),
      ]);
    },
  };
}
