import {selectDestination, selectDestinationIds} from '../destinations/destinationsSlice';
import {selectIsOnline} from '../lifecycle/environmentSlice';
import {showToast} from '../toasts/toastsSlice';
import {
  forecastFailed,
  forecastReceived,
  forecastsRequested,
  selectForecast,
} from './forecastsSlice';

const REFRESH_AGE_MS = 60 * 60 * 1000;
// The phone opens only a few connections to one host, and a request that waits for one of them
// is already running down its timeout.
const WORKER_COUNT = 4;

function isRefreshDue(state, id, nowMs) {
  const forecast = selectForecast(state, id);
  if (!forecast) {
    return true;
  }
  // A negative age means that the clock was set back, so the true age is unknown.
  const ageMs = nowMs - forecast.fetchedAtMs;
  return selectIsOnline(state) && (ageMs < 0 || ageMs > REFRESH_AGE_MS);
}

async function fetchResultAction(api, destination) {
  const destinationId = destination.id;
  try {
    const hours = await api.fetchForecast(destination);
    return forecastReceived({destinationId, fetchedAtMs: Date.now(), hours});
  } catch (error) {
    const failure = error.code === 'point_not_covered' ? 'notCovered' : 'failed';
    return forecastFailed({destinationId, failure});
  }
}

/** The destination can be deleted before or during the request. Resolves to `{hasFailed}`. */
function fetchForecast(id) {
  return async (dispatch, getState, {api}) => {
    const destination = selectDestination(getState(), id);
    const resultAction = destination && (await fetchResultAction(api, destination));
    if (selectDestination(getState(), id)) {
      dispatch(resultAction);
    }
    return {hasFailed: forecastFailed.match(resultAction)};
  };
}

function fetchForecastBatch(ids) {
  return async (dispatch, getState, {tasks}) => {
    const remainingIds = [...ids];
    const failedIds = [];

    async function runWorker() {
      while (remainingIds.length > 0) {
        const id = remainingIds.shift();
        const {hasFailed} = await dispatch(fetchForecast(id));
        tasks.forecastBatchesById.delete(id);
        if (hasFailed) {
          failedIds.push(id);
        }
      }
    }

    dispatch(forecastsRequested(ids));
    await Promise.all(Array.from({length: WORKER_COUNT}, runWorker));
    // A destination without a cache shows its failure in place of its scores.
    if (failedIds.some(id => selectForecast(getState(), id))) {
      dispatch(showToast({code: 'refreshFailed'}));
    }
  };
}

/**
 * Fetches the forecasts that are missing or older than an hour, or all of them with `isForced`.
 * A destination that is already being fetched gets no second request. The thunk resolves once all
 * of `destinationIds`, by default every destination, have settled.
 */
export function refreshForecasts({destinationIds, isForced = false} = {}) {
  return async (dispatch, getState, {tasks: {forecastBatchesById}}) => {
    const state = getState();
    const ids = destinationIds ?? selectDestinationIds(state);
    const dueIds = ids.filter(
      id => !forecastBatchesById.has(id) && (isForced || isRefreshDue(state, id, Date.now())),
    );
    if (dueIds.length > 0) {
      const batch = dispatch(fetchForecastBatch(dueIds));
      dueIds.forEach(id => forecastBatchesById.set(id, batch));
    }
    await Promise.all(ids.map(id => forecastBatchesById.get(id)));
  };
}
