import type { AccelerometerSample } from "@/lib/detection/types";
import type { Fix } from "@/lib/geo/types";

import type { Random } from "./random";
import { isFix, type SensorInput } from "./recording";
import { addPositionNoise } from "./route-fixes";

export function mapSamples(
  inputs: SensorInput[],
  transform: (sample: AccelerometerSample) => AccelerometerSample,
): SensorInput[] {
  return inputs.map((input) => (isFix(input) ? input : transform(input)));
}

export function mapFixes(inputs: SensorInput[], transform: (fix: Fix) => Fix): SensorInput[] {
  return inputs.map((input) => (isFix(input) ? transform(input) : input));
}

/** Turns the phone about its z, x and again z axis, which reaches every orientation. */
export function rotateSamples(
  inputs: SensorInput[],
  [firstRad, secondRad, thirdRad]: [number, number, number],
): SensorInput[] {
  return mapSamples(inputs, (sample) => {
    const [x1, y1] = rotatePair(sample.x, sample.y, firstRad);
    const [y2, z] = rotatePair(y1, sample.z, secondRad);
    const [x, y] = rotatePair(x1, y2, thirdRad);
    return { timeMs: sample.timeMs, x, y, z };
  });
}

function rotatePair(first: number, second: number, angleRad: number): [number, number] {
  const [cosine, sine] = [Math.cos(angleRad), Math.sin(angleRad)];
  return [first * cosine - second * sine, first * sine + second * cosine];
}

/** Delivers samples in batches, each `delayMs` after its last sample, as a phone does. */
export function batchSamples(inputs: SensorInput[], delayMs: number): SensorInput[] {
  const getDeliveryMs = (input: SensorInput) =>
    isFix(input) ? input.timeMs : (Math.ceil(input.timeMs / delayMs) + 1) * delayMs;
  return [...inputs].sort((first, second) => getDeliveryMs(first) - getDeliveryMs(second));
}

/** Moves the timestamps of the fixes against those of the samples. */
export function shiftFixes(inputs: SensorInput[], shiftMs: number): SensorInput[] {
  return mapFixes(inputs, (fix) => ({ ...fix, timeMs: fix.timeMs + shiftMs })).sort(
    (first, second) => first.timeMs - second.timeMs,
  );
}

export function addSampleNoise(
  inputs: SensorInput[],
  noiseG: number,
  random: Random,
): SensorInput[] {
  return mapSamples(inputs, ({ timeMs, x, y, z }) => ({
    timeMs,
    x: x + random.getNormal(noiseG),
    y: y + random.getNormal(noiseG),
    z: z + random.getNormal(noiseG),
  }));
}

export function addFixNoise(inputs: SensorInput[], noiseM: number, random: Random): SensorInput[] {
  return mapFixes(inputs, (fix) => ({ ...fix, ...addPositionNoise(fix, noiseM, random) }));
}
