/** The wording of the texts that contacts receive. */
import type { PhoneIncident, TripPlan } from "./types";

function formatName(displayName: string | null | undefined): string {
  return displayName ?? "Your contact";
}

export function formatStartText(plan: TripPlan | null, shareUrl: string): string {
  const opening = plan ? `I'm riding to ${plan.destination.name}.` : "I'm heading out on a ride.";
  return `${opening} Follow me live: ${shareUrl}`;
}

export function formatEndText(
  plan: TripPlan | null,
  hasArrived: boolean,
  shareUrl: string,
): string {
  return plan && hasArrived
    ? `I've arrived safely at ${plan.destination.name}. ${shareUrl}`
    : `My ride is over and all is well. ${shareUrl}`;
}

export function formatEmergencyText(
  displayName: string | null | undefined,
  { position, isCovered }: PhoneIncident,
): string {
  const [lat, lon] = [position.lat.toFixed(5), position.lon.toFixed(5)];
  const reason = isCovered
    ? "The rescue desk could not be reached."
    : "Outrider does not cover this area, so no rescue is promised.";
  return [
    `Outrider alert: ${formatName(displayName)} may have crashed. ${reason}`,
    "Call them, and call 112 if they don't answer.",
    `Position: ${lat}, ${lon} (within ${Math.max(1, Math.round(position.accuracyM))} m)`,
    `https://www.openstreetmap.org/?mlat=${lat}&mlon=${lon}&zoom=17`,
  ].join("\n");
}

export function formatCancellationText(displayName: string | null | undefined): string {
  return `Outrider: ${formatName(displayName)} is OK and has cancelled the crash alert.`;
}
