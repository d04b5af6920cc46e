// Scores built forecasts for the tests of src/scoring.
import {computeDayScores} from '../src/scoring';
import {buildForecast} from './weatherBuilders';

/** Scores `rows` for a touring rider, by default at 05:00 on the built forecast's first day. */
export function scoreDays(rows, {now = '2026-07-04T05:00:00+02:00', ...options} = {}) {
  return computeDayScores(rows, {
    ridingStyle: 'touring',
    bearingDeg: null,
    shaded: false,
    nowMs: Date.parse(now),
    ...options,
  });
}

/**
 * Scores 2026-07-04. `daylight` is `[firstHour, endHour]`. Each of `rows` is
 * `{dayOffset, hour, weather}` and overrides one row, or omits it when its `weather` is null.
 */
export function scoreDay({weather, rows = [], daylight = [6, 21], utcOffset, ...options} = {}) {
  function getWeather({dayIndex, hour}) {
    const row = rows.find(item => (item.dayOffset ?? 0) === dayIndex && item.hour === hour);
    const isDay = hour >= daylight[0] && hour < daylight[1];
    return row?.weather === null ? null : {isDay, ...row?.weather};
  }
  return scoreDays(buildForecast({dayCount: 1, utcOffset, weather, getWeather}), options)[0];
}

/** Scores a day whose only window is 10:00–14:00, where `field` takes the four `values`. */
export function scoreWindow(field, values) {
  const rows = values.map((value, index) => ({hour: 10 + index, weather: {[field]: value}}));
  return scoreDay({daylight: [10, 14], rows});
}
