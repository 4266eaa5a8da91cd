import { z } from "zod";

import type { BloodType } from "@/lib/api/types";
import { createTextSchema, personNameSchema } from "@/lib/forms";
import { phoneEntrySchema } from "@/lib/phone-number";

export const BLOOD_TYPES: readonly BloodType[] = ["O+", "A+", "B+", "AB+", "O-", "A-", "B-", "AB-"];
export const MAX_MEDICAL_NOTES_LENGTH = 300;
export const MAX_SUPPORT_BODY_LENGTH = 4000;

export function hasMedicalData(values: {
  blood_type?: BloodType | null;
  medical_notes?: string | null;
}): boolean {
  return !!values.blood_type || !!values.medical_notes?.trim();
}

export const profileSchema = z
  .object({
    display_name: personNameSchema,
    phone_e164: phoneEntrySchema,
    blood_type: z.enum(BLOOD_TYPES).nullable(),
    medical_notes: createTextSchema(MAX_MEDICAL_NOTES_LENGTH),
    /** Null until the rider answers. */
    consent_medical: z.boolean().nullable(),
  })
  .refine((values) => !hasMedicalData(values) || values.consent_medical !== null, {
    path: ["consent_medical"],
    error: "Choose yes or no.",
  })
  .transform(({ medical_notes, consent_medical, ...values }) => ({
    ...values,
    medical_notes: medical_notes || null,
    consent_medical: consent_medical ?? undefined,
  }));

export type ProfileInput = z.input<typeof profileSchema>;
export type ProfileValues = z.output<typeof profileSchema>;

export const supportMessageSchema = z.object({
  subject: createTextSchema(120).min(1, "Enter a subject."),
  body: createTextSchema(MAX_SUPPORT_BODY_LENGTH).min(1, "Tell us how we can help."),
});
