import fc from 'fast-check';
import moment from 'moment';
import {scoreDay} from '../../jest/scoringBuilders';
import {createI18n} from './createI18n';
import {createFormatter} from './formatter';

function buildFormatter({language = 'en', tempUnit = 'C', distanceUnit = 'km'} = {}) {
  return createFormatter({t: createI18n(language).t, language, tempUnit, distanceUnit});
}

const replaceNoBreakSpaces = text => text.replaceAll('\u00a0', ' ');

test.each([
  ['formatTemperature', 11.4, {}, '11 °C'],
  ['formatTemperature', 22, {tempUnit: 'F'}, '72 °F'],
  ['formatDegrees', -0.3, {}, '0°'],
  ['formatDegrees', -0.6, {}, '-1°'],
  ['formatSpeed', 100, {}, '100 km/h'],
  ['formatSpeed', 100, {distanceUnit: 'mi'}, '62 mph'],
  ['formatDistance', 16.1, {distanceUnit: 'mi'}, '10 mi'],
  ['formatElevation', 2758, {}, '2,758 m'],
  ['formatElevation', 2758, {language: 'de'}, '2.758 m'],
  ['formatElevation', 2758, {distanceUnit: 'mi'}, '9,049 ft'],
  ['formatPrecipitation', 1.26, {language: 'de'}, '1,3 mm'],
  ['formatPrecipitation', 12.7, {distanceUnit: 'mi'}, '0.5 in'],
  ['formatCoordinates', {lat: 46.5286, lon: -0.0001}, {}, '46.529, 0'],
  ['formatMonth', 3, {language: 'de'}, 'März'],
  ['formatDayName', {date: '2026-07-05', dayIndex: 1}, {}, 'Tomorrow'],
  ['formatDayName', {date: '2026-07-10', dayIndex: 6}, {}, 'Friday'],
  ['formatDayName', {date: '2026-07-11', dayIndex: 7}, {}, 'Sat 11th'],
])('%s(%j) with %j is "%s"', (functionName, value, options, expectedText) => {
  expect(replaceNoBreakSpaces(buildFormatter(options)[functionName](value))).toBe(expectedText);
});

test.each(['C', 'F'])('no temperature reads "-0" in °%s', tempUnit => {
  const {formatTemperature} = buildFormatter({tempUnit});

  fc.assert(
    fc.property(fc.integer({min: -200, max: 10}), tenthsC => {
      expect(formatTemperature(tenthsC / 10)).not.toMatch(/^-0/);
    }),
    {seed: 1, numRuns: 1000},
  );
});

test.each([
  ['2026-07-04T23:59', '08:05'],
  ['2026-07-05T00:01', '4 Jul, 08:05'],
])('at %s the timestamp 08:05 on 4 July is "%s"', (now, expectedText) => {
  const timeMs = Date.parse('2026-07-04T08:05');

  expect(buildFormatter().formatTimestamp(timeMs, Date.parse(now))).toBe(expectedText);
});

test.each([
  [moment('2026-07-04T12:00').format('Z'), false],
  ['-01:30', true],
])('a window at UTC offset %s says "local time": %s', (utcOffset, isLabelExpected) => {
  const text = buildFormatter().formatBestWindow(scoreDay({utcOffset}));

  expect(/local\stime$/.test(text)).toBe(isLabelExpected);
});
