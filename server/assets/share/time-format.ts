const MINUTE_S = 60;
const HOUR_S = 3_600;

/** Formats a time in the browser's time zone, with the weekday unless it is today. */
export function formatTime(time: Date): string {
  const isToday = time.toDateString() === new Date().toDateString();
  return time.toLocaleString("en-GB", {
    weekday: isToday ? undefined : "short",
    hour: "2-digit",
    minute: "2-digit",
  });
}

export function formatAge(ageS: number): { value: number; unit: string } {
  if (ageS < MINUTE_S) return { value: Math.max(0, Math.floor(ageS)), unit: "s ago" };
  if (ageS < HOUR_S) return { value: Math.floor(ageS / MINUTE_S), unit: "min ago" };
  return { value: Math.floor(ageS / HOUR_S), unit: "h ago" };
}
