import {
  buildCachedForecast,
  buildDestination,
  deferNextCall,
  flushTasks,
  getStorage,
  launchStore,
  setUpStoreTests,
} from '../../../jest/storeBuilders';
import {openPushBanner, selectDays, selectPushBanner, selectPushTarget} from '../index';

setUpStoreTests();

const destination = buildDestination();
const target = {destinationId: destination.id, date: '2026-07-07'};
const PUSH_TEXT = {title: 'Perfect ride ahead', body: 'Bormio scores 100 on Tuesday.'};

const launchWithRoad = () =>
  launchStore({destinations: [destination], forecasts: [buildCachedForecast(destination)]});

async function emitPush(app, overrides) {
  const [listener] = app.services.push.onReceive.mock.lastCall;
  listener({...PUSH_TEXT, data: target, wasTapped: false, ...overrides});
  await flushTasks();
}

test('shows a banner for a push received in the foreground', async () => {
  const app = await launchWithRoad();

  await emitPush(app);

  expect(app.select(selectPushBanner)).toEqual({...PUSH_TEXT, ...target});
  expect(app.select(selectPushTarget)).toBeNull();
});

describe('a tap on the banner', () => {
  let app;

  beforeEach(async () => {
    app = await launchWithRoad();
    await emitPush(app);
    await app.dispatch(openPushBanner());
  });

  test('opens its day', () => {
    expect(app.select(selectPushTarget)).toEqual(target);
  });

  test('closes it', () => {
    expect(app.select(selectPushBanner)).toBeNull();
  });
});

test("opens a tapped push's day", async () => {
  const app = await launchWithRoad();

  await emitPush(app, {wasTapped: true});

  expect(app.select(selectPushTarget)).toEqual(target);
});

test('keeps a tap that arrives before hydration', async () => {
  const read = deferNextCall(jest.spyOn(getStorage(), 'getItem'));
  const app = await launchWithRoad();

  await emitPush(app, {wasTapped: true});
  read.resolve(null);
  await flushTasks();

  expect(app.select(selectPushTarget)).toEqual(target);
});

test('unlocks only the alerted day for a free rider, also after a restart', async () => {
  const app = await launchWithRoad();

  await emitPush(app, {wasTapped: true});

  const days = (await app.restart()).select(selectDays, destination.id);
  expect(days.slice(3, 5)).toMatchObject([{score: 100}, {isLocked: true}]);
});

test('unlocks day 4 when it is among the other alerts', async () => {
  const app = await launchWithRoad();
  const otherDates = ['2026-07-07', '2026-07-06', '2026-07-05'];
  const otherAlerts = otherDates.map(date => `${destination.id}:${date}`).join(',');

  await emitPush(app, {data: {...target, date: '2026-07-04', otherAlerts}});

  expect(app.select(selectDays, destination.id)[3].isLocked).toBe(false);
});

test.each([7, '', 'id:date'])('opens a push with the invalid otherAlerts %p', async otherAlerts => {
  const app = await launchWithRoad();

  await emitPush(app, {data: {...target, otherAlerts}, wasTapped: true});

  expect(app.select(selectPushTarget)).toEqual(target);
});

test('shows the announced score in place of one from a recent cache', async () => {
  const forecasts = [buildCachedForecast(destination, {weather: {precipMm: 5}})];
  const app = await launchStore({destinations: [destination], forecasts});

  await emitPush(app, {wasTapped: true});

  expect(app.select(selectDays, destination.id)[3].score).toBe(100);
});

describe('a push for a road that is not saved', () => {
  test('shows a toast instead of a screen when tapped', async () => {
    const app = await launchStore();

    await emitPush(app, {wasTapped: true});

    expect(app.getToastCode()).toBe('pushForDeletedRoad');
    expect(app.select(selectPushTarget)).toBeNull();
  });

  test('shows no banner', async () => {
    const app = await launchStore();

    await emitPush(app);

    expect(app.select(selectPushBanner)).toBeNull();
  });
});

test.each([
  ['no data', undefined],
  ['text as data', 'alert'],
  ['an ID that is not a UUID', {...target, destinationId: '..'}],
  ['an invalid date', {...target, date: 'Tuesday'}],
])('ignores a push with %s', async (_description, data) => {
  const app = await launchWithRoad();
  const stateBefore = app.select(state => state);

  await emitPush(app, {data, wasTapped: true});

  expect(app.select(state => state)).toBe(stateBefore);
});
