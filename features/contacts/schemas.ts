import { z } from "zod";

import type { Contact } from "@/lib/api/types";
import { personNameSchema } from "@/lib/forms";
import { phoneEntrySchema } from "@/lib/phone-number";

export const MAX_CONTACT_COUNT = 5;

const contactSchema = z.object({
  name: personNameSchema,
  phone_e164: phoneEntrySchema,
  share_enabled: z.boolean(),
});

export type ContactValues = z.output<typeof contactSchema>;

/** Also rejects a number that one of `otherContacts` has, which would be texted twice. */
export function createContactSchema(otherContacts: Contact[]): typeof contactSchema {
  return contactSchema.superRefine(({ phone_e164 }, context) => {
    const duplicate = otherContacts.find((contact) => contact.phone_e164 === phone_e164);
    if (!duplicate) return;
    const message = `${duplicate.name} already has this number.`;
    context.addIssue({ code: "custom", path: ["phone_e164"], message });
  });
}
