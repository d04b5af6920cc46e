import {scoreDay} from '../../jest/scoringBuilders';

test.each([
  [{}, 'ideal'],
  [{cloudPct: 14}, 'ideal'],
  [{cloudPct: 15}, 'cloud'],
  [{precipMm: 0.1, chanceRain: 80}, 'rain'],
  [{precipMm: 0.05}, 'rain'],
  [{chanceRain: 45}, 'rainChance'],
  [{windKph: 40, gustKph: 40}, 'crosswind'],
  [{windKph: 40, gustKph: 60}, 'gusts'],
  [{tempC: 11}, 'coldAndDry'],
  [{tempC: 11, precipMm: 0.1}, 'cold'],
  [{tempC: 33}, 'hot'],
])('the reason for %j is %s', (weather, expectedReason) => {
  expect(scoreDay({weather}).reason).toBe(expectedReason);
});

test.each([
  [0, 3, 'wetFromToday'],
  [-1, 23, 'wetFromYesterday'],
  [-2, 23, 'wetFromEarlierDays'],
])('rain on day %i at hour %i outweighs later drizzle as %s', (dayOffset, hour, expectedReason) => {
  const rows = [
    {dayOffset, hour, weather: {precipMm: 30}},
    {hour: 5, weather: {precipMm: 0.1}},
  ];

  expect(scoreDay({rows, daylight: [6, 10]}).reason).toBe(expectedReason);
});

test('a cold road that is still damp is not reported as dry', () => {
  const day = scoreDay({weather: {tempC: 6}, rows: [{hour: 5, weather: {precipMm: 5}}]});

  expect(day.reason).toBe('cold');
});
