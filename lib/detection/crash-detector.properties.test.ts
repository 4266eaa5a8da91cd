import * as fc from "fast-check";

import { scenarios } from "@/dev/scenarios/catalog";
import { createMotion, getRamp, isDuringPulse } from "@/dev/scenarios/motion";
import { rotateSamples } from "@/dev/scenarios/perturbations";
import { detectCrashes, recordScenario, type SensorInput } from "@/dev/scenarios/recording";

const OPTIONS = { seed: 1, numRuns: 40 };

const getNumber = (min: number, max: number) =>
  fc.integer({ min: min * 100, max: max * 100 }).map((hundredths) => hundredths / 100);
const angleRad = getNumber(0, 7);
const orientation = fc.tuple(angleRad, angleRad, angleRad);
const scenario = fc.constantFrom(...Object.values(scenarios));

interface PeakThenStop {
  speedKmh: number;
  peakG: number;
  peakS: number;
  stopDurationS: number;
  tiltDeg: number;
}

function recordPeakThenStop({ speedKmh, peakG, peakS, stopDurationS, tiltDeg }: PeakThenStop) {
  return recordScenario({
    durationS: peakS + 45,
    getMotion: (timeS) =>
      createMotion(timeS, {
        speedKmh: speedKmh * (1 - getRamp(timeS, peakS, peakS + stopDurationS)),
        tiltDeg: tiltDeg * getRamp(timeS, peakS, peakS + 0.5),
        pulseG: isDuringPulse(timeS, peakS) ? peakG : undefined,
      }),
  });
}

function getPeakThenStop(ranges: Partial<Record<keyof PeakThenStop, fc.Arbitrary<number>>>) {
  return fc.record({
    speedKmh: getNumber(16, 180),
    peakG: getNumber(4.5, 30),
    peakS: getNumber(1, 25),
    stopDurationS: getNumber(0.5, 9),
    tiltDeg: getNumber(0, 180),
    ...ranges,
  });
}

test("the result does not depend on the phone's orientation", () => {
  const getOutcome = (inputs: SensorInput[]) =>
    detectCrashes(inputs).map(({ trigger, detectedAtMs }) => ({ trigger, detectedAtMs }));
  fc.assert(
    fc.property(scenario, orientation, (script, angles) => {
      const inputs = recordScenario(script);
      expect(getOutcome(rotateSamples(inputs, angles))).toEqual(getOutcome(inputs));
    }),
    OPTIONS,
  );
});

test("a peak above 4 g at riding speed, then stillness, always fires once", () => {
  fc.assert(
    fc.property(getPeakThenStop({}), (crash) => {
      expect(detectCrashes(recordPeakThenStop(crash))).toHaveLength(1);
    }),
    OPTIONS,
  );
});

test("3.9 g upright never fires", () => {
  const bump = getPeakThenStop({ peakG: fc.constant(3.9), tiltDeg: fc.constant(0) });
  fc.assert(
    fc.property(bump, orientation, (event, angles) => {
      expect(detectCrashes(rotateSamples(recordPeakThenStop(event), angles))).toEqual([]);
    }),
    OPTIONS,
  );
});

test("no peak or tilt below 15 km/h fires", () => {
  fc.assert(
    fc.property(getPeakThenStop({ speedKmh: getNumber(0, 15) }), (drop) => {
      expect(detectCrashes(recordPeakThenStop(drop))).toEqual([]);
    }),
    OPTIONS,
  );
});

describe("corrupt input", () => {
  const anyNumber = fc.oneof(fc.double(), getNumber(-100, 100), fc.constantFrom(NaN, Infinity));
  const timeMs = fc.oneof(anyNumber, fc.integer({ min: 0, max: 200_000 }));
  const corruptInputs = fc.array<SensorInput>(
    fc.oneof(
      fc.record({ timeMs, x: anyNumber, y: anyNumber, z: anyNumber }),
      fc.record({
        timeMs,
        lat: anyNumber,
        lon: anyNumber,
        accuracyM: anyNumber,
        speedMps: fc.option(anyNumber),
        headingDeg: fc.option(anyNumber),
      }),
    ),
    { maxLength: 60, size: "max" },
  );
  const crashInputs = recordScenario(scenarios.impact, 45);

  test("gaps, duplicates, NaN and clock jumps never throw or report NaN", () => {
    const index = fc.nat(crashInputs.length);
    fc.assert(
      fc.property(corruptInputs, index, index, (corrupt, endIndex, resumeIndex) => {
        const inputs = [
          ...crashInputs.slice(0, endIndex),
          ...corrupt,
          ...crashInputs.slice(resumeIndex),
        ];
        const values = detectCrashes(inputs).flatMap(({ peakG, detectedAtMs, position }) => [
          peakG,
          detectedAtMs,
          ...Object.values(position),
        ]);
        expect(values.filter((value) => !Number.isFinite(value))).toEqual([]);
      }),
      { ...OPTIONS, numRuns: 200 },
    );
  });

  test("the detector still works afterwards", () => {
    const laterInputs = recordPeakThenStop({
      speedKmh: 40,
      peakG: 6,
      peakS: 30,
      stopDurationS: 0.5,
      tiltDeg: 0,
    }).map((input) => ({ ...input, timeMs: input.timeMs + 1_800_000_000_000 }));
    fc.assert(
      fc.property(corruptInputs, (corrupt) => {
        expect(detectCrashes([...corrupt, ...laterInputs]).at(-1)).toMatchObject({ peakG: 6 });
      }),
      OPTIONS,
    );
  });
});
