import {
  buildApi,
  buildCachedForecast,
  buildDestination,
  buildDestinations,
  buildNetworkError,
  buildServerError,
  deferNextCall,
  flushTasks,
  getStorage,
  HOUR_MS,
  launchStore,
  MINUTE_MS,
  NOW_MS,
  setOnline,
  setUpStoreTests,
} from '../../../jest/storeBuilders';
import {buildForecast} from '../../../jest/weatherBuilders';
import {
  deleteDestination,
  dismissToast,
  refreshForecasts,
  selectDays,
  selectForecastStatus,
  selectToast,
} from '../index';
import {selectForecast} from './forecastsSlice';

setUpStoreTests();

const destination = buildDestination();
const {id} = destination;
const forcedRefresh = refreshForecasts({isForced: true});

function launchWithCache({destinations = [destination], ageMs = 0, api} = {}) {
  const forecasts = destinations.map(saved => buildCachedForecast(saved, {ageMs, dayCount: 1}));
  return launchStore({destinations, forecasts, api});
}

function buildFailingApi(error = buildServerError(500)) {
  const api = buildApi();
  api.fetchForecast.mockRejectedValue(error);
  return api;
}

describe('a refresh', () => {
  test.each([
    [59, 0],
    [61, 1],
  ])('at launch with a cache of %i minutes makes %i requests', async (ageMinutes, requestCount) => {
    const app = await launchWithCache({ageMs: ageMinutes * MINUTE_MS});

    expect(app.api.fetchForecast).toHaveBeenCalledTimes(requestCount);
  });

  test.each([
    ['a return to the foreground', app => app.returnToForeground()],
    ['a reconnection', app => app.reconnect()],
    ['the opening of a screen', app => app.dispatch(refreshForecasts({destinationIds: [id]}))],
  ])('follows %s once the cache is older than an hour', async (_description, triggerRefresh) => {
    const app = await launchWithCache();
    jest.setSystemTime(NOW_MS + 2 * HOUR_MS);

    await triggerRefresh(app);

    expect(app.select(selectForecast, id).fetchedAtMs).toBe(NOW_MS + 2 * HOUR_MS);
  });

  test('follows a clock that was set back', async () => {
    const app = await launchWithCache();
    jest.setSystemTime(NOW_MS - MINUTE_MS);

    await app.returnToForeground();

    expect(app.select(selectForecast, id).fetchedAtMs).toBe(NOW_MS - MINUTE_MS);
  });

  test('is skipped offline', async () => {
    const app = await launchWithCache();
    jest.setSystemTime(NOW_MS + 2 * HOUR_MS);
    setOnline(false);

    await app.returnToForeground();

    expect(app.api.fetchForecast).not.toHaveBeenCalled();
  });

  test('can be forced with a new cache and offline', async () => {
    const app = await launchWithCache();
    setOnline(false);

    await app.dispatch(forcedRefresh);

    expect(app.api.fetchForecast).toHaveBeenCalledTimes(1);
  });

  test('makes no second request while one is running', async () => {
    const app = await launchWithCache();

    app.dispatchWithoutWaiting(forcedRefresh);
    await app.dispatch(forcedRefresh);

    expect(app.api.fetchForecast).toHaveBeenCalledTimes(1);
  });

  test("does not settle before a destination's running request", async () => {
    const app = await launchWithCache();
    deferNextCall(app.api.fetchForecast);
    app.dispatchWithoutWaiting(forcedRefresh);
    const onSettled = jest.fn();

    app.dispatchWithoutWaiting(forcedRefresh).then(onSettled);
    await flushTasks();

    expect(onSettled).not.toHaveBeenCalled();
  });

  test('skips a destination that was deleted while it was queued', async () => {
    const destinations = buildDestinations(5);
    const app = await launchWithCache({destinations});

    app.dispatchWithoutWaiting(forcedRefresh);
    await app.dispatch(deleteDestination(destinations[4].id));

    expect(app.api.fetchForecast).toHaveBeenCalledTimes(4);
  });

  test('runs at most four requests at a time', async () => {
    const api = buildApi();
    api.fetchForecast.mockReturnValue(new Promise(() => {}));

    await launchStore({api, destinations: buildDestinations(10)});

    expect(api.fetchForecast).toHaveBeenCalledTimes(4);
  });

  test('discards the forecast of a destination that was deleted meanwhile', async () => {
    const api = buildApi();
    const request = deferNextCall(api.fetchForecast);
    const app = await launchStore({api, destinations: [destination]});

    await app.dispatch(deleteDestination(id));
    request.resolve(buildForecast());
    await flushTasks();

    expect(app.select(selectDays, id)).toBeNull();
    expect(await getStorage().getItem(`forecast:${id}`)).toBeNull();
  });
});

describe('a failed refresh', () => {
  test('changes neither the cached days nor their time', async () => {
    const app = await launchWithCache({api: buildFailingApi()});
    const days = app.select(selectDays, id);

    await app.dispatch(forcedRefresh);

    expect(app.select(selectDays, id)).toBe(days);
    expect(app.select(selectForecast, id).fetchedAtMs).toBe(NOW_MS);
  });

  test('shows one toast, however many destinations fail', async () => {
    const api = buildFailingApi();
    const slowRequest = deferNextCall(api.fetchForecast);
    const app = await launchWithCache({
      api,
      destinations: buildDestinations(3),
      ageMs: 2 * HOUR_MS,
    });
    await app.dispatch(dismissToast(app.select(selectToast).id));

    slowRequest.reject(buildNetworkError());
    await flushTasks();

    expect(app.getToastCode()).toBeUndefined();
  });

  test.each([
    ['failed', buildServerError(503, 'forecast_stale')],
    ['notCovered', buildServerError(404, 'point_not_covered')],
  ])('without a cache gives the status %s instead of a toast', async (expected, error) => {
    const app = await launchStore({api: buildFailingApi(error), destinations: [destination]});

    expect(app.select(selectForecastStatus, id)).toBe(expected);
    expect(app.getToastCode()).toBeUndefined();
  });

  test('returns to loading during a retry', async () => {
    const app = await launchStore({api: buildFailingApi(), destinations: [destination]});

    app.dispatchWithoutWaiting(forcedRefresh);

    expect(app.select(selectForecastStatus, id)).toBe('loading');
  });

  test('does not affect the other destinations', async () => {
    const api = buildApi();
    api.fetchForecast.mockRejectedValueOnce(buildNetworkError());
    const destinations = buildDestinations(6);

    const app = await launchStore({api, destinations});

    const statuses = destinations.map(saved => app.select(selectForecastStatus, saved.id));
    expect(statuses).toEqual(['failed', 'ready', 'ready', 'ready', 'ready', 'ready']);
  });
});

test('a request that fails after a reconnection is repeated', async () => {
  const api = buildApi();
  const request = deferNextCall(api.fetchForecast);
  const app = await launchStore({destinations: [destination], api});
  await app.reconnect();

  request.reject(buildNetworkError());
  await flushTasks();

  expect(app.select(selectForecastStatus, id)).toBe('ready');
});

test('the refresh of one destination does not wait for the rest of its batch', async () => {
  const api = buildApi();
  const request = deferNextCall(api.fetchForecast);
  deferNextCall(api.fetchForecast);
  const app = await launchStore({destinations: [destination, buildDestination()], api});
  const onSettled = jest.fn();
  app.dispatchWithoutWaiting(refreshForecasts({destinationIds: [id]})).then(onSettled);

  request.resolve(buildForecast());
  await flushTasks();

  expect(onSettled).toHaveBeenCalled();
});
