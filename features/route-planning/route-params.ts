import { z } from "zod";

import type { Destination } from "@/lib/trip/types";

/** The URL parameters of Route preview. Search carries them along while one end is edited. */
export type RouteParams = Partial<
  Record<`${RouteEnd}${"Lat" | "Lon" | "Name"}` | "communityRideId", string>
>;

export type RouteEnd = "from" | "to";

export const DROPPED_PIN_NAME = "Dropped pin";

const createCoordinateSchema = (limit: number) =>
  z.string().min(1).transform(Number).pipe(z.number().min(-limit).max(limit));

const endSchema = z.object({
  lat: createCoordinateSchema(90),
  lon: createCoordinateSchema(180),
  name: z.string().min(1).catch(DROPPED_PIN_NAME),
});

/** Null when the end is absent or malformed, as a deep link's may be. */
export function parseRouteEnd(
  values: Partial<Record<keyof Destination, string>>,
): Destination | null {
  return endSchema.safeParse(values).data ?? null;
}

/** A null `place` writes empty values, because the router merges parameters into the old ones. */
export function createEndParams(end: RouteEnd, place: Destination | null): RouteParams {
  return {
    [`${end}Lat`]: String(place?.lat ?? ""),
    [`${end}Lon`]: String(place?.lon ?? ""),
    [`${end}Name`]: place?.name ?? "",
  };
}
