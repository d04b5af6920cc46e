import {createSlice} from '@reduxjs/toolkit';
import {destinationDeleted} from '../destinations/destinationsSlice';

// Alerts cover the next three days, so no more than three of a destination's dates lie ahead.
const MAX_DATE_COUNT = 3;
const NO_DATES = [];

/** The latest alerted ride dates, by destination ID. */
export const alertedDatesSlice = createSlice({
  name: 'alertedDates',
  initialState: {},
  reducers: {
    alertReceived(datesById, {payload: {destinationId, date}}) {
      const dates = new Set(datesById[destinationId]).add(date);
      datesById[destinationId] = [...dates].sort().slice(-MAX_DATE_COUNT);
    },
  },
  extraReducers: builder =>
    builder.addCase(destinationDeleted, (datesById, {payload: {id}}) => {
      delete datesById[id];
    }),
});

export const {alertReceived} = alertedDatesSlice.actions;

export const selectAlertedDates = (state, id) => state.alertedDates[id] ?? NO_DATES;
