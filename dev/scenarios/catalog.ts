import { createMotion, getRamp, isDuringPulse, type Scenario, VIBRATION_G } from "./motion";

/** Crash: a 6 g spike at 40 km/h, then stillness, upright. */
const impact: Scenario = {
  durationS: 37,
  getMotion: (elapsedS) =>
    createMotion(elapsedS, {
      speedKmh: 40 * (1 - getRamp(elapsedS, 4, 5)),
      pulseG: isDuringPulse(elapsedS, 4) ? 6 : undefined,
    }),
};

/** No crash: the motorcycle falls over at 8 km/h and stays down. */
const lowSpeedDrop: Scenario = {
  durationS: 45,
  getMotion: (elapsedS) =>
    createMotion(elapsedS, {
      speedKmh: 8 * (1 - getRamp(elapsedS, 5, 6)),
      tiltDeg: 85 * getRamp(elapsedS, 5, 6),
      pulseG: isDuringPulse(elapsedS, 6) ? 6 : undefined,
    }),
};

/** Crash: a low-side at 60 km/h that stays below 2 g, with the engine left running. */
const slideWithoutImpact: Scenario = {
  durationS: 42,
  getMotion: (elapsedS) => {
    const vibrationAfterFallG = elapsedS < 11 ? VIBRATION_G.slide : VIBRATION_G.idle;
    return createMotion(elapsedS, {
      speedKmh: 60 * (1 - getRamp(elapsedS, 6, 11)),
      tiltDeg: 90 * getRamp(elapsedS, 6, 6.6),
      vibrationG: elapsedS < 6 ? VIBRATION_G.road : vibrationAfterFallG,
    });
  },
};

/** No crash: a 6 g spike at 50 km/h, and the ride goes on. */
const pothole: Scenario = {
  durationS: 45,
  getMotion: (elapsedS) =>
    createMotion(elapsedS, { speedKmh: 50, pulseG: isDuringPulse(elapsedS, 4) ? 6 : undefined }),
};

/** No crash: a handlebar mount peaks at 5 g every 2 s, then the rider brakes and waits. */
const redLightOnVibratingMount: Scenario = {
  durationS: 70,
  getMotion: (elapsedS) => {
    const speedKmh = 45 * (1 - getRamp(elapsedS, 24, 30));
    return createMotion(elapsedS, {
      speedKmh,
      vibrationG: speedKmh > 0 ? 1.5 : VIBRATION_G.idle,
      pulseG: speedKmh > 0 && isDuringPulse(elapsedS % 2, 1) ? 5 : undefined,
    });
  },
};

/** No crash: a 6 g pothole at 70 km/h at the entrance of a tunnel, then 60 s without a fix. */
const tunnel: Scenario = {
  durationS: 70,
  getMotion: (elapsedS) =>
    createMotion(elapsedS, {
      speedKmh: 70,
      pulseG: isDuringPulse(elapsedS, 4) ? 6 : undefined,
      accuracyM: elapsedS >= 5 && elapsedS < 65 ? null : undefined,
    }),
};

export const scenarios = {
  impact,
  lowSpeedDrop,
  slideWithoutImpact,
  pothole,
  redLightOnVibratingMount,
  tunnel,
};

export type ScenarioName = keyof typeof scenarios;
