import type { Route, Step } from "@/lib/api/types";
import { getPointAt, type MeasuredLine, measureLine } from "@/lib/geo/measured-line";
import { decodePolyline } from "@/lib/geo/polyline";
import { countLeading } from "@/lib/math";

import type { RouteProgress } from "./types";

/** A route, prepared so that the progress at any offset takes logarithmic time. */
export interface RoutePlan {
  line: MeasuredLine;
  steps: readonly Step[];
  /** From each step to the destination. */
  remainingDurationsS: number[];
  /** Where each manoeuvre is over and the next step takes its place. */
  completionOffsetsM: number[];
}

/** Covers position noise, so that a turn stays on screen until the rider has made it. */
const TURN_LENGTH_M = 10;
/** A roundabout's step is at its entry, and its exits are about this far apart. */
const ROUNDABOUT_EXIT_SPACING_M = 25;

function getCompletionOffsetM(step: Step, nextStep: Step | undefined): number {
  if (step.type === "depart" || !nextStep) return step.offset_m;
  const lengthM = TURN_LENGTH_M + (step.exit ?? 0) * ROUNDABOUT_EXIT_SPACING_M;
  return step.offset_m + Math.min(lengthM, (nextStep.offset_m - step.offset_m) / 2);
}

export function createRoutePlan({ polyline, steps }: Route): RoutePlan {
  const remainingDurationsS = steps.map(({ duration_s }) => duration_s);
  for (let index = steps.length - 2; index >= 0; index--) {
    remainingDurationsS[index]! += remainingDurationsS[index + 1]!;
  }
  return {
    line: measureLine(decodePolyline(polyline)),
    steps,
    remainingDurationsS,
    completionOffsetsM: steps.map((step, index) => getCompletionOffsetM(step, steps[index + 1])),
  };
}

export function getProgressAt(
  plan: RoutePlan,
  offsetM: number,
): Omit<RouteProgress, "isOffRoute" | "hasArrived"> {
  const { line, steps, completionOffsetsM } = plan;
  const completedCount = countLeading(completionOffsetsM, (completionM) => completionM <= offsetM);
  const nextStepIndex = Math.max(0, Math.min(completedCount, steps.length - 1));
  const { headingDeg, ...position } = getPointAt(line, offsetM);
  return {
    position,
    headingDeg,
    offsetM,
    remainingDistanceM: line.lengthM - offsetM,
    remainingDurationS: getRemainingDurationS(plan, offsetM),
    nextStepIndex,
    nextStepDistanceM: Math.max(0, (steps[nextStepIndex]?.offset_m ?? line.lengthM) - offsetM),
  };
}

function getRemainingDurationS(
  { line, steps, remainingDurationsS }: RoutePlan,
  offsetM: number,
): number {
  const index = countLeading(steps, ({ offset_m }) => offset_m <= offsetM) - 1;
  const step = steps[index];
  const nextStep = steps[index + 1];
  if (!step || !nextStep || offsetM >= line.lengthM) return 0;
  const fraction = (offsetM - step.offset_m) / (nextStep.offset_m - step.offset_m);
  return remainingDurationsS[index]! - fraction * step.duration_s;
}
