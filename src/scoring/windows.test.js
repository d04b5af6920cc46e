import {scoreDay} from '../../jest/scoringBuilders';

const CLOUDY_FROM_14 = [14, 15, 16, 17, 18, 19, 20].map(hour => ({hour, weather: {cloudPct: 100}}));

function scoreTodayAt(time, options) {
  return scoreDay({rows: CLOUDY_FROM_14, now: `2026-07-04T${time}:00+02:00`, ...options});
}

test.each([
  ['05:00', '06:00', 100],
  ['10:59', '10:00', 100],
  ['11:00', '11:00', 95],
  ['14:30', '14:00', 80],
  ['19:00', '17:00', 80],
  ['23:59', '17:00', 80],
])("at %s today's window starts at %s and scores %i", (time, bestWindowStart, score) => {
  expect(scoreTodayAt(time)).toMatchObject({bestWindowStart, score});
});

test.each([
  ['15:59', false],
  ['16:00', true],
])('with daylight until 16:00, isOver at %s is %s', (time, isOver) => {
  expect(scoreTodayAt(time, {daylight: [8, 16]})).toMatchObject({isOver, score: 90});
});

test('the earliest window wins against one that is better within the tolerance', () => {
  const day = scoreDay({rows: [{hour: 6, weather: {cloudPct: 1e-6}}]});

  expect(day.bestWindowStart).toBe('06:00');
});

test('a window does not span a dark hour', () => {
  expect(scoreDay({rows: [{hour: 8, weather: {isDay: false}}]}).bestWindowStart).toBe('09:00');
});
