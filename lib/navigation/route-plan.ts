import type { Route, Step } from "@/lib/api/types";
import { getPointAt, type MeasuredLine, measureLine } from "@/lib/geo/measured-line";
import { decodePolyline } from "@/lib/geo/polyline";
import { clamp, countLeading } from "@/lib/math";

import type { RouteProgress } from "./types";

/** A route, prepared so that the progress at any offset takes logarithmic time. */
export interface RoutePlan {
  line: MeasuredLine;
  steps: readonly Step[];
  /** From each step to the destination. */
  remainingDurationsS: number[];
}

export function createRoutePlan({ polyline, steps }: Route): RoutePlan {
  const remainingDurationsS = steps.map(({ duration_s }) => duration_s);
  for (let index = steps.length - 2; index >= 0; index--) {
    remainingDurationsS[index]! += remainingDurationsS[index + 1]!;
  }
  return { line: measureLine(decodePolyline(polyline)), steps, remainingDurationsS };
}

export function getProgressAt(
  { line, steps, remainingDurationsS }: RoutePlan,
  offsetM: number,
): Omit<RouteProgress, "isOffRoute" | "hasArrived"> {
  const passedStepCount = countLeading(steps, ({ offset_m }) => offset_m <= offsetM);
  const nextStepIndex = Math.max(0, Math.min(passedStepCount, steps.length - 1));
  const nextOffsetM = steps[nextStepIndex]?.offset_m ?? line.lengthM;
  const nextStepDistanceM = Math.max(0, nextOffsetM - offsetM);

  const currentStep = steps[nextStepIndex - 1];
  const currentLengthM = Math.max(1, nextOffsetM - (currentStep?.offset_m ?? 0));
  const nextStepDurationS =
    (currentStep?.duration_s ?? 0) * clamp(nextStepDistanceM / currentLengthM, 0, 1);

  const { headingDeg, ...position } = getPointAt(line, offsetM);
  return {
    position,
    headingDeg,
    offsetM,
    remainingDistanceM: line.lengthM - offsetM,
    remainingDurationS: nextStepDurationS + (remainingDurationsS[nextStepIndex] ?? 0),
    nextStepIndex,
    nextStepDistanceM,
  };
}
