import {
  AsYouType,
  type CountryCode,
  formatIncompletePhoneNumber,
  isSupportedCountry,
  parseIncompletePhoneNumber,
  parsePhoneNumberFromString,
} from "libphonenumber-js";
import { z } from "zod";

const DEFAULT_COUNTRY = "FR";
const INTERNATIONAL_PREFIX = /^(\+|00)/;

/** A phone number as typed. `country` applies only when `text` is in national form. */
export interface PhoneEntry {
  country: CountryCode;
  text: string;
}

/** Returns an E.164 number in its international spacing: "+33 6 39 98 12 34". */
export function formatPhoneNumber(phoneE164: string): string {
  return parsePhoneNumberFromString(phoneE164)?.formatInternational() ?? phoneE164;
}

/** Returns the initial entry for a stored number, or an empty one for the phone's region. */
export function createPhoneEntry(phoneE164: string | null, regionCode: string | null): PhoneEntry {
  return {
    country: regionCode && isSupportedCountry(regionCode) ? regionCode : DEFAULT_COUNTRY,
    text: phoneE164 ? formatPhoneNumber(phoneE164) : "",
  };
}

/** Keeps only the digits and a leading "+", which also replaces a leading "00". */
function normalizeText(text: string): string {
  return parseIncompletePhoneNumber(text).replace(INTERNATIONAL_PREFIX, "+");
}

export function isInternational(text: string): boolean {
  return normalizeText(text).startsWith("+");
}

function parseIncompleteEntry({ country, text }: PhoneEntry): AsYouType {
  const parser = new AsYouType(country);
  parser.input(normalizeText(text));
  return parser;
}

/** Returns the country of the typed calling code, or else the chosen one. */
export function getTypedCountry(entry: PhoneEntry): CountryCode {
  if (!isInternational(entry.text)) return entry.country;
  return parseIncompleteEntry(entry).getCountry() ?? entry.country;
}

/** Drops a typed calling code, which would otherwise override `country`. */
export function changeCountry(entry: PhoneEntry, country: CountryCode): PhoneEntry {
  if (!isInternational(entry.text)) return { ...entry, country };
  return { country, text: parseIncompleteEntry(entry).getNumber()?.nationalNumber ?? "" };
}

/** Returns a react-native-mask-input mask that groups the typed digits and drops none. */
export function getPhoneMask({ country, text }: PhoneEntry): (string | RegExp)[] {
  const formatted = formatIncompletePhoneNumber(parseIncompletePhoneNumber(text), country);
  return [...formatted].map((character) => (/\d/.test(character) ? /\d/ : character));
}

/** Returns the number in E.164, or null when it is incomplete. */
export function parsePhoneEntry({ country, text }: PhoneEntry): string | null {
  const phoneNumber = parsePhoneNumberFromString(normalizeText(text), country);
  if (!phoneNumber?.isPossible()) return null;
  // The length is enough, as new ranges outdate the library, unless a leftover trunk "0" makes up
  // for a missing digit.
  if (phoneNumber.nationalNumber.startsWith("0") && !phoneNumber.isValid()) return null;
  return phoneNumber.number;
}

export const phoneEntrySchema = z.custom<PhoneEntry>().transform((entry, context) => {
  const phoneE164 = parsePhoneEntry(entry);
  if (phoneE164) return phoneE164;
  context.addIssue(
    entry.text
      ? "That isn’t a complete number. Check the digits and the country."
      : "Enter a phone number.",
  );
  return z.NEVER;
});
