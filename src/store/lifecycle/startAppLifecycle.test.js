import {
  deferNextCall,
  flushTasks,
  getStorage,
  launchStore,
  MINUTE_MS,
  NOW_MS,
  PREMIUM_ENTITLEMENT,
  setOnline,
  setUpStoreTests,
} from '../../../jest/storeBuilders';
import {selectIsOnline, selectIsPremium, selectNowMs} from '../index';

setUpStoreTests();

test('advances the clock at the start of each minute', async () => {
  jest.setSystemTime(NOW_MS + 45_000);
  const app = await launchStore();

  await jest.advanceTimersByTimeAsync(15_000);

  expect(app.select(selectNowMs)).toBe(NOW_MS + MINUTE_MS);
});

test('reads the entitlement again on reconnection', async () => {
  const app = await launchStore();
  app.services.billing.getEntitlement.mockResolvedValue(PREMIUM_ENTITLEMENT);

  await app.reconnect();

  expect(app.select(selectIsPremium)).toBe(true);
});

test('leaves no timer running once stopped', async () => {
  const app = await launchStore();

  app.stop();
  await flushTasks();

  expect(jest.getTimerCount()).toBe(0);
});

describe('before hydration', () => {
  let app;
  let read;

  async function finishHydration() {
    read.resolve(null);
    await flushTasks();
  }

  beforeEach(async () => {
    read = deferNextCall(jest.spyOn(getStorage(), 'getItem'));
    app = await launchStore();
  });

  test('a reported loss of the connection is kept', async () => {
    setOnline(false);

    await finishHydration();

    expect(app.select(selectIsOnline)).toBe(false);
  });

  test('stopping prevents the requests of the launch', async () => {
    app.stop();

    await finishHydration();

    expect(app.api.putDevice).not.toHaveBeenCalled();
  });
});
