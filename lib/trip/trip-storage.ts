import { z } from "zod";

import type { Unsubscribe } from "@/lib/adapters";
import { measuredPositionSchema } from "@/lib/api/outbox/messages";
import { contactSchema, routeModeSchema, routeSchema } from "@/lib/api/stored-schemas";
import { decodePolyline, encodePolyline } from "@/lib/geo/polyline";
import { createStoredValue } from "@/lib/storage/stored-value";

import type { TripContext } from "./context";
import type { ActiveTrip, TripPlan, TripState, TripSummary } from "./types";

/** How old a resumed ride's progress can be. */
const CHECKPOINT_INTERVAL_MS = 5_000;
/** The link of an arrival message expires 24 h after the trip's end. */
const MAX_SUMMARY_AGE_MS = 24 * 3_600_000;

const planSchema: z.ZodType<TripPlan> = z.object({
  mode: routeModeSchema,
  destination: z.object({ lat: z.number(), lon: z.number(), name: z.string() }),
  route: routeSchema,
  communityRideId: z.string().optional(),
});

const checkpointSchema = z.object({
  id: z.string(),
  startedAtMs: z.number(),
  shareUrl: z.string().nullable(),
  shareMessages: z.array(
    z.object({
      id: z.string(),
      kind: z.enum(["start", "end"]),
      contact: contactSchema,
      status: z.enum(["queued", "sent", "failed"]),
    }),
  ),
  isMuted: z.boolean(),
  savedAtMs: z.number(),
  position: measuredPositionSchema.nullable(),
  routeOffsetM: z.number(),
});

const summarySchema = checkpointSchema
  .pick({ startedAtMs: true, shareUrl: true, shareMessages: true })
  .extend({
    tripId: z.string(),
    endedAtMs: z.number(),
    distanceM: z.number(),
    /** An encoded polyline. */
    trail: z.string(),
    plan: planSchema.nullable(),
    hasArrived: z.boolean(),
    wasAlwaysProtected: z.boolean(),
  });

type Checkpoint = z.infer<typeof checkpointSchema>;

export interface StoredTrip extends Pick<Checkpoint, "savedAtMs" | "position" | "routeOffsetM"> {
  trip: ActiveTrip;
}

/** Mirrors the trip and its summary. The plan is large and rarely changes, so it has its own row. */
export interface TripStorage {
  read(): Promise<StoredTrip | null>;
  /** The summary that the rider has not yet dismissed. */
  readSummary(): Promise<TripSummary | null>;
  /** Stores each later change of the trip until the returned function is called. */
  watchStore(): Unsubscribe;
}

function hasTripChanged(trip: ActiveTrip, previous: ActiveTrip | null): boolean {
  const keys = ["id", "plan", "shareUrl", "shareMessages", "isMuted"] as const;
  return keys.some((key) => trip[key] !== previous?.[key]);
}

export function createTripStorage({ adapters, clock, store }: TripContext): TripStorage {
  const storedCheckpoint = createStoredValue(adapters.storage, "trip", checkpointSchema);
  const storedPlan = createStoredValue(adapters.storage, "trip-plan", planSchema.nullable());
  const storedSummary = createStoredValue(adapters.storage, "trip-summary", summarySchema);
  let savedAtMs = 0;

  function storeSummary(summary: TripSummary | null): Promise<void> {
    if (!summary) return storedSummary.remove();
    return storedSummary.write({ ...summary, trail: encodePolyline(summary.trail) });
  }

  function writeCheckpoint(trip: ActiveTrip, { position, guidance }: TripState): void {
    savedAtMs = clock.now();
    const routeOffsetM = guidance.progress?.offsetM ?? 0;
    // Parsing keeps only the schema's fields.
    const { data } = checkpointSchema.safeParse({ ...trip, savedAtMs, position, routeOffsetM });
    if (data) void storedCheckpoint.write(data);
  }

  function storeChange(state: TripState, previous: TripState): void {
    const { trip, summary } = state;
    if (summary !== previous.summary) void storeSummary(summary);
    if (!trip) {
      if (previous.trip) void Promise.all([storedCheckpoint.remove(), storedPlan.remove()]);
      return;
    }
    if (trip.plan !== previous.trip?.plan) void storedPlan.write(trip.plan);
    const isCheckpointDue = Math.abs(clock.now() - savedAtMs) >= CHECKPOINT_INTERVAL_MS;
    if (isCheckpointDue || hasTripChanged(trip, previous.trip)) writeCheckpoint(trip, state);
  }

  return {
    async read() {
      const [checkpoint, plan] = await Promise.all([storedCheckpoint.read(), storedPlan.read()]);
      if (!checkpoint) return null;
      const { savedAtMs, position, routeOffsetM, ...trip } = checkpoint;
      return { trip: { ...trip, plan, distanceM: 0 }, savedAtMs, position, routeOffsetM };
    },
    async readSummary() {
      const summary = await storedSummary.read();
      if (summary && clock.now() - summary.endedAtMs <= MAX_SUMMARY_AGE_MS) {
        return { ...summary, trail: decodePolyline(summary.trail) };
      }
      void storedSummary.remove();
      return null;
    },
    watchStore: () => store.subscribe(storeChange),
  };
}
