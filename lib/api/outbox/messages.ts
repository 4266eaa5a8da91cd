import { z } from "zod";

import { routeModeSchema } from "../stored-schemas";

export const measuredPositionSchema = z.object({
  lat: z.number(),
  lon: z.number(),
  accuracyM: z.number(),
});

export const incidentMessageSchema = z.discriminatedUnion("kind", [
  z.object({
    kind: z.literal("incident_create"),
    incidentId: z.string(),
    tripId: z.string(),
    position: measuredPositionSchema,
    peakG: z.number(),
    detectedAtMs: z.number(),
  }),
  z.object({
    kind: z.literal("incident_position"),
    incidentId: z.string(),
    timeMs: z.number(),
    position: measuredPositionSchema,
    isRiding: z.boolean(),
  }),
  z.object({ kind: z.literal("incident_escalate"), incidentId: z.string() }),
  z.object({ kind: z.literal("incident_cancel"), incidentId: z.string() }),
]);

/** `[timeMs, lat, lon, accuracyM]`: a tuple takes half the storage of an object. */
const storedPointSchema = z.tuple([z.number(), z.number(), z.number(), z.number()]);

export const tripMessageSchema = z.discriminatedUnion("kind", [
  z.object({
    kind: z.literal("trip_update"),
    tripId: z.string(),
    body: z.object({
      started_at: z.string().optional(),
      route_mode: routeModeSchema.optional(),
      destination_lat: z.number().optional(),
      destination_lon: z.number().optional(),
      share_token: z.string().nullable().optional(),
    }),
  }),
  z.object({
    kind: z.literal("trip_points"),
    tripId: z.string(),
    points: z.array(storedPointSchema),
  }),
  z.object({
    kind: z.literal("share_message"),
    tripId: z.string(),
    messageId: z.string(),
    body: z.object({
      contact_id: z.string(),
      kind: z.enum(["start", "end"]),
      status: z.enum(["queued", "sent", "failed"]),
    }),
  }),
  z.object({
    kind: z.literal("trip_end"),
    tripId: z.string(),
    endedAtMs: z.number(),
    hasArrived: z.boolean(),
  }),
]);

export type IncidentMessage = z.infer<typeof incidentMessageSchema>;
export type TripMessage = z.infer<typeof tripMessageSchema>;
export type StoredPoint = z.infer<typeof storedPointSchema>;
