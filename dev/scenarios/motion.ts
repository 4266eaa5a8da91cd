import type { Vector } from "@/lib/detection/vector";
import { clamp, KMH_PER_MPS } from "@/lib/math";

/** What a phone measures at one instant. */
export interface Motion {
  speedMps: number;
  /** In g, gravity included. */
  acceleration: Vector;
  /** Null: no fix. */
  accuracyM: number | null;
}

/** A deterministic motion script. Its end state holds past `durationS`. */
export interface Scenario {
  durationS: number;
  getMotion(elapsedS: number): Motion;
}

/** RMS of the acceleration around gravity, in g. */
export const VIBRATION_G = { rest: 0.01, idle: 0.3, road: 0.2, slide: 0.5 };

const OPEN_SKY_ACCURACY_M = 4;
/** Longer than a 50 Hz sampling interval, so that a pulse is sampled at any phase. */
const PULSE_DURATION_S = 0.06;

export interface MotionOptions {
  speedKmh: number;
  /** Roll from upright. */
  tiltDeg?: number;
  /** Defaults to the road's vibration when moving, and to sensor noise at rest. */
  vibrationG?: number;
  /** Replaces the acceleration by a pulse of exactly this magnitude. */
  pulseG?: number;
  accuracyM?: number | null;
}

export function createMotion(elapsedS: number, options: MotionOptions): Motion {
  const { speedKmh, tiltDeg = 0, pulseG, accuracyM = OPEN_SKY_ACCURACY_M } = options;
  const vibrationG = options.vibrationG ?? (speedKmh > 0 ? VIBRATION_G.road : VIBRATION_G.rest);
  const tiltRad = (tiltDeg * Math.PI) / 180;
  const magnitudeG = pulseG ?? 1;
  // Three sines of amplitude A have a combined RMS of A·√(3/2).
  const amplitudeG = pulseG === undefined ? vibrationG / Math.sqrt(1.5) : 0;
  const getVibrationG = (frequencyHz: number) =>
    amplitudeG * Math.sin(2 * Math.PI * frequencyHz * elapsedS);

  return {
    speedMps: speedKmh / KMH_PER_MPS,
    acceleration: {
      x: magnitudeG * Math.sin(tiltRad) + getVibrationG(7.3),
      y: getVibrationG(11.9),
      z: magnitudeG * Math.cos(tiltRad) + getVibrationG(17.1),
    },
    accuracyM,
  };
}

export function isDuringPulse(elapsedS: number, pulseStartS: number): boolean {
  return elapsedS >= pulseStartS && elapsedS < pulseStartS + PULSE_DURATION_S;
}

/** Rises linearly from 0 at `startS` to 1 at `endS`. */
export function getRamp(elapsedS: number, startS: number, endS: number): number {
  return clamp((elapsedS - startS) / (endS - startS), 0, 1);
}

/** Endless upright riding. A `speedKmh` of 0 is rest. */
export function createCruise(speedKmh: number): Scenario {
  return { durationS: Infinity, getMotion: (elapsedS) => createMotion(elapsedS, { speedKmh }) };
}
