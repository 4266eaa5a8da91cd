import { differenceInSeconds } from "date-fns";

import type { Trip } from "@/lib/api/types";
import { formatDay, formatTime } from "@/lib/format";

/** Returns "Èze to Roquebrune". A trip without a fix has no labels. */
export function getTripTitle({
  start_label: start,
  end_label: end,
}: Pick<Trip, "start_label" | "end_label">): string {
  if (start && end && start !== end) return `${start} to ${end}`;
  const town = start ?? end;
  return town ? `Around ${town}` : "Trip without GPS";
}

export function getTripDurationS(trip: Trip): number {
  return differenceInSeconds(trip.ended_at ?? trip.started_at, trip.started_at);
}

/** Returns "Today · 10:26". */
export function formatTripStart(trip: Trip, nowMs: number): string {
  return `${formatDay(trip.started_at, nowMs)} · ${formatTime(trip.started_at)}`;
}
