import type { Fix, LatLon } from "@/lib/geo/types";

import type { Vector } from "./vector";

/** Acceleration in g on the phone's axes, gravity included. */
export interface AccelerometerSample {
  /** On the ride clock (`Clock.now`). */
  timeMs: number;
  x: number;
  y: number;
  z: number;
}

export interface MeasuredPosition extends LatLon {
  accuracyM: number;
}

export interface SuspectedCrash {
  trigger: "impact" | "tip_over";
  triggeredAtMs: number;
  detectedAtMs: number;
  peakG: number;
  /** The median of the fixes at rest, or the last fix with a correspondingly large accuracyM. */
  position: MeasuredPosition;
}

/** A trigger that rest has yet to confirm. It holds no speed, so it may be stored. */
export interface PendingTrigger {
  triggeredAtMs: number;
  peakG: number;
  /** The direction of gravity before a tip-over. Null for an impact. */
  upright: Vector | null;
  /** `accuracyM` covers every position at which the slide can have ended. */
  position: MeasuredPosition;
}

/** `addSample` and `addFix` return a crash once, at the input that confirms it. */
export interface CrashDetector {
  addSample(sample: AccelerometerSample): SuspectedCrash | null;
  addFix(fix: Fix): SuspectedCrash | null;
  /** The triggers with which a new detector can continue after a restart of the app. */
  getPendingTriggers(): PendingTrigger[];
}

/** What the phone reports every 10 s during an incident. */
export interface MovementReport extends MeasuredPosition {
  isRiding: boolean;
}

export interface MovementMonitor {
  addFix(fix: Fix): void;
  /** Null when no fix arrived in the last 10 s. */
  getReport(nowMs: number): MovementReport | null;
}
