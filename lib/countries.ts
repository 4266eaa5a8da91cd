import { type CountryCode, getCountryCallingCode } from "libphonenumber-js";

// The English names of the Unicode CLDR, in alphabetical order. Hermes has no `Intl.DisplayNames`.
import COUNTRY_NAMES from "./country-names.json";
import { normalizeSearchText } from "./search-text";

const COUNTRIES = Object.keys(COUNTRY_NAMES) as CountryCode[];

export function getCountryName(country: CountryCode): string {
  return COUNTRY_NAMES[country];
}

export function formatCallingCode(country: CountryCode): string {
  return `+${getCountryCallingCode(country)}`;
}

/** Returns the countries whose name or calling code contains `query`, with `selected` first. */
export function searchCountries(query: string, selected: CountryCode): CountryCode[] {
  const normalizedQuery = normalizeSearchText(query);
  return [selected, ...COUNTRIES.filter((country) => country !== selected)].filter((country) =>
    normalizeSearchText(`${getCountryName(country)} ${formatCallingCode(country)}`).includes(
      normalizedQuery,
    ),
  );
}
