import {
  buildCachedForecast,
  buildDestination,
  buildServices,
  launchStore,
  MINUTE_MS,
  PREMIUM_ENTITLEMENT,
  setOnline,
  setUpStoreTests,
} from '../../../jest/storeBuilders';
import {editDestination, selectDays, updateProfile} from '../index';

setUpStoreTests();

const destination = buildDestination({catalogId: 'stelvio-pass'});

async function launchOffline({entitlement, ...forecastOptions} = {}) {
  const app = await launchStore({
    destinations: [destination],
    forecasts: [buildCachedForecast(destination, forecastOptions)],
    services: buildServices({entitlement}),
  });
  setOnline(false);
  return app;
}

const getDays = app => app.select(selectDays, destination.id);

async function setClock(app, time) {
  jest.setSystemTime(Date.parse(time));
  await app.returnToForeground();
}

test('unlocks days 1 to 3 on the free plan', async () => {
  const app = await launchOffline();

  expect(
    getDays(app)
      .filter(day => !day.isLocked)
      .map(day => day.dayIndex),
  ).toEqual([0, 1, 2]);
});

test('reveals only the date of a locked day', async () => {
  const app = await launchOffline();

  expect(getDays(app)[3]).toEqual({date: '2026-07-07', dayIndex: 3, isLocked: true});
});

test('unlocks all 10 days with premium', async () => {
  const app = await launchOffline({entitlement: PREMIUM_ENTITLEMENT});

  expect(getDays(app).map(day => day.score)).toEqual(Array(10).fill(100));
});

test('gives the fetch time as computedAt', async () => {
  const app = await launchOffline({ageMs: MINUTE_MS});

  expect(getDays(app)[0].computedAt).toBe('2026-07-04T05:59:00.000Z');
});

test("marks the days within a road's usual closure", async () => {
  const app = await launchOffline({today: '2026-10-31'});

  await setClock(app, '2026-10-31T08:00:00+02:00');

  expect(getDays(app).slice(0, 2)).toMatchObject([
    {isUsuallyClosed: false},
    {isUsuallyClosed: true},
  ]);
});

test('rescores from the cache after a style change', async () => {
  const app = await launchOffline({weather: {cloudPct: 90}});
  expect(getDays(app)[0].score).toBe(82);

  await app.dispatch(updateProfile({ridingStyle: 'sport'}));

  expect(getDays(app)[0].score).toBe(100);
  expect(app.api.fetchForecast).not.toHaveBeenCalled();
});

test('rescores after a bearing change', async () => {
  const app = await launchOffline({weather: {windKph: 40, gustKph: 40, windDeg: 90}});
  expect(getDays(app)[0].factors.crosswind).toBe(8);

  await app.dispatch(editDestination(destination.id, {bearingDeg: 0}));

  expect(getDays(app)[0].factors.crosswind).toBe(20);
});

test.each(['+02:00', '-07:00', '+05:30', '+05:45'])(
  "moves today on at the destination's midnight in UTC%s",
  async utcOffset => {
    const app = await launchOffline({utcOffset});
    await setClock(app, `2026-07-04T23:59:30${utcOffset}`);
    expect(getDays(app)[0].date).toBe('2026-07-04');

    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    expect(getDays(app)[0].date).toBe('2026-07-05');
  },
);

test.each(['2026-08-04', '2026-06-04'])(
  'gives 10 days without scores after the clock jumps to %s',
  async date => {
    const app = await launchOffline({entitlement: PREMIUM_ENTITLEMENT});

    await setClock(app, `${date}T12:00:00Z`);

    expect(getDays(app).map(day => day.score)).toEqual(Array(10).fill(null));
  },
);
