import germanCountryNames from './countries/de.json';
import englishCountryNames from './countries/en.json';

/** Maps an ISO country code to its names in all supported languages. */
export const COUNTRY_NAMES_BY_CODE = Object.fromEntries(
  Object.entries(englishCountryNames).map(([code, name]) => [
    code,
    [name, germanCountryNames[code]],
  ]),
);
