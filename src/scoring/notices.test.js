import {scoreDay} from '../../jest/scoringBuilders';
import {listHazardPeriods} from './notices';

function buildRainRows(amountsByHour) {
  return Object.entries(amountsByHour).map(([hour, precipMm]) => ({
    hour: Number(hour),
    weather: {precipMm},
  }));
}

describe('hazards', () => {
  test('accompany a score of 100, each once with its first hour', () => {
    const rows = [
      {hour: 14, weather: {precipMm: 8, hazards: ['heavyRain']}},
      {hour: 15, weather: {precipMm: 8, gustKph: 90, hazards: ['strongGusts', 'heavyRain']}},
    ];

    expect(scoreDay({rows})).toMatchObject({
      score: 100,
      hazards: [
        {type: 'heavyRain', startTime: '14:00'},
        {type: 'strongGusts', startTime: '15:00'},
      ],
    });
  });

  test.each([
    [5, []],
    [6, [{type: 'ice', startTime: '06:00'}]],
    [20, [{type: 'ice', startTime: '20:00'}]],
    [21, []],
  ])('of hour %i on a day without daylight are %j', (hour, expected) => {
    const day = scoreDay({daylight: [0, 0], rows: [{hour, weather: {hazards: ['ice']}}]});

    expect(day.hazards).toEqual(expected);
  });
});

test('a hazard that returns has one period for each run of hours', () => {
  const rows = [6, 19, 20].map(hour => ({hour, weather: {hazards: ['strongGusts']}}));

  expect(listHazardPeriods(scoreDay({rows}).hours, 'strongGusts')).toEqual([
    {startTime: '06:00', endTime: '07:00'},
    {startTime: '19:00', endTime: '21:00'},
  ]);
});

describe('lateRain', () => {
  test('reports 1 mm in total after a dry window', () => {
    const day = scoreDay({rows: buildRainRows({15: 0.7, 16: 0.2, 17: 0.1})});

    expect(day.lateRain).toEqual({startTime: '15:00'});
  });

  test.each([
    ['less than 1 mm follows the window', {15: 0.9}],
    ['the window has 1 mm itself', {11: 1, 15: 5}],
    ['the rain precedes the window', {7: 5}],
    ['the rain starts at 21:00', {21: 5}],
  ])('is null when %s', (_description, amountsByHour) => {
    expect(scoreDay({daylight: [10, 14], rows: buildRainRows(amountsByHour)}).lateRain).toBeNull();
  });
});
