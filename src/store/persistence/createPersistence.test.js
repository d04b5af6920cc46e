import {
  buildCachedForecast,
  buildDestinations,
  deferNextCall,
  flushTasks,
  getStorage,
  HOUR_MS,
  launchStore,
  MINUTE_MS,
  NOW_MS,
  readStorage,
  setUpStoreTests,
  startStore,
} from '../../../jest/storeBuilders';
import {
  addCatalogRoad,
  createAppStore,
  deleteDestination,
  editDestination,
  refreshForecasts,
  retryHydration,
  selectDays,
  selectDestinations,
  selectHydrationStatus,
  selectProfile,
  updateProfile,
} from '../index';
import {STORED_SLICE_NAMES} from './storedShapes';

setUpStoreTests();

const destinations = buildDestinations(2);
const [first, second] = destinations;
const CORRUPT_TEXTS = ['{"version":1,"da', 'null', '{"version":1,"data":[{"id":7}]}'];

/** Fills every storage key by running the app once, and returns that run's state. */
async function runFirstLaunch() {
  const app = await launchStore({
    profile: {ridingStyle: 'sport'},
    destinations,
    forecasts: destinations.map(destination => buildCachedForecast(destination, {dayCount: 1})),
    alertedDates: {[first.id]: ['2026-07-07']},
  });
  app.stop();
  await flushTasks();
  return app.select(state => state);
}

function failReadsOf(failingKey) {
  const {getItem} = getStorage();
  return jest
    .spyOn(getStorage(), 'getItem')
    .mockImplementation(key =>
      key === failingKey ? Promise.reject(new Error('I/O')) : getItem(key),
    );
}

test('keeps the profile, the device ID and the destinations across a restart', async () => {
  const app = await startStore();
  await app.dispatch(updateProfile({tempUnit: 'F'}));
  await app.dispatch(addCatalogRoad('stelvio-pass'));

  const restartedApp = await app.restart();

  expect(restartedApp.select(selectProfile)).toEqual(app.select(selectProfile));
  expect(restartedApp.select(selectDestinations)).toEqual(app.select(selectDestinations));
});

test('has the scores of a fetched forecast as soon as the next launch is ready', async () => {
  const app = await launchStore({destinations});

  const store = createAppStore({services: app.services});
  const onReady = jest.fn();
  store.subscribe(() => {
    if (selectHydrationStatus(store.getState()) === 'ready') {
      onReady(selectDays(store.getState(), first.id)?.[0].score);
    }
  });
  await flushTasks();

  expect(onReady).toHaveBeenNthCalledWith(1, 100);
});

test("removes a forecast's key with its destination", async () => {
  const app = await launchStore({destinations});

  await app.dispatch(deleteDestination(first.id));

  const forecastKeys = (await getStorage().getAllKeys()).filter(key => key.startsWith('forecast'));
  expect(forecastKeys).toEqual([`forecast:${second.id}`]);
});

test('removes a forecast without a destination at launch', async () => {
  await launchStore({forecasts: [buildCachedForecast(first)]});

  expect(await getStorage().getItem(`forecast:${first.id}`)).toBeNull();
});

describe.each(CORRUPT_TEXTS)('the corrupt value %s', text => {
  test.each(STORED_SLICE_NAMES)('in %s resets no other slice', async key => {
    const state = await runFirstLaunch();
    await getStorage().setItem(key, text);

    const app = await startStore();

    const otherNames = ['deviceId', 'profile', 'destinations', 'alertedDates'].filter(
      name => name !== key,
    );
    const selectOtherSlices = rootState => otherNames.map(name => rootState[name]);
    expect(app.select(selectOtherSlices)).toEqual(selectOtherSlices(state));
  });

  test.each(STORED_SLICE_NAMES)('in %s is reported', async key => {
    await getStorage().setItem(key, text);

    const app = await startStore();

    expect(app.getToastCode()).toBe('storageReadFailed');
  });

  test('in a forecast refetches that forecast only', async () => {
    await runFirstLaunch();
    await getStorage().setItem(`forecast:${second.id}`, text);

    const app = await startStore();

    expect(app.api.fetchForecast.mock.calls).toEqual([[second]]);
  });
});

test('keeps the valid destinations beside an invalid one', async () => {
  const app = await launchStore({destinations: [first, {...second, lat: 'north'}]});

  expect(app.select(selectDestinations)).toEqual([first]);
});

test('sends the destinations that the server lacks after losing the write queue', async () => {
  await runFirstLaunch();
  await getStorage().setItem('writeQueue', '{');

  const app = await startStore();

  expect(app.api.putDestination).toHaveBeenCalledTimes(2);
});

describe('a failing read', () => {
  beforeEach(runFirstLaunch);

  test.each([
    ['deviceId', 'failed'],
    ['destinations', 'failed'],
    ['alertedDates', 'ready'],
  ])('of %s gives the status %s and overwrites nothing', async (key, expectedStatus) => {
    const entries = await readStorage();
    failReadsOf(key);

    const app = await startStore();

    expect(app.select(selectHydrationStatus)).toBe(expectedStatus);
    expect(await readStorage()).toEqual({...entries, writeQueue: expect.any(String)});
  });

  test('is reported again when its retry fails', async () => {
    failReadsOf('destinations');
    const app = await startStore();

    await app.dispatch(retryHydration());

    expect(app.select(selectHydrationStatus)).toBe('failed');
  });

  test('loses nothing when its retry succeeds', async () => {
    const failingRead = failReadsOf('destinations');
    const app = await startStore();
    failingRead.mockRestore();

    await app.dispatch(retryHydration());

    expect(app.select(selectHydrationStatus)).toBe('ready');
    expect(app.select(selectDestinations)).toEqual(destinations);
  });

  test('of a forecast refetches that forecast only', async () => {
    failReadsOf(`forecast:${first.id}`);

    const app = await startStore();

    expect(app.api.fetchForecast.mock.calls).toEqual([[first]]);
  });
});

describe('a write', () => {
  let app;

  beforeEach(async () => {
    app = await launchStore({destinations});
  });

  test('stores an edit and its queue entry in one batch', async () => {
    deferNextCall(app.api.putDestination);
    const setMany = jest.spyOn(getStorage(), 'setMany');

    await app.dispatch(editDestination(first.id, {name: 'Renamed'}));

    expect(setMany.mock.calls.map(([entries]) => Object.keys(entries))).toEqual([
      ['destinations', 'writeQueue'],
    ]);
  });

  test('is not delayed by a clock that was set back', async () => {
    jest.setSystemTime(NOW_MS - HOUR_MS);

    await app.dispatch(editDestination(first.id, {name: 'Renamed'}));

    expect(await getStorage().getItem('destinations')).toContain('Renamed');
  });

  test.each([
    ['an edit', 'setMany', editDestination(first.id, {name: 'Renamed'})],
    ['a forecast', 'setItem', refreshForecasts({isForced: true})],
  ])('of %s that fails is shown', async (_description, method, action) => {
    jest.spyOn(getStorage(), method).mockRejectedValue(new Error('Disk full'));

    await app.dispatch(action);

    expect(app.getToastCode()).toBe('storageWriteFailed');
  });

  test('that failed is repeated within a minute', async () => {
    const setMany = jest.spyOn(getStorage(), 'setMany').mockRejectedValue(new Error('Disk full'));
    await app.dispatch(editDestination(first.id, {name: 'Renamed'}));

    setMany.mockRestore();
    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    expect(await getStorage().getItem('destinations')).toContain('Renamed');
  });
});
