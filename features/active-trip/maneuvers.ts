import type { IconName } from "@/components/ui/Icon";
import type { Step } from "@/lib/api/types";
import { getDistanceParts, type Quantity } from "@/lib/format";
import { getInstructionText } from "@/lib/navigation/instructions";

const MODIFIER_ICONS: Record<string, IconName> = {
  "sharp left": "arrow-bottom-left-thick",
  left: "arrow-left-top-bold",
  "slight left": "arrow-top-left-thick",
  straight: "arrow-up-thick",
  "slight right": "arrow-top-right-thick",
  right: "arrow-right-top-bold",
  "sharp right": "arrow-bottom-right-thick",
  uturn: "arrow-u-down-left-bold",
};

const TYPE_ICONS: Record<string, IconName> = {
  depart: "navigation",
  arrive: "flag-checkered",
  merge: "call-merge",
  // Traffic keeps right in every covered country, so roundabouts turn anticlockwise.
  roundabout: "rotate-left",
  rotary: "rotate-left",
};

export function getManeuverIcon(step: Step): IconName {
  if (step.is_ferry) return "ferry";
  return TYPE_ICONS[step.type] ?? MODIFIER_ICONS[step.modifier ?? "straight"] ?? "arrow-up-thick";
}

/** The few words that the banner has room for: where the manoeuvre leads. */
export function getManeuverLabel(step: Step, destinationName: string): string {
  if (step.type === "arrive") return destinationName;
  const road = step.name || step.ref || step.destinations;
  if (step.exit) return road ? `Exit ${step.exit} · ${road}` : `Exit ${step.exit}`;
  return road || getInstructionText(step);
}

/** The distance to a manoeuvre or bend, which reads "Now" instead of "0 m". */
export function getDistanceAheadParts(distanceM: number): Quantity {
  const parts = getDistanceParts(distanceM);
  return parts.value === "0" ? { value: "Now", unit: "" } : parts;
}
