import { getMedian } from "@/lib/math";

import { getDotProduct, type Vector } from "./vector";

export const FRAME_MS = 1_000;

/** One second of accelerometer samples, reduced to the statistics that detection reads. */
export class Frame {
  /** Vibration averages out, so this is gravity plus sustained acceleration. */
  readonly mean: Vector = { x: 0, y: 0, z: 0 };
  peakG = 0;
  peakTimeMs: number;
  private sampleCount = 0;
  private meanSquare = 0;

  /** `timeMs` is the middle of the second. */
  constructor(readonly timeMs: number) {
    this.peakTimeMs = timeMs;
  }

  addSample(acceleration: Vector, timeMs: number): void {
    const squaredMagnitude = getDotProduct(acceleration, acceleration);
    const weight = 1 / ++this.sampleCount;
    this.mean.x += (acceleration.x - this.mean.x) * weight;
    this.mean.y += (acceleration.y - this.mean.y) * weight;
    this.mean.z += (acceleration.z - this.mean.z) * weight;
    this.meanSquare += (squaredMagnitude - this.meanSquare) * weight;
    if (squaredMagnitude > this.peakG * this.peakG) {
      this.peakG = Math.sqrt(squaredMagnitude);
      this.peakTimeMs = timeMs;
    }
  }

  /** The RMS of the samples around their mean. */
  getVibrationG(): number {
    return Math.sqrt(Math.max(0, this.meanSquare - getDotProduct(this.mean, this.mean)));
  }
}

export function getMedianVibrationG(frames: readonly Frame[]): number {
  return getMedian(frames.map((frame) => frame.getVibrationG()));
}

/** The `timeMs` of the frame that contains `sampleTimeMs`. */
export function getFrameTime(sampleTimeMs: number): number {
  return (Math.floor(sampleTimeMs / FRAME_MS) + 0.5) * FRAME_MS;
}
