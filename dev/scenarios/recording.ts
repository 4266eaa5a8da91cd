import { createCrashDetector } from "@/lib/detection/crash-detector";
import type { AccelerometerSample, SuspectedCrash } from "@/lib/detection/types";
import { getDestinationPoint } from "@/lib/geo/distance";
import type { Fix, LatLon } from "@/lib/geo/types";

import type { Scenario } from "./motion";

export type SensorInput = AccelerometerSample | Fix;

export const RECORDING_ORIGIN: LatLon = { lat: 43.74, lon: 7.4 };

const SAMPLE_RATE_HZ = 50;

export function isFix(input: SensorInput): input is Fix {
  return "lat" in input;
}

/** Samples `scenario` from time 0 along a straight road that runs north from RECORDING_ORIGIN. */
export function recordScenario(scenario: Scenario, durationS = scenario.durationS): SensorInput[] {
  const inputs: SensorInput[] = [];
  let distanceM = 0;
  for (let index = 0; index <= durationS * SAMPLE_RATE_HZ; index++) {
    const timeMs = (index * 1000) / SAMPLE_RATE_HZ;
    const { acceleration, speedMps, accuracyM } = scenario.getMotion(timeMs / 1000);
    inputs.push({ timeMs, x: acceleration.x, y: acceleration.y, z: acceleration.z });
    if (index % SAMPLE_RATE_HZ === 0 && accuracyM !== null) {
      const { lat, lon } = getDestinationPoint(RECORDING_ORIGIN, distanceM, 0);
      inputs.push({ timeMs, lat, lon, accuracyM, speedMps, headingDeg: 0 });
    }
    distanceM += speedMps / SAMPLE_RATE_HZ;
  }
  return inputs;
}

/** Feeds `inputs` in their order to a new detector. */
export function detectCrashes(inputs: Iterable<SensorInput>): SuspectedCrash[] {
  const detector = createCrashDetector();
  const crashes: SuspectedCrash[] = [];
  for (const input of inputs) {
    const crash = isFix(input) ? detector.addFix(input) : detector.addSample(input);
    if (crash) crashes.push(crash);
  }
  return crashes;
}
