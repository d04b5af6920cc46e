import {createSelector} from '@reduxjs/toolkit';
import {createStableSelector} from '../createStableSelector';
import {selectAllDays} from './daySelectors';

const selectIsLockedByDate = createStableSelector([selectAllDays], days => {
  const isLockedByDate = {};
  for (const {date, isLocked} of days) {
    isLockedByDate[date] = isLocked && (isLockedByDate[date] ?? true);
  }
  return isLockedByDate;
});

/**
 * Returns the dates of all destinations, which differ across time zones, in order. A date is
 * locked if it is locked for every destination that has it.
 */
export const selectComparisonDates = createSelector([selectIsLockedByDate], isLockedByDate =>
  Object.keys(isLockedByDate)
    .sort()
    .map(date => ({date, isLocked: isLockedByDate[date]})),
);
