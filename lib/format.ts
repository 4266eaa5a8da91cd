import { format, isSameDay, isSameYear, subDays } from "date-fns";

import type { LatLon } from "@/lib/geo/types";

/** A number and its unit, for layouts that style them differently. */
export interface Quantity {
  value: string;
  unit: string;
}

/** A `Date`, milliseconds since the Unix epoch, or an ISO 8601 string. */
type Timestamp = Date | number | string;

/** Rounds to 10 m below 1 km, to 100 m below 100 km, and to 1 km above. */
export function getDistanceParts(distanceM: number): Quantity {
  const roundedM = Math.max(0, Math.round(distanceM / 10) * 10);
  if (roundedM < 1000) return { value: String(roundedM), unit: "m" };
  const roundedKm = Math.round(distanceM / 100) / 10;
  return { value: roundedKm.toFixed(roundedKm < 100 ? 1 : 0), unit: "km" };
}

/** Returns "16.5 km" or "110 m". */
export function formatDistance(distanceM: number): string {
  const { value, unit } = getDistanceParts(distanceM);
  return `${value} ${unit}`;
}

function roundToMinutes(durationS: number): number {
  return durationS > 0 ? Math.max(1, Math.round(durationS / 60)) : 0;
}

/** Returns minutes below 100 min ("78", "min"), otherwise hours and minutes ("2:05", "h"). */
export function getDurationParts(durationS: number): Quantity {
  const minutes = roundToMinutes(durationS);
  if (minutes < 100) return { value: String(minutes), unit: "min" };
  const paddedMinutes = String(minutes % 60).padStart(2, "0");
  return { value: `${Math.floor(minutes / 60)}:${paddedMinutes}`, unit: "h" };
}

/** Returns "24 min", "2 h" or "1 h 18 min". */
export function formatDuration(durationS: number): string {
  const minutes = roundToMinutes(durationS);
  if (minutes < 60) return `${minutes} min`;
  const hours = Math.floor(minutes / 60);
  return minutes % 60 === 0 ? `${hours} h` : `${hours} h ${minutes % 60} min`;
}

/** Returns "10:26", in the phone's time zone. */
export function formatTime(timestamp: Timestamp): string {
  return format(timestamp, "HH:mm");
}

/** Returns "Today", "Yesterday" or "Sat 9 Jan", with the year when it differs from `now`. */
export function formatDay(timestamp: Timestamp, now: Timestamp): string {
  if (isSameDay(timestamp, now)) return "Today";
  if (isSameDay(timestamp, subDays(now, 1))) return "Yesterday";
  return format(timestamp, isSameYear(timestamp, now) ? "EEE d MMM" : "d MMM yyyy");
}

/** Returns "3 January", with the year when it differs from `now`. */
export function formatDate(timestamp: Timestamp, now: Timestamp): string {
  return format(timestamp, isSameYear(timestamp, now) ? "d MMMM" : "d MMMM yyyy");
}

/** Returns "43.72522, 7.38182". Five decimals resolve about 1 m. */
export function formatCoordinates({ lat, lon }: LatLon): string {
  return `${lat.toFixed(5)}, ${lon.toFixed(5)}`;
}

/** Returns the initials of the first and last words of `name` that start with a letter. */
export function getInitials(name: string): string {
  const words = name.split(/\s+/).filter((word) => /^\p{L}/u.test(word));
  if (words.length === 0) return [...name.trim()][0] ?? "";
  return words
    .filter((_, index) => index === 0 || index === words.length - 1)
    .map(([initial = ""]) => initial.toUpperCase())
    .join("");
}
