import { type Language, LANGUAGES } from '@moonline/domain';
import { getCountries } from 'libphonenumber-js/max';

// Up to three words that do not start in lower case, a comma, and the candidate country.
const REGION = /^(?:[^\s,a-z][^\s,]*(?: [^\s,a-z][^\s,]*){0,2}, )?(?<country>[^,]+)$/;

export function listCountryNames(language: Language): string[] {
  const displayNames = new Intl.DisplayNames(language, { type: 'region' });
  return getCountries().map((countryCode) => displayNames.of(countryCode) ?? countryCode);
}

const COUNTRY_NAMES = new Set(LANGUAGES.flatMap(listCountryNames));

/** Reports whether `text` has the form "Place, Country" or "Country". */
export function isPlaceName(text: string): boolean {
  return COUNTRY_NAMES.has(REGION.exec(text)?.groups?.country ?? '');
}
