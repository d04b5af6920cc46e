import {
  buildDestinations,
  buildServiceError,
  buildServices,
  deferNextCall,
  flushTasks,
  launchStore,
  MINUTE_MS,
  NOW_MS,
  PREMIUM_ENTITLEMENT,
  setUpStoreTests,
} from '../../../jest/storeBuilders';
import {
  deleteDestination,
  purchasePremium,
  selectDestinationIds,
  selectDestinations,
  selectIsPremium,
  selectIsReadOnly,
} from '../index';
import {FREE_ENTITLEMENT, selectEntitlement} from './entitlementSlice';

setUpStoreTests();

const listAlertStates = app => app.select(selectDestinations).map(({alertsOn}) => alertsOn);
const listReadOnlyStates = app =>
  app.select(selectDestinationIds).map(id => app.select(selectIsReadOnly, id));

describe('a lapse with five destinations', () => {
  const destinations = buildDestinations(5, {alertsOn: true});

  const launchAfterLapse = (storedDestinations = destinations) =>
    launchStore({
      destinations: storedDestinations,
      entitlement: PREMIUM_ENTITLEMENT,
      services: buildServices({entitlement: FREE_ENTITLEMENT}),
    });

  test('keeps all five and only the first alert', async () => {
    expect(listAlertStates(await launchAfterLapse())).toEqual([true, false, false, false, false]);
  });

  test('never switches an alert on', async () => {
    const [first, ...others] = destinations;

    const app = await launchAfterLapse([{...first, alertsOn: false}, ...others]);

    expect(listAlertStates(app)).not.toContain(true);
  });

  test('switches the other alerts off on the server', async () => {
    const app = await launchAfterLapse();

    const expectedCalls = destinations.slice(1).map(({id}) => [id, {alertsOn: false}]);
    expect(app.api.putDestination.mock.calls).toMatchObject(expectedCalls);
  });

  test('is announced', async () => {
    expect((await launchAfterLapse()).getToastCode()).toBe('premiumLapsed');
  });

  test('makes the last two read-only', async () => {
    expect(listReadOnlyStates(await launchAfterLapse())).toEqual([false, false, false, true, true]);
  });

  test('leaves one read-only after a deletion', async () => {
    const app = await launchAfterLapse();

    await app.dispatch(deleteDestination(destinations[0].id));

    expect(listReadOnlyStates(app)).toEqual([false, false, false, true]);
  });

  test('leaves none read-only after a renewal', async () => {
    const app = await launchAfterLapse();

    await app.dispatch(purchasePremium('yearly'));

    expect(listReadOnlyStates(app)).not.toContain(true);
  });

  test('is applied also when the stored entitlement was lost', async () => {
    const app = await launchStore({destinations});

    expect(listAlertStates(app)).toEqual([true, false, false, false, false]);
  });
});

test("keeps a free rider's one alert on a destination other than the first", async () => {
  const [first, second] = buildDestinations(2);

  const app = await launchStore({destinations: [first, {...second, alertsOn: true}]});

  expect(listAlertStates(app)).toEqual([false, true]);
});

test('reads the entitlement on a return to the foreground', async () => {
  const app = await launchStore();
  app.services.billing.getEntitlement.mockResolvedValue(PREMIUM_ENTITLEMENT);

  await app.returnToForeground();

  expect(app.select(selectEntitlement)).toEqual(PREMIUM_ENTITLEMENT);
});

test('ignores a slow read that started before a purchase', async () => {
  const services = buildServices();
  const read = deferNextCall(services.billing.getEntitlement);
  const app = await launchStore({services});

  await app.dispatch(purchasePremium('yearly'));
  read.resolve(FREE_ENTITLEMENT);
  await flushTasks();

  expect(app.select(selectIsPremium)).toBe(true);
});

describe('an entitlement that expires in 10 minutes', () => {
  const expiresAt = new Date(NOW_MS + 10 * MINUTE_MS).toISOString();
  const entitlement = {...PREMIUM_ENTITLEMENT, expiresAt};

  test.each([
    ['fails', () => Promise.reject(buildServiceError('failed'))],
    ['never answers', () => new Promise(() => {})],
  ])('holds until then while the billing service %s', async (_description, getEntitlement) => {
    const services = buildServices();
    services.billing.getEntitlement.mockImplementation(getEntitlement);
    const app = await launchStore({entitlement, services});

    await jest.advanceTimersByTimeAsync(9 * MINUTE_MS);
    expect(app.select(selectIsPremium)).toBe(true);
    await jest.advanceTimersByTimeAsync(2 * MINUTE_MS);
    expect(app.select(selectIsPremium)).toBe(false);
  });

  test('keeps every alert if the subscription has renewed by then', async () => {
    const app = await launchStore({
      entitlement,
      destinations: buildDestinations(2, {alertsOn: true}),
    });
    app.services.billing.getEntitlement.mockResolvedValue(PREMIUM_ENTITLEMENT);

    await jest.advanceTimersByTimeAsync(11 * MINUTE_MS);

    expect(app.select(selectEntitlement)).toEqual(PREMIUM_ENTITLEMENT);
    expect(listAlertStates(app)).toEqual([true, true]);
  });
});
