import {scoreDay, scoreDays, scoreWindow} from '../../jest/scoringBuilders';
import {buildForecast} from '../../jest/weatherBuilders';
import {getScoreBand} from '.';

describe('the list of days', () => {
  test('runs from today through the last date of the forecast', () => {
    expect(scoreDays(buildForecast({dayCount: 2}))).toMatchObject([
      {date: '2026-07-04', dayIndex: 0},
      {date: '2026-07-05', dayIndex: 1},
    ]);
  });

  test('includes a date without rows as unscored', () => {
    const getWeather = ({dayIndex}) => (dayIndex === 1 ? null : {});

    const days = scoreDays(buildForecast({dayCount: 3, getWeather}));

    expect(days.map(day => day.score)).toEqual([100, null, 100]);
  });

  test('is padded to dayCount', () => {
    const days = scoreDays(buildForecast({dayCount: 1}), {dayCount: 3});

    expect(days.map(day => day.unscoredReason)).toEqual([null, 'noForecast', 'noForecast']);
  });

  test('is limited to dayCount when the clock is years behind', () => {
    expect(scoreDays(buildForecast(), {now: '1970-01-01T00:00:00Z', dayCount: 10})).toHaveLength(
      10,
    );
  });

  test('starts today when every row is in the past', () => {
    const days = scoreDays(buildForecast({today: '2026-06-01'}), {dayCount: 1});

    expect(days).toMatchObject([{date: '2026-07-04', score: null}]);
  });

  test('is empty without rows', () => {
    expect(scoreDays([], {dayCount: 10})).toEqual([]);
  });

  test('marks the days after the fifth as uncertain', () => {
    const uncertainDays = scoreDays(buildForecast({dayCount: 7})).filter(day => day.isUncertain);

    expect(uncertainDays.map(day => day.dayIndex)).toEqual([5, 6]);
  });
});

test('a day carries the computedAt that it was given', () => {
  const computedAt = '2026-07-04T02:00:00.000Z';

  expect(scoreDay({computedAt}).computedAt).toBe(computedAt);
});

test.each([
  [0, 'poor'],
  [39, 'poor'],
  [40, 'fair'],
  [69, 'fair'],
  [70, 'good'],
  [84, 'good'],
  [85, 'perfect'],
  [100, 'perfect'],
])('score %i is in band %s', (score, expectedBand) => {
  expect(getScoreBand(score)).toBe(expectedBand);
});

test('a mean of 84.5 is in the band of 85', () => {
  expect(scoreDay({weather: {chanceRain: 45, cloudPct: 10}}).band).toBe('perfect');
});

test('factors are the rounded mean penalties of the window', () => {
  const weather = {precipMm: 0.1, windKph: 40, gustKph: 40, windDeg: 90, tempC: 15, cloudPct: 50};

  expect(scoreDay({weather, bearingDeg: 0}).factors).toEqual({
    rain: 3,
    wetness: 4,
    crosswind: 20,
    gusts: 8,
    temperature: 6,
    sun: 10,
  });
});

test('the sun factor is 0 for sport', () => {
  expect(scoreDay({weather: {cloudPct: 90}, ridingStyle: 'sport'}).factors.sun).toBe(0);
});

test.each([
  ['tempC', {meanTempC: 10}],
  ['gustKph', {maxGustKph: 20}],
  ['chanceRain', {maxChanceRain: 20}],
  ['cloudPct', {meanCloudPct: 10}],
  ['windKph', {meanCrosswindKph: 7}],
  ['precipMm', {totalPrecipMm: 40, meanWetnessMm: 4.5}],
])('windowWeather summarizes %s as %j', (field, expected) => {
  expect(scoreWindow(field, [0, 0, 20, 20]).windowWeather).toMatchObject(expected);
});

describe('an unscored day', () => {
  test('reports short daylight when no row is absent', () => {
    expect(scoreDay({daylight: [11, 14]}).unscoredReason).toBe('shortDaylight');
  });

  test('reports no forecast when an absent row breaks its windows', () => {
    const day = scoreDay({daylight: [9, 14], rows: [{hour: 11, weather: null}]});

    expect(day.unscoredReason).toBe('noForecast');
  });
});

test.each([
  {dayOffset: -1, hour: 5, expected: false},
  {dayOffset: -1, hour: 6, expected: true},
  {dayOffset: 0, hour: 2, expected: true},
  {dayOffset: 0, hour: 20, expected: true},
  {dayOffset: 0, hour: 21, expected: false},
])('isIncomplete is $expected without hour $hour of day $dayOffset', ({expected, ...row}) => {
  expect(scoreDay({rows: [{...row, weather: null}]}).isIncomplete).toBe(expected);
});
