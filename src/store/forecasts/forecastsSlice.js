import {createSlice} from '@reduxjs/toolkit';
import {destinationDeleted} from '../destinations/destinationsSlice';
import {selectNowMs} from '../lifecycle/environmentSlice';
import {hydrationCompleted} from '../persistence/hydrationSlice';

const STALE_AGE_MS = 6 * 60 * 60 * 1000;

/** Both maps are keyed by destination ID. A forecast is `{destinationId, fetchedAtMs, hours}`. */
export const forecastsSlice = createSlice({
  name: 'forecasts',
  initialState: {cache: {}, failures: {}},
  reducers: {
    forecastsRequested({failures}, {payload: destinationIds}) {
      destinationIds.forEach(id => delete failures[id]);
    },
    forecastReceived({cache}, {payload: forecast}) {
      cache[forecast.destinationId] = forecast;
    },
    forecastFailed({failures}, {payload: {destinationId, failure}}) {
      failures[destinationId] = failure;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(hydrationCompleted, ({cache}, {payload: {forecasts}}) => {
        for (const forecast of forecasts) {
          cache[forecast.destinationId] = forecast;
        }
      })
      .addCase(destinationDeleted, ({cache, failures}, {payload: {id}}) => {
        delete cache[id];
        delete failures[id];
      }),
});

export const {forecastsRequested, forecastReceived, forecastFailed} = forecastsSlice.actions;

export const selectForecastCache = state => state.forecasts.cache;
export const selectForecast = (state, id) => state.forecasts.cache[id];
const selectFetchedAtMs = (state, id) => selectForecast(state, id)?.fetchedAtMs ?? null;

/** @returns {'ready' | 'loading' | 'failed' | 'notCovered'} */
export const selectForecastStatus = (state, id) =>
  selectForecast(state, id) ? 'ready' : (state.forecasts.failures[id] ?? 'loading');

export function selectOldestFetchedAtMs(state, ids) {
  const fetchTimesMs = ids.map(id => selectFetchedAtMs(state, id)).filter(time => time !== null);
  return fetchTimesMs.length > 0 ? Math.min(...fetchTimesMs) : null;
}

/** The age is absolute because a clock that was set back puts the fetch time in the future. */
export function selectIsStale(state, id) {
  const fetchedAtMs = selectFetchedAtMs(state, id);
  return fetchedAtMs !== null && Math.abs(selectNowMs(state) - fetchedAtMs) > STALE_AGE_MS;
}
