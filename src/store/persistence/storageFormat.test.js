// The sample is what version 1 of the app stored. Never edit it: add a migration instead.
import sample from '../../../jest/fixtures/storageVersion1.json';
import {
  buildApi,
  buildServiceError,
  buildServices,
  getStorage,
  MINUTE_MS,
  NOW_MS,
  setUpStoreTests,
  startStore,
} from '../../../jest/storeBuilders';
import {selectDays, selectDestinations, selectIsPremium, selectProfile} from '../index';

setUpStoreTests();

describe('opening the storage of format version 1', () => {
  const [stelvio, bormio] = sample.destinations.data;
  let app;

  beforeEach(async () => {
    for (const [key, record] of Object.entries(sample)) {
      await getStorage().setItem(key, JSON.stringify(record));
    }
    const services = buildServices();
    services.billing.getEntitlement.mockRejectedValue(buildServiceError('failed'));
    jest.setSystemTime(NOW_MS + MINUTE_MS);
    app = await startStore({services, api: buildApi({destinations: [stelvio, bormio]})});
  });

  test('finds no corrupt key', () => {
    expect(app.getToastCode()).toBeUndefined();
  });

  test('restores the profile', () => {
    expect(app.select(selectProfile)).toMatchObject({
      deviceId: sample.deviceId.data,
      isOnboarded: true,
      ridingStyle: 'sport',
      tempUnit: 'F',
      alertThreshold: 80,
    });
  });

  test('restores the destinations', () => {
    expect(app.select(selectDestinations)).toMatchObject([
      {name: 'Stelvio Pass', alertsOn: true},
      {name: 'Bormio', alertsOn: false},
    ]);
  });

  test('restores the entitlement', () => {
    expect(app.select(selectIsPremium)).toBe(true);
  });

  test('scores the cached forecast', () => {
    expect(app.select(selectDays, stelvio.id)[0]).toMatchObject({
      score: 90,
      bestWindowStart: '10:00',
    });
  });

  test('sends the queued write', () => {
    expect(app.api.putDestination.mock.calls).toMatchObject([[bormio.id, {name: 'Bormio'}]]);
  });
});
