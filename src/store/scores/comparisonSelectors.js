import {createSelector} from '@reduxjs/toolkit';
import {createStableSelector} from '../createStableSelector';
import {selectAllDays} from './daySelectors';

const listDates = days => [...new Set(days.map(day => day.date))].sort();

/** Returns the dates of all destinations, which differ across time zones, in order. */
export const selectComparisonDates = createStableSelector([selectAllDays], listDates);

/** Returns the earliest date with a less certain day, or undefined while those days are locked. */
export const selectFirstUncertainDate = createSelector(
  [selectAllDays],
  days => listDates(days.filter(day => day.isUncertain))[0],
);
