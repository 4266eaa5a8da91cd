import createCompiler from "osrm-text-instructions";

import type { Step } from "@/lib/api/types";

const compiler = createCompiler("v5");

/** The package has words for the first to the tenth exit only. */
const MAX_WORDED_EXIT = 10;

/** Returns "Turn right onto Avenue d'Ostende", for the step list and for speech. */
export function getInstructionText(step: Step): string {
  return step.type === "arrive" ? "Arrive at your destination" : compileStep(step);
}

/** Returns "You have arrived at your destination, on the left". */
export function getArrivalText(step: Step): string {
  return compileStep(step);
}

/** Returns "In 300 metres, turn right onto Avenue d'Ostende". */
export function getAdvanceText(step: Step, distanceM: number): string {
  return `In ${formatSpokenDistance(distanceM)}, ${getClauseText(step)}`;
}

/** Returns "Turn right onto Rue Grimaldi, then turn left". Later steps omit their road. */
export function getSequenceText(step: Step, followingSteps: readonly Step[]): string {
  const clauses = followingSteps.map((followingStep) =>
    getClauseText({ ...followingStep, name: "", ref: null, destinations: null }),
  );
  return [getInstructionText(step), ...clauses].join(", then ");
}

function getClauseText(step: Step): string {
  const text = getInstructionText(step);
  return text.charAt(0).toLowerCase() + text.slice(1);
}

function formatSpokenDistance(distanceM: number): string {
  const roundedM = Math.max(50, Math.round(distanceM / 50) * 50);
  if (roundedM < 1000) return `${roundedM} metres`;
  const roundedKm = Math.round(distanceM / 100) / 10;
  return roundedKm === 1 ? "1 kilometre" : `${roundedKm} kilometres`;
}

function compileStep(step: Step): string {
  const isExitUnworded = step.exit !== null && step.exit > MAX_WORDED_EXIT;
  return compiler.compile("en", {
    name: step.name,
    ref: step.ref,
    destinations: step.destinations,
    rotary_name: step.rotary_name,
    mode: step.is_ferry ? "ferry" : "driving",
    maneuver: {
      type: step.type,
      modifier: step.modifier ?? (step.type === "arrive" ? "" : "straight"),
      exit: isExitUnworded ? null : step.exit,
      bearing_after: step.bearing_after,
    },
  });
}
