import {
  buildDestinations,
  buildServiceError,
  launchStore,
  setUpStoreTests,
} from '../../../jest/storeBuilders';
import {
  deleteDestination,
  editDestination,
  moveDestination,
  selectDestination,
  selectDestinationIds,
  selectDestinations,
  setAlertsOn,
} from '../index';

setUpStoreTests();

const destinations = buildDestinations(4);
const [firstId, secondId, thirdId, readOnlyId] = destinations.map(({id}) => id);
let app;

const listAlertStates = () => app.select(selectDestinations).map(({alertsOn}) => alertsOn);

beforeEach(async () => {
  app = await launchStore({destinations});
});

test('edits the given fields only', async () => {
  await app.dispatch(editDestination(firstId, {bearingDeg: 0}));

  expect(app.select(selectDestination, firstId)).toEqual({...destinations[0], bearingDeg: 0});
});

test('moves a destination past the adjacent one', async () => {
  await app.dispatch(moveDestination(secondId, -1));

  expect(app.select(selectDestinationIds)).toEqual([secondId, firstId, thirdId, readOnlyId]);
});

test.each([
  ['the first destination up', firstId, -1],
  ['a destination past a read-only one', thirdId, 1],
  ['a read-only destination', readOnlyId, -1],
])('does not move %s', async (_description, id, offset) => {
  await app.dispatch(moveDestination(id, offset));

  expect(app.select(selectDestinations)).toEqual(destinations);
});

test.each([
  ['an edit', editDestination(readOnlyId, {name: 'Renamed'})],
  ['alerts', setAlertsOn(readOnlyId, true)],
])('refuses %s for a read-only destination', async (_description, action) => {
  expect(await app.dispatch(action)).toBe('readOnly');
  expect(app.select(selectDestinations)).toEqual(destinations);
});

test('deletes a read-only destination', async () => {
  await app.dispatch(deleteDestination(readOnlyId));

  expect(app.select(selectDestinationIds)).toEqual([firstId, secondId, thirdId]);
});

describe('the alert toggle', () => {
  test('asks for permission the first time only', async () => {
    await app.dispatch(setAlertsOn(firstId, true));
    await app.dispatch(setAlertsOn(firstId, false));
    await app.dispatch(setAlertsOn(secondId, true));

    expect(app.services.push.requestPermission).toHaveBeenCalledTimes(1);
    expect(listAlertStates()).toEqual([false, true, false, false]);
  });

  test('stays off when permission is denied', async () => {
    app.services.push.requestPermission.mockResolvedValue('denied');

    expect(await app.dispatch(setAlertsOn(firstId, true))).toBe('denied');
    expect(listAlertStates()).not.toContain(true);
  });

  test('stays off without a push provider', async () => {
    app.services.push.requestPermission.mockRejectedValue(buildServiceError('unavailable'));

    expect(await app.dispatch(setAlertsOn(firstId, true))).toBe('unavailable');
    expect(listAlertStates()).not.toContain(true);
  });

  test('refuses a second alert on the free plan', async () => {
    await app.dispatch(setAlertsOn(firstId, true));

    expect(await app.dispatch(setAlertsOn(secondId, true))).toBe('limitReached');
  });

  test('keeps the free limit when two toggles wait for the permission prompt', async () => {
    app.dispatchWithoutWaiting(setAlertsOn(firstId, true));
    await app.dispatch(setAlertsOn(secondId, true));

    expect(listAlertStates()).toEqual([true, false, false, false]);
  });
});
