import { randomUUID } from "node:crypto";

import { PLACES } from "@/dev/simulator/places";
import { getPointAt, measureLine } from "@/lib/geo/measured-line";
import { decodePolyline } from "@/lib/geo/polyline";
import type { LatLon } from "@/lib/geo/types";
import { callApi } from "@/test/stack/phone";

const DAY_MS = 86_400_000;

export const LONG_NAME = "Maximilienne-Éléonore de La Rochefoucauld-Montmorency";

/** Stores an ended trip along `line` that started `ageDays` ago, and returns its id. */
export async function createTrip(token: string, line: LatLon[], ageDays: number) {
  const id = randomUUID();
  const startMs = Date.now() - ageDays * DAY_MS - 3_600_000;
  const formatTime = (index: number) => new Date(startMs + index * 2000).toISOString();
  const points = line.map((position, index) => ({
    ...position,
    t: formatTime(index),
    accuracy_m: 5,
  }));
  await callApi(token, "PUT", `/trips/${id}`, { started_at: formatTime(0), route_mode: "fun" });
  for (let index = 0; index < points.length; index += 500) {
    await callApi(token, "POST", `/trips/${id}/points`, {
      points: points.slice(index, index + 500),
    });
  }
  await callApi(token, "POST", `/trips/${id}/end`, {
    ended_at: formatTime(line.length),
    has_arrived: true,
  });
  return id;
}

/** The line of the server's route along the coast, with a point every 25 m. */
export async function getCoastLine(token: string, mode = "fun") {
  const { eze, roquebrune } = PLACES;
  const query = `from=${eze.lat},${eze.lon}&to=${roquebrune.lat},${roquebrune.lon}&mode=${mode}`;
  const { routes } = await callApi(token, "GET", `/routes?${query}`);
  const line = measureLine(decodePolyline(routes[0].polyline));
  return Array.from({ length: line.lengthM / 25 }, (_, index) => {
    const { lat, lon } = getPointAt(line, index * 25);
    return { lat, lon };
  });
}
