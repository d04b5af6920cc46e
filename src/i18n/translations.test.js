import germanStrings from './de.json';
import englishStrings from './en.json';

/** Returns `[key, text]` pairs, with keys as `t` takes them: "home.title". */
function flattenStrings(strings, prefix = '') {
  return Object.entries(strings).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenStrings(value, `${prefix}${key}.`),
  );
}

const listKeys = strings => flattenStrings(strings).map(([key]) => key);

const listPlaceholders = strings =>
  flattenStrings(strings).map(([key, text]) => [key, text.match(/{{.*?}}/g)?.sort()]);

test('German has the same keys as English', () => {
  expect(listKeys(germanStrings)).toEqual(listKeys(englishStrings));
});

test('each German string has the placeholders of its English one', () => {
  expect(listPlaceholders(germanStrings)).toEqual(listPlaceholders(englishStrings));
});
