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
// The phone opens only a few connections to one host, and the wait for one of them counts
// towards a request's timeout.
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
    if (!destination) {
      return {hasFailed: false};
    }
    const resultAction = await fetchResultAction(api, destination);
    if (selectDestination(getState(), id)) {
      dispatch(resultAction);
    }
    return {hasFailed: forecastFailed.match(resultAction)};
  };
}

/** Fetches `ids`, keeping one promise for each in `tasks.forecastRequestsById` until it settles. */
function fetchForecastBatch(ids) {
  return async (dispatch, getState, {tasks: {forecastRequestsById}}) => {
    const queue = [];
    for (const id of ids) {
      forecastRequestsById.set(id, new Promise(resolve => queue.push({id, resolve})));
    }
    let hasReportedFailure = false;

    async function runWorker() {
      while (queue.length > 0) {
        const {id, resolve} = queue.shift();
        const {hasFailed} = await dispatch(fetchForecast(id));
        // A destination without a cache shows its failure in place of its scores.
        if (hasFailed && !hasReportedFailure && selectForecast(getState(), id)) {
          hasReportedFailure = true;
          dispatch(showToast({code: 'refreshFailed'}));
        }
        forecastRequestsById.delete(id);
        resolve();
      }
    }

    dispatch(forecastsRequested(ids));
    await Promise.all(Array.from({length: WORKER_COUNT}, runWorker));
  };
}

/**
 * Fetches the forecasts that are missing or older than an hour, or all of them with `isForced`.
 * A destination that is already being fetched gets no second request. The thunk resolves once all
 * of `destinationIds`, by default every destination, have settled.
 */
export function refreshForecasts({destinationIds, isForced = false} = {}) {
  return async (dispatch, getState, {tasks: {forecastRequestsById}}) => {
    const state = getState();
    const ids = destinationIds ?? selectDestinationIds(state);
    const dueIds = ids.filter(
      id => !forecastRequestsById.has(id) && (isForced || isRefreshDue(state, id, Date.now())),
    );
    if (dueIds.length > 0) {
      dispatch(fetchForecastBatch(dueIds));
    }
    await Promise.all(ids.map(id => forecastRequestsById.get(id)));
  };
}

/**
 * Refreshes the due forecasts, then repeats each request that was already running and has failed:
 * it may have been sent on the previous connection.
 */
export function retryForecasts() {
  return async (dispatch, _getState, {tasks}) => {
    const runningIds = [...tasks.forecastRequestsById.keys()];
    await dispatch(refreshForecasts());
    await dispatch(refreshForecasts({destinationIds: runningIds}));
  };
}
