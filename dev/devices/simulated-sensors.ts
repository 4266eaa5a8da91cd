import type { Adapters, Clock } from "@/lib/adapters";
import type { AccelerometerSample } from "@/lib/detection/types";
import type { Fix } from "@/lib/geo/types";

import type { PhoneStore } from "./phone-state";
import type { MotorcycleState, SimulatedMotorcycle } from "./simulated-motorcycle";

const SAMPLE_INTERVAL_MS = 20;
const BATCH_INTERVAL_MS = 200;
const FIX_INTERVAL_MS = 1000;

/** Location and accelerometer adapters that read the simulated motorcycle. */
export function createSimulatedSensors(
  clock: Clock,
  motorcycle: SimulatedMotorcycle,
  store: PhoneStore,
): Pick<Adapters, "location" | "accelerometer"> {
  const foregroundListeners = new Set<(fix: Fix) => void>();
  let trackingListener: ((fix: Fix) => void) | null = null;
  let sampleListener: ((samples: AccelerometerSample[]) => void) | null = null;
  const startMs = clock.now();
  let elapsedMs = 0;

  function emitFix({ position, accuracyM, speedMps, headingDeg }: MotorcycleState): void {
    const { hasGps, permissions } = store.getState();
    const isAllowed = ["granted", "foreground_only", "approximate"].includes(permissions.location);
    if (!hasGps || !isAllowed || accuracyM === null) return;
    const fix = {
      lat: position.lat,
      lon: position.lon,
      timeMs: clock.now(),
      accuracyM,
      speedMps,
      headingDeg: speedMps > 0 ? headingDeg : null,
    };
    foregroundListeners.forEach((listener) => listener(fix));
    trackingListener?.(fix);
  }

  function emitBatch(): void {
    clock.schedule(emitBatch, BATCH_INTERVAL_MS);
    const { sampleRateHz, permissions } = store.getState();
    const samples: AccelerometerSample[] = [];
    let state: MotorcycleState;
    do {
      elapsedMs += SAMPLE_INTERVAL_MS;
      state = motorcycle.moveUntil(startMs + elapsedMs);
      const isSampled = sampleRateHz > 0 && elapsedMs % (1000 / sampleRateHz) === 0;
      if (isSampled) samples.push({ timeMs: startMs + elapsedMs, ...state.acceleration });
    } while (elapsedMs % BATCH_INTERVAL_MS !== 0);

    if (samples.length > 0 && permissions.motion === "granted") sampleListener?.(samples);
    if (elapsedMs % FIX_INTERVAL_MS === 0) emitFix(state);
  }
  clock.schedule(emitBatch, BATCH_INTERVAL_MS);

  return {
    location: {
      watchForeground(listener) {
        foregroundListeners.add(listener);
        return () => foregroundListeners.delete(listener);
      },
      async startTracking(listener) {
        trackingListener = listener;
        store.setState({ isTracking: true });
      },
      async stopTracking() {
        trackingListener = null;
        store.setState({ isTracking: false });
      },
    },
    accelerometer: {
      async start(listener) {
        sampleListener = listener;
        store.setState({ isSampling: true });
      },
      async stop() {
        sampleListener = null;
        store.setState({ isSampling: false });
      },
    },
  };
}
