import moment from 'moment';
import {scoreDay, scoreDays} from '../../jest/scoringBuilders';
import {buildForecast} from '../../jest/weatherBuilders';
import {getLocalDate} from '.';

test.each([
  ['2026-07-03T21:00:00-04:00', '+02:00', '2026-07-04'],
  ['2026-07-04T21:59:59Z', '+02:00', '2026-07-04'],
  ['2026-07-04T22:00:00Z', '+02:00', '2026-07-05'],
  ['2026-07-04T18:29:59Z', '+05:30', '2026-07-04'],
  ['2026-07-04T18:30:00Z', '+05:30', '2026-07-05'],
  ['2026-07-04T12:00:00Z', '+12:00', '2026-07-05'],
  ['2026-07-05T06:00:00Z', '-07:00', '2026-07-04'],
  ['2026-07-04T23:59:59Z', '+00:00', '2026-07-04'],
  ['2026-08-31T22:00:00Z', '+02:00', '2026-09-01'],
])('at %s the date at offset %s is %s', (now, utcOffset, expectedDate) => {
  expect(getLocalDate(buildForecast({utcOffset}), Date.parse(now))).toBe(expectedDate);
});

test.each([
  ['+05:30', '10:30', '14:30'],
  ['+05:45', '10:45', '14:45'],
  ['-02:30', '10:30', '14:30'],
])('at 11:15 and offset %s the window is %s to %s', (utcOffset, bestWindowStart, bestWindowEnd) => {
  const day = scoreDay({utcOffset, now: `2026-07-04T11:15:00${utcOffset}`});

  expect(day).toMatchObject({bestWindowStart, bestWindowEnd});
});

describe.each([
  {today: '2026-03-29', utcOffset: '+01:00', newOffset: '+02:00', hoursSinceRain: 6},
  {today: '2026-10-25', utcOffset: '+02:00', newOffset: '+01:00', hoursSinceRain: 8},
])('the daylight-saving change of $today', ({today, utcOffset, newOffset, hoursSinceRain}) => {
  const changeTime = `${today}T01:00:00Z`;
  const getWeather = ({dayIndex, hour}) => (dayIndex === -1 && hour === 23 ? {precipMm: 10} : {});
  const rows = buildForecast({today, utcOffset, dayCount: 2, getWeather}).map(row =>
    moment(row.time).isBefore(changeTime)
      ? row
      : {...row, time: moment(row.time).utcOffset(newOffset).format(), isDay: true},
  );

  test('leaves the day complete', () => {
    expect(scoreDays(rows, {now: changeTime})[0]).toMatchObject({date: today, isIncomplete: false});
  });

  test('decays the rain of 23:00 by elapsed hours', () => {
    const [day] = scoreDays(rows, {now: changeTime});

    expect(day.hours[0].score).toBe(Math.round(100 - 4 * 10 * 0.9 ** hoursSinceRain));
  });

  test('ends the day at midnight of the new offset', () => {
    const lastSecondMs = Date.parse(`${today}T23:59:59${newOffset}`);

    expect(getLocalDate(rows, lastSecondMs)).toBe(today);
    expect(getLocalDate(rows, lastSecondMs + 1000)).not.toBe(today);
  });
});
