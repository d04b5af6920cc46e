import parameters from '../generated/scoringParameters.json';
import {roundHalfUp} from './arithmetic';
import {buildChartHours, isChartHour} from './chartHours';
import {selectGear} from './gear';
import {scoreHour} from './hourScore';
import {
  addDays,
  addHour,
  countDaysBetween,
  getLocalDate,
  getLocalNowMs,
  HOUR_MS,
  parseHour,
} from './localTime';
import {findLateRain, listHazards} from './notices';
import {selectReason} from './reason';
import {computeMeanPenalties, findBestWindow, listWindows, summarizeWeather} from './windows';

const {bands, certainDayCount, ridingHours} = parameters;

export function getScoreBand(score) {
  return bands.find(band => score >= band.minScore).name;
}

/** Whether every row exists from the previous day's first riding hour through `date`'s last. */
function isDayComplete(hours, date) {
  const findIndex = (hourDate, localHour) =>
    hours.findIndex(hour => hour.localHour === localHour && hour.date === hourDate);
  const firstIndex = findIndex(addDays(date, -1), ridingHours.first);
  const lastIndex = findIndex(date, ridingHours.last);
  if (firstIndex === -1 || lastIndex === -1) {
    return false;
  }
  // Elapsed time, not a fixed row count: a daylight-saving change adds or removes a row.
  const elapsedHourCount = (hours[lastIndex].startMs - hours[firstIndex].startMs) / HOUR_MS;
  return lastIndex - firstIndex === elapsedHourCount;
}

function buildScoredFields(window, dayHours, {ridingStyle, nowMs}) {
  const score = roundHalfUp(window.meanScore);
  const meanPenalties = computeMeanPenalties(window);
  const windowWeather = summarizeWeather(window);
  return {
    score,
    band: getScoreBand(score),
    unscoredReason: null,
    isOver: nowMs >= window.endMs,
    bestWindowStart: window.hours[0].startTime,
    bestWindowEnd: addHour(window.hours.at(-1).startTime),
    factors: Object.fromEntries(
      meanPenalties.map(([factor, penalty]) => [factor, roundHalfUp(penalty)]),
    ),
    gear: selectGear(windowWeather),
    windowWeather,
    reason: selectReason({window, windowWeather, meanPenalties, ridingStyle}),
    lateRain: findLateRain(dayHours, window),
  };
}

function buildUnscoredFields(chartHours) {
  return {
    score: null,
    band: null,
    unscoredReason: chartHours.every(hour => hour.weather) ? 'shortDaylight' : 'noForecast',
    isOver: false,
    bestWindowStart: null,
    bestWindowEnd: null,
    factors: null,
    gear: null,
    windowWeather: null,
    reason: null,
    lateRain: null,
  };
}

function scoreHoursByDate(hours, today, options) {
  const hoursByDate = {};
  hours.forEach((hour, index) => {
    if (isChartHour(hour) && hour.date >= today) {
      hoursByDate[hour.date] ??= [];
      hoursByDate[hour.date].push(scoreHour(hours, index, options));
    }
  });
  return hoursByDate;
}

/**
 * Returns one DayScore (see docs/scoring.md) for each of the destination's dates from today on:
 * `dayCount` days, by default through the end of the forecast. A date without rows is unscored.
 *
 * @param {object[]} hourlyWeather Rows of GET /forecast, in time order.
 * @param {{ridingStyle: 'touring'|'sport', bearingDeg: ?number, shaded: boolean, nowMs: number,
 *   computedAt?: string, dayCount?: number}} options
 */
export function computeDayScores(hourlyWeather, options) {
  if (hourlyWeather.length === 0) {
    return [];
  }
  const {nowMs, computedAt = null} = options;
  const hours = hourlyWeather.map(parseHour);
  const today = getLocalDate(hourlyWeather, nowMs);
  const localNowMs = getLocalNowMs(hourlyWeather, nowMs);
  const hoursByDate = scoreHoursByDate(hours, today, options);
  const dayCount = options.dayCount ?? Math.max(0, countDaysBetween(today, hours.at(-1).date) + 1);

  return Array.from({length: dayCount}, (_, dayIndex) => {
    const date = addDays(today, dayIndex);
    const dayHours = hoursByDate[date] ?? [];
    const window = findBestWindow(listWindows(dayHours), nowMs);
    const windowHours = window?.hours ?? [];
    const {localMinute} = dayHours[0] ?? hours.at(-1);
    const chartHours = buildChartHours({date, dayHours, windowHours, localMinute, localNowMs});
    return {
      date,
      dayIndex,
      computedAt,
      isIncomplete: !isDayComplete(hours, date),
      isUncertain: dayIndex >= certainDayCount,
      hours: chartHours,
      hazards: listHazards(dayHours),
      ...(window ? buildScoredFields(window, dayHours, options) : buildUnscoredFields(chartHours)),
    };
  });
}
