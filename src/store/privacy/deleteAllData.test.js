import {
  buildCachedForecast,
  buildDestination,
  buildNetworkError,
  deferNextCall,
  flushTasks,
  launchStore,
  PREMIUM_ENTITLEMENT,
  readStorage,
  setUpStoreTests,
} from '../../../jest/storeBuilders';
import {
  completeOnboarding,
  deleteAllData,
  selectDestinations,
  selectIsPremium,
  selectProfile,
  updateProfile,
} from '../index';

setUpStoreTests();

const destination = buildDestination();
let app;

beforeEach(async () => {
  app = await launchStore({
    destinations: [destination],
    forecasts: [buildCachedForecast(destination)],
    alertedDates: {[destination.id]: ['2026-07-07']},
    entitlement: PREMIUM_ENTITLEMENT,
  });
});

test('returns to onboarding with a new device ID', async () => {
  const {deviceId} = app.select(selectProfile);

  expect(await app.dispatch(deleteAllData())).toBe('deleted');

  expect(app.select(selectProfile).isOnboarded).toBe(false);
  expect(app.select(selectProfile).deviceId).not.toBe(deviceId);
});

test('leaves neither the device ID nor a destination in storage', async () => {
  const {deviceId} = app.select(selectProfile);

  await app.dispatch(deleteAllData());

  const storedText = JSON.stringify(await readStorage());
  expect(storedText).not.toContain(deviceId);
  expect(storedText).not.toContain(destination.id);
});

test('keeps the subscription', async () => {
  await app.dispatch(deleteAllData());

  expect(app.select(selectIsPremium)).toBe(true);
});

test("keeps the phone's data if the server does not confirm", async () => {
  app.api.deleteDevice.mockRejectedValue(buildNetworkError());

  expect(await app.dispatch(deleteAllData())).toBe('failed');

  expect(app.select(selectDestinations)).toEqual([destination]);
});

test("restores the server's copy if only the confirmation was lost", async () => {
  app.api.deleteDevice.mockRejectedValue(buildNetworkError());
  app.api.putDevice.mockResolvedValueOnce({destinations: []});

  await app.dispatch(deleteAllData());

  expect(app.api.putDestination).toHaveBeenCalledWith(destination.id, expect.anything());
});

test('waits for a write in flight', async () => {
  const request = deferNextCall(app.api.putDevice);
  await app.dispatch(updateProfile({alertThreshold: 90}));

  const deletion = app.dispatchWithoutWaiting(deleteAllData());
  await flushTasks();
  expect(app.api.deleteDevice).not.toHaveBeenCalled();
  request.resolve({destinations: [destination]});

  expect(await deletion).toBe('deleted');
});

test('sends no write during or after the deletion', async () => {
  const request = deferNextCall(app.api.deleteDevice);
  app.api.putDevice.mockClear();

  app.dispatchWithoutWaiting(deleteAllData());
  await app.returnToForeground();
  request.resolve();
  await app.reconnect();
  await app.restart();

  expect(app.api.putDevice).not.toHaveBeenCalled();
});

test('registers the new device after the next onboarding', async () => {
  await app.dispatch(deleteAllData());
  app.api.putDevice.mockClear();

  await app.dispatch(completeOnboarding());

  expect(app.api.putDevice).toHaveBeenCalledTimes(1);
});

test('deletes once for a double tap', async () => {
  app.dispatchWithoutWaiting(deleteAllData());

  expect(await app.dispatch(deleteAllData())).toBe('deleted');
  expect(app.api.deleteDevice).toHaveBeenCalledTimes(1);
});
