import type { CountryCode } from "libphonenumber-js";

/** The covered countries and their neighbours. Hermes has no `Intl.DisplayNames`. */
const COUNTRY_NAMES: Partial<Record<CountryCode, string>> = {
  AD: "Andorra",
  AT: "Austria",
  BE: "Belgium",
  HR: "Croatia",
  CZ: "Czechia",
  DK: "Denmark",
  FR: "France",
  GF: "French Guiana",
  DE: "Germany",
  GP: "Guadeloupe",
  HU: "Hungary",
  IE: "Ireland",
  IT: "Italy",
  LI: "Liechtenstein",
  LU: "Luxembourg",
  MQ: "Martinique",
  YT: "Mayotte",
  MC: "Monaco",
  NL: "Netherlands",
  PL: "Poland",
  PT: "Portugal",
  RE: "Réunion",
  SK: "Slovakia",
  SI: "Slovenia",
  ES: "Spain",
  CH: "Switzerland",
  GB: "United Kingdom",
};

/** Returns the ISO code itself for a country outside the list. */
export function getCountryName(country: CountryCode): string {
  return COUNTRY_NAMES[country] ?? country;
}

/** Returns `selected`, then the listed countries in alphabetical order. */
export function getCountryOptions(selected: CountryCode): CountryCode[] {
  const listed = Object.keys(COUNTRY_NAMES) as CountryCode[];
  return [selected, ...listed.filter((country) => country !== selected)];
}
