import { Accelerometer, type AccelerometerMeasurement } from "expo-sensors";

import type { AccelerometerAdapter, Clock } from "@/lib/adapters";
import { rideMonitor } from "@/modules/ride-monitor";

import { createClockOffsetTracker } from "./sensor-time";

const SAMPLE_INTERVAL_MS = 20;
const BATCH_SIZE = 10;

type BatchListener = (measurements: AccelerometerMeasurement[]) => void;

function subscribeToExpoSensors(listener: BatchListener): { remove(): void } {
  const batch: AccelerometerMeasurement[] = [];
  Accelerometer.setUpdateInterval(SAMPLE_INTERVAL_MS);
  return Accelerometer.addListener((measurement) => {
    batch.push(measurement);
    if (batch.length === BATCH_SIZE) listener(batch.splice(0));
  });
}

/** On Android, expo-sensors stops when the screen locks, so the local module samples there. */
export function createAccelerometer(clock: Clock): AccelerometerAdapter {
  let subscription: { remove(): void } | null = null;

  return {
    async start(listener) {
      const getOffsetMs = createClockOffsetTracker(clock);
      const handleBatch: BatchListener = (measurements) => {
        const offsetMs = getOffsetMs(measurements.at(-1)!.timestamp * 1000);
        listener(
          measurements.map(({ timestamp, x, y, z }) => ({
            timeMs: timestamp * 1000 + offsetMs,
            x,
            y,
            z,
          })),
        );
      };
      subscription?.remove();
      subscription = rideMonitor
        ? rideMonitor.addListener("onSamples", ({ samples }) => handleBatch(samples))
        : subscribeToExpoSensors(handleBatch);
      await rideMonitor?.start();
    },
    async stop() {
      subscription?.remove();
      subscription = null;
      await rideMonitor?.stop();
    },
  };
}
