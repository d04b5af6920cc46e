import {getTimeZone} from 'react-native-localize';
import {
  buildDestination,
  buildDestinations,
  buildNetworkError,
  buildServerError,
  deferNextCall,
  flushTasks,
  launchStore,
  MINUTE_MS,
  setUpStoreTests,
  startStore,
} from '../../../jest/storeBuilders';
import {
  completeOnboarding,
  deleteDestination,
  editDestination,
  requestPushPermission,
  selectToast,
  updateProfile,
} from '../index';

setUpStoreTests();

const destinations = buildDestinations(2);
const [firstId, secondId] = destinations.map(({id}) => id);

const listSentNames = app => app.api.putDestination.mock.calls.map(([, body]) => body.name);
const renameDestination = (app, id, name) => app.dispatch(editDestination(id, {name}));

test('sends nothing before onboarding is finished', async () => {
  const app = await startStore();
  await app.dispatch(updateProfile({ridingStyle: 'sport'}));
  await app.dispatch(requestPushPermission());

  expect(app.api.putDevice).not.toHaveBeenCalled();
});

test('registers the device when onboarding is finished', async () => {
  const app = await startStore();

  await app.dispatch(completeOnboarding());

  expect(app.api.putDevice).toHaveBeenCalledTimes(1);
});

test.each([
  ['GMT+01:00', 'Etc/GMT-1'],
  ['GMT-1000', 'Etc/GMT+10'],
  ['Etc/GMT+10', 'Etc/GMT+10'],
])('sends the system time zone %s as %s', async (systemTimeZone, expectedTimeZone) => {
  getTimeZone.mockReturnValueOnce(systemTimeZone);

  const app = await launchStore();

  expect(app.api.putDevice.mock.calls[0][0].timeZone).toBe(expectedTimeZone);
});

describe('after onboarding', () => {
  let app;

  beforeEach(async () => {
    app = await launchStore({destinations});
  });

  test('a launch sends the device record', () => {
    expect(app.api.putDevice).toHaveBeenCalledWith({
      pushToken: null,
      platform: 'ios',
      alertThreshold: 85,
      quietStart: '22:00',
      quietEnd: '07:00',
      ridingStyle: 'touring',
      timeZone: 'Europe/Paris',
      language: 'en',
    });
  });

  test('a launch sends no unchanged destination', () => {
    expect(listSentNames(app)).toEqual([]);
  });

  test.each([
    ['lacks', [destinations[0]]],
    ['has with other values', [destinations[0], {...destinations[1], alertsOn: true}]],
  ])('only a destination that the server %s is sent again', async (_description, stored) => {
    app.api.putDevice.mockResolvedValueOnce({destinations: stored});

    await app.returnToForeground();

    expect(listSentNames(app)).toEqual(['Road 2']);
  });

  test('a destination that only the server has is deleted there', async () => {
    const unsaved = buildDestination();
    app.api.putDevice.mockResolvedValueOnce({destinations: [...destinations, unsaved]});

    await app.returnToForeground();

    expect(app.api.deleteDestination.mock.calls).toEqual([[unsaved.id]]);
  });

  test('a 404 registers the device again', async () => {
    app.api.putDestination.mockRejectedValueOnce(buildServerError(404));

    await renameDestination(app, firstId, 'A');

    expect(app.api.putDevice).toHaveBeenCalledTimes(2);
    expect(listSentNames(app)).toEqual(['A', 'A']);
  });

  describe('a rejected registration', () => {
    beforeEach(async () => {
      app.api.putDestination.mockRejectedValue(buildServerError(404));
      app.api.putDevice.mockRejectedValue(buildServerError(422));
      await renameDestination(app, firstId, 'A');
    });

    test('is shown', () => {
      expect(app.getToastCode()).toBe('profileSyncRejected');
    });

    test('does not loop', async () => {
      await jest.advanceTimersByTimeAsync(5 * MINUTE_MS);

      expect(listSentNames(app)).toEqual(['A', 'A']);
    });
  });

  test('the latest of the edits made during a request follows it', async () => {
    const request = deferNextCall(app.api.putDestination);
    for (const name of ['A', 'B', 'C']) {
      await renameDestination(app, firstId, name);
    }

    request.resolve();
    await flushTasks();

    expect(listSentNames(app)).toEqual(['A', 'C']);
  });

  test('a delete supersedes a queued edit', async () => {
    app.api.putDestination.mockRejectedValueOnce(buildNetworkError());
    await renameDestination(app, firstId, 'A');

    await app.dispatch(deleteDestination(firstId));

    expect(listSentNames(app)).toEqual(['A']);
    expect(app.api.deleteDestination.mock.calls).toEqual([[firstId]]);
  });

  test.each([
    ['at the next launch', () => app.restart()],
    ['on a return to the foreground', () => app.returnToForeground()],
    ['on reconnection', () => app.reconnect()],
    ['within a minute', () => jest.advanceTimersByTimeAsync(MINUTE_MS)],
  ])('a failed write is retried %s', async (_description, triggerRetry) => {
    app.api.putDestination.mockRejectedValueOnce(buildServerError(503));
    await renameDestination(app, firstId, 'A');
    expect(listSentNames(app)).toEqual(['A']);

    await triggerRetry();

    expect(listSentNames(app)).toEqual(['A', 'A']);
  });

  test('a write that fails just after a reconnection is retried at once', async () => {
    const request = deferNextCall(app.api.putDestination);
    await renameDestination(app, firstId, 'A');
    await app.reconnect();

    request.reject(buildNetworkError());
    await flushTasks();

    expect(listSentNames(app)).toEqual(['A', 'A']);
  });

  test('a rejected write is shown with its name', async () => {
    app.api.putDestination.mockRejectedValueOnce(buildServerError(409));

    await renameDestination(app, firstId, 'A');

    expect(app.select(selectToast)).toMatchObject({code: 'syncRejected', values: {name: 'A'}});
  });

  test('a rejected write is not repeated and does not block the next', async () => {
    app.api.putDestination.mockRejectedValueOnce(buildServerError(422));

    await renameDestination(app, firstId, 'A');
    await renameDestination(app, secondId, 'B');

    expect(listSentNames(app)).toEqual(['A', 'B']);
  });

  test('a write that always gets a 500 does not block the next', async () => {
    app.api.putDestination.mockImplementation(id =>
      id === firstId ? Promise.reject(buildServerError(500)) : Promise.resolve(),
    );
    await renameDestination(app, firstId, 'A');
    await renameDestination(app, secondId, 'B');

    await app.reconnect();

    expect(listSentNames(app)).toContain('B');
  });
});
