import { z } from "zod";

import type { BloodType, Rider } from "@/lib/api/types";
import { createTextSchema, personNameSchema } from "@/lib/forms";
import { phoneEntrySchema } from "@/lib/phone-number";

export const BLOOD_TYPES: readonly BloodType[] = ["O+", "A+", "B+", "AB+", "O-", "A-", "B-", "AB-"];
export const MAX_MEDICAL_NOTES_LENGTH = 300;
export const MAX_SUPPORT_BODY_LENGTH = 4000;

type MedicalData = Pick<Rider, "blood_type" | "medical_notes">;

export function hasMedicalData(data: MedicalData): boolean {
  return data.blood_type !== null || data.medical_notes !== null;
}

/** Saving new or changed medical data needs an explicit yes or no for the rescue desk. */
export function needsMedicalConsent(next: MedicalData, stored?: MedicalData): boolean {
  const isChanged =
    next.blood_type !== stored?.blood_type || next.medical_notes !== stored.medical_notes;
  return hasMedicalData(next) && isChanged;
}

export const profileSchema = z.object({
  display_name: personNameSchema,
  phone_e164: phoneEntrySchema,
  blood_type: z.enum(BLOOD_TYPES).nullable(),
  medical_notes: createTextSchema(MAX_MEDICAL_NOTES_LENGTH).transform((notes) => notes || null),
});

export type ProfileInput = z.input<typeof profileSchema>;
export type ProfileValues = z.output<typeof profileSchema>;

export const supportMessageSchema = z.object({
  subject: createTextSchema(120).min(1, "Enter a subject."),
  body: createTextSchema(MAX_SUPPORT_BODY_LENGTH).min(1, "Tell us how we can help."),
});
