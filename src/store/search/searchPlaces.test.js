import {
  buildNetworkError,
  buildServerError,
  launchStore,
  setOnline,
  setUpStoreTests,
} from '../../../jest/storeBuilders';
import {searchPlaces} from '../index';

setUpStoreTests();

let app;

beforeEach(async () => {
  app = await launchStore();
});

test('returns the places for the query without its stray spaces', async () => {
  const places = [{name: 'St. Moritz'}];
  const {signal} = new AbortController();
  app.api.fetchPlaces.mockResolvedValue(places);

  const result = await app.dispatch(searchPlaces(' st.  moritz ', signal));

  expect(app.api.fetchPlaces).toHaveBeenCalledWith('st. moritz', signal);
  expect(result).toEqual({status: 'found', places});
});

test.each([
  ['a blank query', '  ', {status: 'found', places: []}],
  ['a query of 101 characters', 'a'.repeat(101), {status: 'tooLong'}],
])('answers %s without a request', async (_description, query, expected) => {
  expect(await app.dispatch(searchPlaces(query))).toEqual(expected);
  expect(app.api.fetchPlaces).not.toHaveBeenCalled();
});

test.each([
  ['outOfRange', true, buildServerError(422, 'coordinates_out_of_range')],
  ['failed', true, buildServerError(500)],
  ['offline', false, buildNetworkError()],
])('reports the status %s', async (status, isOnline, error) => {
  setOnline(isOnline);
  app.api.fetchPlaces.mockRejectedValue(error);

  expect(await app.dispatch(searchPlaces('91, 10'))).toEqual({status});
});
