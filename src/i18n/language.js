import {getLocales} from 'react-native-localize';

const SUPPORTED_LANGUAGES = ['en', 'de'];

/** Returns the first supported language among the device's locales, or 'en'. */
export function getPreferredLanguage() {
  const locale = getLocales().find(({languageCode}) => SUPPORTED_LANGUAGES.includes(languageCode));
  return locale?.languageCode ?? 'en';
}
