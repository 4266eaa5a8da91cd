import { parsePhoneNumberFromString } from "libphonenumber-js";

/** Returns an E.164 number in its international spacing: "+33 6 39 98 12 34". */
export function formatPhoneNumber(phoneE164: string): string {
  return parsePhoneNumberFromString(phoneE164)?.formatInternational() ?? phoneE164;
}
