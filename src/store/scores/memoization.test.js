import {
  buildCachedForecast,
  buildDestinations,
  launchStore,
  MINUTE_MS,
  PREMIUM_ENTITLEMENT,
  setUpStoreTests,
} from '../../../jest/storeBuilders';
import {computeDayScores} from '../../scoring';
import {
  editDestination,
  moveDestination,
  refreshForecasts,
  selectBestRide,
  selectComparisonDates,
  selectDays,
  selectDestinationIds,
  selectSavedCatalogIds,
  setAlertsOn,
} from '../index';

jest.mock('../../scoring', () => {
  const scoring = jest.requireActual('../../scoring');
  return {...scoring, computeDayScores: jest.fn(scoring.computeDayScores)};
});

setUpStoreTests();

const destinations = buildDestinations(100);
const {fetchedAtMs, hours} = buildCachedForecast(destinations[0], {dayCount: 1});
const lastId = destinations.at(-1).id;
let app;

const selectResults = state => ({
  ...Object.fromEntries(destinations.map(({id}) => [id, selectDays(state, id)])),
  bestRide: selectBestRide(state),
  comparisonDates: selectComparisonDates(state),
  savedCatalogIds: selectSavedCatalogIds(state),
});

/** Returns the keys of `selectResults` whose identity `applyChange` changes. */
async function listChangedResults(applyChange) {
  const previousResults = app.select(selectResults);
  computeDayScores.mockClear();
  await applyChange();
  const results = app.select(selectResults);
  return Object.keys(results).filter(key => results[key] !== previousResults[key]);
}

beforeEach(async () => {
  const forecasts = destinations.map(({id}) => ({destinationId: id, fetchedAtMs, hours}));
  app = await launchStore({destinations, forecasts, entitlement: PREMIUM_ENTITLEMENT});
});

test('one arriving forecast rescores one of 100 roads and changes no other result', async () => {
  const changedKeys = await listChangedResults(() =>
    app.dispatch(refreshForecasts({destinationIds: [lastId], isForced: true})),
  );

  expect(changedKeys).toEqual([lastId]);
  expect(computeDayScores).toHaveBeenCalledTimes(1);
});

test.each([
  ['the minute ticks within an hour', () => jest.advanceTimersByTimeAsync(59 * MINUTE_MS)],
  ['a rename', () => app.dispatch(editDestination(lastId, {name: 'Renamed'}))],
  ['a reorder', () => app.dispatch(moveDestination(lastId, -1))],
  ['an alert toggle', () => app.dispatch(setAlertsOn(lastId, true))],
])('nothing is rescored after %s', async (_description, applyChange) => {
  expect(await listChangedResults(applyChange)).toEqual([]);
  expect(computeDayScores).not.toHaveBeenCalled();
});

test('a rename keeps the identity of the ID list', async () => {
  const ids = app.select(selectDestinationIds);

  await app.dispatch(editDestination(lastId, {name: 'Renamed'}));

  expect(app.select(selectDestinationIds)).toBe(ids);
});

test("only a road's latest scores are retained", async () => {
  computeDayScores.mockClear();

  for (const bearingDeg of [0, 90, 0]) {
    await app.dispatch(editDestination(lastId, {bearingDeg}));
    app.select(selectDays, lastId);
  }

  expect(computeDayScores).toHaveBeenCalledTimes(3);
});
