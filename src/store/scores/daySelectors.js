import {createSelector, lruMemoize, weakMapMemoize} from '@reduxjs/toolkit';
import {shallowEqual} from 'react-redux';
import {findRoad, isUsuallyClosed} from '../../catalog';
import {computeDayScores, getLocalDate} from '../../scoring';
import {selectDestination, selectDestinationIds} from '../destinations/destinationsSlice';
import {selectForecast} from '../forecasts/forecastsSlice';
import {selectNowMs} from '../lifecycle/environmentSlice';
import {selectIsPremium} from '../premium/entitlementSlice';
import {FORECAST_DAY_COUNT, isDayLocked} from '../premium/planRules';
import {selectRidingStyle} from '../profile/profileSlice';
import {selectAlertedDates} from '../push/alertedDatesSlice';

const HOUR_MS = 60 * 60 * 1000;
const QUARTER_HOUR_MS = HOUR_MS / 4;

const roundDown = (value, step) => Math.floor(value / step) * step;

/**
 * Scores change only when a forecast row ends, on the UTC hour, and at the destination's midnight,
 * which falls on a later quarter of that hour in zones such as India's and Nepal's.
 */
function getScoringTimeMs(hours, quarterHourMs) {
  const hourMs = roundDown(quarterHourMs, HOUR_MS);
  const isSameDate = getLocalDate(hours, hourMs) === getLocalDate(hours, quarterHourMs);
  return isSameDate ? hourMs : quarterHourMs;
}

function buildDays(dayScores, destinationId, catalogId, isPremium, alertedDates) {
  const road = findRoad(catalogId);
  return dayScores.map(day => {
    const {date, dayIndex} = day;
    if (isDayLocked(day, {isPremium, alertedDates})) {
      return {date, dayIndex, isLocked: true};
    }
    const isClosed = road !== undefined && isUsuallyClosed(road, date);
    return {...day, destinationId, isLocked: false, isUsuallyClosed: isClosed};
  });
}

// Each forecast has its own caches, of one result each, which are garbage-collected with it.
// createSelector's default cache would keep a result for every past hour, style and bearing.
const getMemoizedSteps = weakMapMemoize(({hours, fetchedAtMs}) => ({
  getScoringTimeMs: lruMemoize(quarterHourMs => getScoringTimeMs(hours, quarterHourMs)),
  computeDayScores: lruMemoize((ridingStyle, bearingDeg, shaded, nowMs) =>
    computeDayScores(hours, {
      ridingStyle,
      bearingDeg,
      shaded,
      nowMs,
      computedAt: new Date(fetchedAtMs).toISOString(),
      dayCount: FORECAST_DAY_COUNT,
    }),
  ),
  buildDays: lruMemoize(buildDays),
}));

/**
 * Returns a destination's 10 days from its own today on, or null without a cached forecast. A
 * locked day has only `date`, `dayIndex` and `isLocked`, so nothing derived from it reveals it.
 */
export function selectDays(state, id) {
  const forecast = selectForecast(state, id);
  if (!forecast) {
    return null;
  }
  const {bearingDeg, shaded, catalogId} = selectDestination(state, id);
  const steps = getMemoizedSteps(forecast);
  const nowMs = steps.getScoringTimeMs(roundDown(selectNowMs(state), QUARTER_HOUR_MS));
  const dayScores = steps.computeDayScores(selectRidingStyle(state), bearingDeg, shaded, nowMs);
  const alertedDates = selectAlertedDates(state, id);
  return steps.buildDays(dayScores, id, catalogId, selectIsPremium(state), alertedDates);
}

const selectDayLists = lruMemoize(
  state => selectDestinationIds(state).map(id => selectDays(state, id)),
  {resultEqualityCheck: shallowEqual},
);

/** Returns the days of all destinations in one array, in the order of the destinations. */
export const selectAllDays = createSelector([selectDayLists], dayLists =>
  dayLists.flatMap(days => days ?? []),
);
