/** Validators for the API objects that the phone stores. */
import { z } from "zod";

import type { CallAttempt, Contact, IncidentStatus, Route, RouteMode } from "./types";

export const routeModeSchema: z.ZodType<RouteMode> = z.enum(["fast", "fun", "compromise"]);

export const contactSchema: z.ZodType<Contact> = z.object({
  id: z.string(),
  name: z.string(),
  phone_e164: z.string(),
  share_enabled: z.boolean(),
});

/** The fields of Rider that a ride reads. */
export const riderSettingsSchema = z.object({
  id: z.string(),
  display_name: z.string().nullable(),
  share_default: z.boolean(),
  bend_alerts: z.boolean(),
  audio_alerts: z.boolean(),
});

export const incidentStatusSchema: z.ZodType<IncidentStatus> = z.enum([
  "countdown",
  "open",
  "calling",
  "rescue_sent",
  "cancelled_by_rider",
  "cancelled_movement",
  "closed_ok",
]);

export const callAttemptSchema: z.ZodType<CallAttempt> = z.object({
  n: z.number(),
  at: z.string(),
  outcome: z.enum(["answered", "no_answer"]),
});

const stepSchema = z.object({
  type: z.string(),
  modifier: z.string().nullable(),
  exit: z.number().nullable(),
  name: z.string(),
  ref: z.string().nullable(),
  destinations: z.string().nullable(),
  rotary_name: z.string().nullable(),
  is_ferry: z.boolean(),
  bearing_after: z.number(),
  lat: z.number(),
  lon: z.number(),
  offset_m: z.number(),
  duration_s: z.number(),
});

const bendSchema = z.object({
  start_m: z.number(),
  end_m: z.number(),
  lat: z.number(),
  lon: z.number(),
  radius_m: z.number(),
  direction: z.enum(["left", "right"]),
  angle_deg: z.number(),
});

export const routeSchema: z.ZodType<Route> = z.object({
  name: z.string(),
  polyline: z.string(),
  distance_m: z.number(),
  duration_s: z.number(),
  bend_score: z.number(),
  steps: z.array(stepSchema),
  bends: z.array(bendSchema),
});
