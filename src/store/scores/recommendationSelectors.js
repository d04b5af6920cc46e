import {createStableSelector} from '../createStableSelector';
import {selectAllDays, selectDays} from './daySelectors';

export const MIN_RECOMMENDED_SCORE = 70;

const isCandidate = day => !day.isLocked && day.score !== null && !day.isIncomplete && !day.isOver;
const countWarnings = day => Number(day.hazards.length > 0) + Number(day.isUsuallyClosed);

const compareByScore = (a, b) => b.score - a.score || a.dayIndex - b.dayIndex;
const compareByWarnings = (a, b) => countWarnings(a) - countWarnings(b) || compareByScore(a, b);

/** Returns the highest-scoring day that is unlocked, complete and not over, or null. */
export const selectBestDay = (state, id) =>
  selectDays(state, id)?.filter(isCandidate).sort(compareByScore)[0] ?? null;

function findBestRide(days) {
  const candidates = days.filter(isCandidate);
  if (candidates.length === 0) {
    return {status: 'unknown'};
  }
  const [day] = candidates
    .filter(({score}) => score >= MIN_RECOMMENDED_SCORE)
    .sort(compareByWarnings);
  return day ? {status: 'found', destinationId: day.destinationId, day} : {status: 'belowMinimum'};
}

/**
 * Picks among the days of all destinations that reach MIN_RECOMMENDED_SCORE: the fewest warnings
 * (hazards, usual closure) win, then the highest score, the earliest day and the first destination.
 */
export const selectBestRide = createStableSelector([selectAllDays], findBestRide);
