import {createInstance} from 'i18next';
import germanCountryNames from './countries/de.json';
import englishCountryNames from './countries/en.json';
import germanStrings from './de.json';
import englishStrings from './en.json';

/** Returns an i18next instance for `language` ('en' or 'de'), ready to use. */
export function createI18n(language) {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    fallbackLng: 'en',
    resources: {
      en: {translation: {...englishStrings, countries: englishCountryNames}},
      de: {translation: {...germanStrings, countries: germanCountryNames}},
    },
    // Strings go into <Text>, which does not parse HTML.
    interpolation: {escapeValue: false},
  });
  // The built-in format constructs an Intl.NumberFormat for each distinct value.
  const numberFormat = new Intl.NumberFormat(language);
  i18n.services.formatter.add('number', value => numberFormat.format(value));
  return i18n;
}
