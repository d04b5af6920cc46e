import {
  buildApi,
  buildCachedForecast,
  buildDestinations,
  buildNetworkError,
  HOUR_MS,
  launchStore,
  NOW_MS,
  setUpStoreTests,
} from '../../../jest/storeBuilders';
import {selectDestinationIds, selectIsStale, selectOldestFetchedAtMs} from '../index';

setUpStoreTests();

/** Every request fails, so that each cached forecast keeps its age. */
function launchWithCacheAges(agesHours) {
  const api = buildApi();
  api.fetchForecast.mockRejectedValue(buildNetworkError());
  const destinations = buildDestinations(agesHours.length);
  const forecasts = destinations.map((destination, index) =>
    buildCachedForecast(destination, {ageMs: agesHours[index] * HOUR_MS}),
  );
  return launchStore({api, destinations, forecasts});
}

test.each([
  [6, false],
  [7, true],
  [-7, true],
])('a cache with an age of %i hours is stale: %s', async (ageHours, expected) => {
  const app = await launchWithCacheAges([ageHours]);
  const [id] = app.select(selectDestinationIds);

  expect(app.select(selectIsStale, id)).toBe(expected);
});

test('reports the oldest fetch time of all destinations', async () => {
  const app = await launchWithCacheAges([1, 3, 2]);
  const ids = app.select(selectDestinationIds);

  expect(app.select(selectOldestFetchedAtMs, ids)).toBe(NOW_MS - 3 * HOUR_MS);
});
