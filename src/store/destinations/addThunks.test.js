import {
  buildDestination,
  buildDestinations,
  launchStore,
  PREMIUM_ENTITLEMENT,
  setUpStoreTests,
} from '../../../jest/storeBuilders';
import {
  addCatalogRoad,
  addPlace,
  selectDestinationIds,
  selectDestinations,
  selectForecastStatus,
  selectSavedCatalogIds,
} from '../index';

setUpStoreTests();

function buildPlace(overrides) {
  const {name, region, lat, lon, country, elevationM, catalogId} = buildDestination(overrides);
  return {name, region, lat, lon, country, elevationM, catalogId};
}

const STELVIO_RESULT = buildPlace({name: 'Stilfser Joch', catalogId: 'stelvio-pass'});

test('saves a catalogue road after the existing destinations', async () => {
  const app = await launchStore({destinations: buildDestinations(1)});

  expect(await app.dispatch(addCatalogRoad('stelvio-pass'))).toBe('added');

  expect(app.select(selectDestinations)[1]).toMatchObject({
    name: 'Stelvio Pass',
    elevationM: 2758,
    alertsOn: false,
    sortIndex: 1,
  });
});

test('lists the catalogue IDs of saved roads, without saved places', async () => {
  const app = await launchStore({destinations: buildDestinations(1)});

  await app.dispatch(addCatalogRoad('stelvio-pass'));

  expect(app.select(selectSavedCatalogIds)).toEqual(['stelvio-pass']);
});

test("fetches a new destination's forecast at once", async () => {
  const app = await launchStore();

  await app.dispatch(addCatalogRoad('stelvio-pass'));

  const [id] = app.select(selectDestinationIds);
  expect(app.select(selectForecastStatus, id)).toBe('ready');
});

test('saves a search result that is a catalogue road as that road', async () => {
  const app = await launchStore();

  await app.dispatch(addPlace(STELVIO_RESULT));

  expect(app.select(selectDestinations)).toMatchObject([
    {name: 'Stelvio Pass', webcamUrl: expect.any(String)},
  ]);
});

test("saves a road that is missing from the app's catalogue from the search result", async () => {
  const app = await launchStore();

  await app.dispatch(addPlace(buildPlace({name: 'New Pass', catalogId: 'new-pass'})));

  expect(app.select(selectDestinations)).toMatchObject([{name: 'New Pass'}]);
});

test('rejects a search result whose road was saved from the catalogue', async () => {
  const app = await launchStore();
  await app.dispatch(addCatalogRoad('stelvio-pass'));

  expect(await app.dispatch(addPlace(STELVIO_RESULT))).toBe('duplicate');
});

test('saves one destination for a double tap', async () => {
  const app = await launchStore();

  app.dispatchWithoutWaiting(addPlace(buildPlace()));
  await app.dispatch(addPlace(buildPlace()));

  expect(app.select(selectDestinations)).toHaveLength(1);
});

test.each([
  [99, 'duplicate'],
  [101, 'added'],
])('reports a place %i m from a saved one as %s', async (distanceM, expected) => {
  const metresPerDegree = 111_195;
  const app = await launchStore({destinations: [buildDestination({lat: 46})]});

  const place = buildPlace({lat: 46 + distanceM / metresPerDegree});

  expect(await app.dispatch(addPlace(place))).toBe(expected);
});

test('cuts a long name to 60 characters without splitting a surrogate pair', async () => {
  const app = await launchStore();

  await app.dispatch(addPlace(buildPlace({name: `${'a'.repeat(59)}🏔🏔`})));

  expect(app.select(selectDestinations)[0].name).toBe(`${'a'.repeat(59)}🏔`);
});

test('refuses a fourth destination on the free plan', async () => {
  const app = await launchStore({destinations: buildDestinations(3)});

  expect(await app.dispatch(addCatalogRoad('stelvio-pass'))).toBe('limitReached');
  expect(app.select(selectDestinations)).toHaveLength(3);
});

test('saves a fourth destination with premium', async () => {
  const app = await launchStore({
    destinations: buildDestinations(3),
    entitlement: PREMIUM_ENTITLEMENT,
  });

  expect(await app.dispatch(addCatalogRoad('stelvio-pass'))).toBe('added');
});
