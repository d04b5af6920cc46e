import {getLocales} from 'react-native-localize';
import {getPreferredLanguage} from './language';

test.each([
  [['de', 'en'], 'de'],
  [['it', 'de', 'en'], 'de'],
  [['fr'], 'en'],
])('the device languages %j give "%s"', (languageCodes, expectedLanguage) => {
  getLocales.mockReturnValue(languageCodes.map(languageCode => ({languageCode})));

  expect(getPreferredLanguage()).toBe(expectedLanguage);
});
