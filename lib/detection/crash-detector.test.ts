import { scenarios } from "@/dev/scenarios/catalog";
import {
  createMotion,
  getRamp,
  isDuringPulse,
  type MotionOptions,
  VIBRATION_G,
} from "@/dev/scenarios/motion";
import { batchSamples, mapFixes, shiftFixes } from "@/dev/scenarios/perturbations";
import { detectCrashes, isFix, RECORDING_ORIGIN, recordScenario } from "@/dev/scenarios/recording";
import { getDestinationPoint, getDistanceM } from "@/lib/geo/distance";

function record(durationS: number, getOptions: (timeS: number) => MotionOptions) {
  return recordScenario({
    durationS,
    getMotion: (timeS) => createMotion(timeS, getOptions(timeS)),
  });
}

/** A 6 g spike at 40 km/h at second 20, a stop within 1 s, and `aftermath` from then on. */
function recordImpact(aftermath: (timeS: number) => Partial<MotionOptions> = () => ({})) {
  return record(120, (timeS) => ({
    speedKmh: 40 * (1 - getRamp(timeS, 20, 21)),
    pulseG: isDuringPulse(timeS, 20) ? 6 : undefined,
    ...(timeS > 20.5 && aftermath(timeS)),
  }));
}

/** A fall from 70 km/h at second 30, a slide of 6 s, and `overrides` at any time. */
function recordSlide(overrides: (timeS: number) => Partial<MotionOptions> = () => ({})) {
  return record(200, (timeS) => ({
    speedKmh: 70 * (1 - getRamp(timeS, 30, 36)),
    tiltDeg: 90 * getRamp(timeS, 30, 30.6),
    ...overrides(timeS),
  }));
}

/** Peaks of 5 g every 2 s at 45 km/h, then a stop from second 41 that takes `stopDurationS`. */
function recordStopOnMount(stopDurationS: number, finalTiltDeg = 0) {
  return record(120, (timeS) => {
    const speedKmh = 45 * (1 - getRamp(timeS, 41.1, 41.1 + stopDurationS));
    return {
      speedKmh,
      pulseG: speedKmh > 0 && isDuringPulse(timeS % 2, 1) ? 5 : undefined,
      tiltDeg: timeS > 44 + stopDurationS ? finalTiltDeg : 0,
    };
  });
}

describe("the simulator's scenarios", () => {
  test.each([
    ["impact", "impact"],
    ["slideWithoutImpact", "tip_over"],
  ] as const)("%s is detected by %s within its duration", (name, trigger) => {
    expect(detectCrashes(recordScenario(scenarios[name]))).toMatchObject([{ trigger }]);
  });

  test.each(["lowSpeedDrop", "pothole", "redLightOnVibratingMount", "tunnel"] as const)(
    "%s is no crash",
    (name) => {
      expect(detectCrashes(recordScenario(scenarios[name], 240))).toEqual([]);
    },
  );
});

describe("impact", () => {
  test("a 6 g spike at 40 km/h is reported once, after 30 s of stillness", () => {
    expect(detectCrashes(recordImpact())).toMatchObject([
      { trigger: "impact", triggeredAtMs: 20_000, detectedAtMs: 51_000, peakG: 6 },
    ]);
  });

  test("a spike one second into the ride is detected", () => {
    expect(detectCrashes(recordImpact().filter(({ timeMs }) => timeMs >= 19_000))).toHaveLength(1);
  });

  test("a second crash is detected after the first", () => {
    const inputs = recordScenario(
      { durationS: 120, getMotion: (timeS) => scenarios.impact.getMotion(timeS % 40) },
      119,
    );
    expect(detectCrashes(inputs)).toHaveLength(3);
  });

  test("riding on after 25 s is no crash", () => {
    const inputs = recordImpact((timeS) => ({ speedKmh: timeS > 46 ? 40 : 0 }));
    expect(detectCrashes(inputs)).toEqual([]);
  });

  test("a stop that begins 15 s after the spike is no crash", () => {
    const inputs = recordImpact((timeS) => ({ speedKmh: 40 * (1 - getRamp(timeS, 32, 37)) }));
    expect(detectCrashes(inputs)).toEqual([]);
  });

  test("pushing the motorcycle on is no stillness", () => {
    expect(detectCrashes(recordImpact(() => ({ speedKmh: 3 })))).toEqual([]);
  });

  test("still positions confirm it while the engine runs", () => {
    expect(detectCrashes(recordImpact(() => ({ vibrationG: VIBRATION_G.idle })))).toHaveLength(1);
  });

  test("a quiet accelerometer confirms it without fixes", () => {
    expect(detectCrashes(recordImpact(() => ({ accuracyM: null })))).toHaveLength(1);
  });

  test("a quiet accelerometer confirms it while accurate fixes drift", () => {
    const inputs = mapFixes(recordImpact(), (fix) => ({
      ...fix,
      ...getDestinationPoint(fix, fix.timeMs / 1000, 90),
    }));
    expect(detectCrashes(inputs)).toHaveLength(1);
  });

  test("the receiver's speed confirms it while the engine runs and accurate fixes drift", () => {
    const inputs = mapFixes(
      recordImpact(() => ({ vibrationG: VIBRATION_G.idle })),
      (fix) => ({ ...fix, ...getDestinationPoint(fix, fix.timeMs / 2000, 90) }),
    );
    expect(detectCrashes(inputs)).toHaveLength(1);
  });

  test("a very smooth ride through a tunnel is no stillness", () => {
    const inputs = record(120, (timeS) => ({
      speedKmh: 70,
      vibrationG: 0.04,
      pulseG: isDuringPulse(timeS, 20) ? 6 : undefined,
      accuracyM: timeS > 20 ? null : 4,
    }));
    expect(detectCrashes(inputs)).toEqual([]);
  });

  test("fixes confirm it when the accelerometer stops", () => {
    const inputs = recordImpact().filter((input) => isFix(input) || input.timeMs < 20_500);
    expect(detectCrashes(inputs)).toHaveLength(1);
  });
});

describe("a vibrating mount", () => {
  test.each([4, 6, 10])("braking to a stop in %d s is no crash", (stopDurationS) => {
    expect(detectCrashes(recordStopOnMount(stopDurationS))).toEqual([]);
  });

  test("a stop within 1 s of a peak is a crash", () => {
    expect(detectCrashes(recordStopOnMount(0.5))).toMatchObject([{ trigger: "impact" }]);
  });

  test("a position jump after that stop does not hide it", () => {
    const inputs = mapFixes(recordStopOnMount(0.5), (fix) =>
      fix.timeMs >= 42_000 ? { ...fix, ...getDestinationPoint(fix, 6, 0) } : fix,
    ).filter((input) => !isFix(input) || input.timeMs !== 43_000);
    expect(detectCrashes(inputs)).toHaveLength(1);
  });

  test("unmounting the phone after a stop is no crash", () => {
    expect(detectCrashes(recordStopOnMount(5, 90))).toEqual([]);
  });

  test("one earlier pothole does not make a mount vibrating", () => {
    const inputs = record(120, (timeS) => ({
      speedKmh: 50 * (1 - getRamp(timeS, 40, 46)),
      pulseG: isDuringPulse(timeS, 9.97) || isDuringPulse(timeS, 40) ? 6 : undefined,
    }));
    expect(detectCrashes(inputs)).toHaveLength(1);
  });
});

describe("tip-over", () => {
  test("a slide below 2 g is reported once", () => {
    expect(detectCrashes(recordSlide())).toMatchObject([{ trigger: "tip_over" }]);
  });

  test.each([18, 25, 35])("a short slide from a steady %d km/h is detected", (speedKmh) => {
    const inputs = recordSlide((timeS) => ({
      speedKmh: speedKmh * (1 - getRamp(timeS, 30, 31.5)),
    }));
    expect(detectCrashes(inputs)).toHaveLength(1);
  });

  test("a fall at the end of hard braking is detected by its scraping", () => {
    const inputs = recordSlide((timeS) => ({
      speedKmh: 70 * (1 - getRamp(timeS, 27.5, 31.5)),
      vibrationG: timeS > 30 && timeS < 33 ? VIBRATION_G.slide : undefined,
    }));
    expect(detectCrashes(inputs)).toHaveLength(1);
  });

  test("a rider who crawls is detected", () => {
    const inputs = recordSlide((timeS) => (timeS > 36 ? { speedKmh: 3 } : {}));
    expect(detectCrashes(inputs)).toHaveLength(1);
  });

  test("a rider who stands up and collapses a minute later is detected", () => {
    const inputs = recordSlide((timeS) => (timeS > 40 && timeS < 100 ? { tiltDeg: 0 } : {}));
    expect(detectCrashes(inputs)).toHaveLength(1);
  });

  test("a motorcycle that lies flat only at the end of its slide is detected", () => {
    const inputs = recordSlide((timeS) => (timeS > 30.4 && timeS < 36 ? { tiltDeg: 52 } : {}));
    expect(detectCrashes(inputs)).toHaveLength(1);
  });

  test("a fall in a tunnel with the engine running is detected", () => {
    const inputs = recordSlide((timeS) => ({
      accuracyM: timeS > 10 ? null : 4,
      vibrationG: VIBRATION_G.idle,
    }));
    expect(detectCrashes(inputs)).toHaveLength(1);
  });

  test("a receiver that extrapolates its speed through a tunnel does not hide a fall", () => {
    const inputs = mapFixes(recordSlide(), (fix) =>
      fix.timeMs > 10_000 ? { ...fix, accuracyM: 80, speedMps: 19 } : fix,
    );
    expect(detectCrashes(inputs)).toHaveLength(1);
  });

  test("lifting the motorcycle within 20 s is no crash", () => {
    expect(detectCrashes(recordSlide((timeS) => (timeS > 50 ? { tiltDeg: 0 } : {})))).toEqual([]);
  });

  test("a tilt that never passes 60° is no crash", () => {
    expect(detectCrashes(recordSlide((timeS) => (timeS > 30 ? { tiltDeg: 55 } : {})))).toEqual([]);
  });

  test("a phone that shifts at speed, a minute before a red light, is no crash", () => {
    const inputs = recordSlide((timeS) => ({ speedKmh: 70 * (1 - getRamp(timeS, 90, 98)) }));
    expect(detectCrashes(inputs)).toEqual([]);
  });

  test("a phone that shifts in a tunnel with bends is no crash", () => {
    const inputs = recordSlide((timeS) => ({
      speedKmh: 70,
      accuracyM: timeS > 10 ? null : 4,
      tiltDeg: (timeS > 30 ? 80 : 0) + 15 * Math.sin(timeS),
    }));
    expect(detectCrashes(inputs)).toEqual([]);
  });

  test("a pocket that turns as the foot goes down is no crash, even with a lagging speed", () => {
    const inputs = record(120, (timeS) => ({
      speedKmh: 40 * (1 - getRamp(timeS, 30, 34)),
      tiltDeg: 70 * getRamp(timeS, 33.3, 34),
    }));
    expect(detectCrashes(shiftFixes(inputs, 1000))).toEqual([]);
  });

  test("a phone that was turned while the app was suspended is no crash", () => {
    const inputs = record(300, (timeS) =>
      timeS < 100 ? { speedKmh: 70 } : { speedKmh: 0, tiltDeg: 90 },
    ).filter(({ timeMs }) => timeMs < 30_000 || timeMs > 200_000);
    expect(detectCrashes(inputs)).toEqual([]);
  });
});

describe("the incident point", () => {
  const restPosition = getDestinationPoint(RECORDING_ORIGIN, (70 / 3.6) * (30 + 6 / 2), 0);

  test("is where the slide ends", () => {
    const { position } = detectCrashes(recordSlide())[0]!;
    expect(getDistanceM(position, restPosition)).toBeLessThan(1);
  });

  test("has the worst accuracy of the fixes at rest", () => {
    const inputs = recordSlide((timeS) => (timeS === 50 ? { accuracyM: 90 } : {}));
    expect(detectCrashes(inputs)[0]!.position.accuracyM).toBe(90);
  });

  test("without a fix at rest, has an accuracy that covers the true position", () => {
    const inputs = recordSlide((timeS) => (timeS > 10 ? { accuracyM: null } : {}));
    const { position } = detectCrashes(inputs)[0]!;
    expect(position.accuracyM).toBeGreaterThan(getDistanceM(position, restPosition));
  });
});

describe("imperfect input", () => {
  test.each([null, -1, 0, NaN])("a speed of %p is derived from positions", (speedMps) => {
    expect(detectCrashes(mapFixes(recordImpact(), (fix) => ({ ...fix, speedMps })))).toHaveLength(
      1,
    );
  });

  test("position jumps at rest are no riding speed", () => {
    const drop = record(120, (timeS) => ({
      speedKmh: 0,
      pulseG: isDuringPulse(timeS, 20) ? 6 : undefined,
    }));
    const inputs = mapFixes(drop, (fix) =>
      fix.timeMs === 20_000 ? { ...fix, ...getDestinationPoint(fix, 15, 0) } : fix,
    );
    expect(detectCrashes(inputs)).toEqual([]);
  });

  test("samples that arrive in late batches give the same crash", () => {
    expect(detectCrashes(batchSamples(recordImpact(), 2000))).toEqual(
      detectCrashes(recordImpact()),
    );
  });

  test("duplicates give the same crash", () => {
    const inputs = recordImpact().flatMap((input) => [input, input]);
    expect(detectCrashes(inputs)).toEqual(detectCrashes(recordImpact()));
  });

  test("a late sample that holds the peak still counts", () => {
    const isPeak = (input: { timeMs: number }) => input.timeMs >= 20_000 && input.timeMs < 20_100;
    const getArrivalMs = (input: { timeMs: number }) => input.timeMs + (isPeak(input) ? 3000 : 0);
    const inputs = recordImpact().sort(
      (first, second) => getArrivalMs(first) - getArrivalMs(second),
    );
    expect(detectCrashes(inputs)).toHaveLength(1);
  });

  test.each([-3_600_000, 3_600_000])(
    "a clock jump of %d ms during the rest loses no crash",
    (jumpMs) => {
      const inputs = recordImpact().map((input) =>
        input.timeMs > 35_000 ? { ...input, timeMs: input.timeMs + jumpMs } : input,
      );
      const [crash] = detectCrashes(inputs);
      expect(crash!.detectedAtMs - jumpMs).toBeGreaterThan(35_000);
      expect(crash!.detectedAtMs - jumpMs).toBeLessThanOrEqual(51_000);
    },
  );
});
