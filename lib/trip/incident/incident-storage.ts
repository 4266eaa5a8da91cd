import { z } from "zod";

import type { KeyValueStorage } from "@/lib/adapters";
import { measuredPositionSchema } from "@/lib/api/outbox/messages";
import { callAttemptSchema, contactSchema, incidentStatusSchema } from "@/lib/api/stored-schemas";
import { createStoredValue, type StoredValue } from "@/lib/storage/stored-value";

import type { PhoneIncident } from "../types";

const phoneIncidentSchema: z.ZodType<PhoneIncident> = z.object({
  id: z.string(),
  tripId: z.string(),
  status: incidentStatusSchema,
  peakG: z.number(),
  position: measuredPositionSchema,
  placeLabel: z.string().nullable(),
  isCovered: z.boolean(),
  detectedAtMs: z.number(),
  deadlineMs: z.number(),
  isDelivered: z.boolean(),
  calls: z.array(callAttemptSchema),
  contactTexts: z.array(
    z.object({ contact: contactSchema, status: z.enum(["pending", "unconfirmed", "sent"]) }),
  ),
  needsComposer: z.boolean(),
  isCancelPending: z.boolean(),
  hasRiderCancelled: z.boolean(),
  isCancellationTextSent: z.boolean(),
});

export function createStoredIncident(storage: KeyValueStorage): StoredValue<PhoneIncident> {
  return createStoredValue(storage, "incident", phoneIncidentSchema);
}
