import {scoreDay, scoreDays} from '../../jest/scoringBuilders';
import {buildForecast} from '../../jest/weatherBuilders';

function listStartTimes(day, flagName) {
  return day.hours.filter(hour => hour[flagName]).map(hour => hour.startTime);
}

test('the hours of the best window are marked', () => {
  const day = scoreDay({daylight: [10, 14]});

  expect(listStartTimes(day, 'isInWindow')).toEqual(['10:00', '11:00', '12:00', '13:00']);
});

test('a dark hour has weather and no score', () => {
  expect(scoreDay({daylight: [8, 17]}).hours[0]).toMatchObject({score: null, weather: {tempC: 22}});
});

test('an absent hour keeps its start time', () => {
  const day = scoreDay({utcOffset: '+05:30', rows: [{hour: 20, weather: null}]});

  expect(day.hours.slice(14)).toMatchObject([{startTime: '20:30', score: null, weather: null}]);
});

test.each([
  ['+02:00', ['08:00'], ['06:00', '07:00']],
  ['+05:30', ['07:30'], ['06:30']],
])('at 08:15%s the current hour is %j, after %j', (utcOffset, currentTimes, pastTimes) => {
  const day = scoreDay({utcOffset, now: `2026-07-04T08:15:00${utcOffset}`});

  expect(listStartTimes(day, 'isCurrent')).toEqual(currentTimes);
  expect(listStartTimes(day, 'isPast')).toEqual(pastTimes);
});

test('tomorrow has no current or past hour', () => {
  const [, tomorrow] = scoreDays(buildForecast(), {now: '2026-07-04T12:00:00+02:00'});

  expect(tomorrow.hours.filter(hour => hour.isCurrent || hour.isPast)).toEqual([]);
});
