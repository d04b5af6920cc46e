import {createStableSelector} from '../createStableSelector';
import {selectAllDays, selectDays} from './daySelectors';

export const MIN_RECOMMENDED_SCORE = 70;

const isCandidate = day => !day.isLocked && day.score !== null && !day.isIncomplete && !day.isOver;
const isGoodDay = day => isCandidate(day) && day.score >= MIN_RECOMMENDED_SCORE;

const compareByScore = (a, b) => b.score - a.score || a.dayIndex - b.dayIndex;
const compareByWarnings = (a, b) =>
  Number(a.isUsuallyClosed) - Number(b.isUsuallyClosed) ||
  Number(a.hazards.length > 0) - Number(b.hazards.length > 0) ||
  Number(a.lateRain !== null) - Number(b.lateRain !== null) ||
  compareByScore(a, b);

/** Whether the app may tell the rider to ride in the best window of `day`. */
export function isWindowRecommended(day) {
  const hasHazardInWindow = day.hours.some(
    hour => hour.isInWindow && hour.weather.hazards.length > 0,
  );
  return isGoodDay(day) && !day.isUsuallyClosed && !hasHazardInWindow;
}

/** Returns the highest-scoring day that is unlocked, complete and not over, or null. */
export const selectBestDay = (state, id) =>
  selectDays(state, id)?.filter(isCandidate).sort(compareByScore)[0] ?? null;

function findBestRide(days) {
  const candidates = days.filter(isCandidate);
  if (candidates.length === 0) {
    return {status: 'unknown'};
  }
  const [day] = candidates.filter(isGoodDay).sort(compareByWarnings);
  return day ? {status: 'found', destinationId: day.destinationId, day} : {status: 'belowMinimum'};
}

/** Picks the first day by `compareByWarnings` among those that reach MIN_RECOMMENDED_SCORE. */
export const selectBestRide = createStableSelector([selectAllDays], findBestRide);
