/** The wording of the texts that contacts receive. */
import type { PhoneIncident, TripSummary } from "./types";

function formatName(displayName: string | null | undefined): string {
  return displayName ?? "Your contact";
}

export function formatStartText(shareUrl: string): string {
  return `I'm heading out on a ride. Follow me live on Outrider: ${shareUrl}`;
}

export function formatEndText({ hasArrived }: TripSummary, shareUrl: string): string {
  return `${hasArrived ? "I've arrived safely." : "My ride is over, all is well."} ${shareUrl}`;
}

export function formatEmergencyText(
  displayName: string | null | undefined,
  { position, isCovered }: PhoneIncident,
): string {
  const [lat, lon] = [position.lat.toFixed(5), position.lon.toFixed(5)];
  const reason = isCovered
    ? "The rescue desk could not be reached."
    : "No rescue service covers this area.";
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
