import {
  buildServiceError,
  buildServices,
  deferNextCall,
  flushTasks,
  launchStore,
  setUpStoreTests,
} from '../../../jest/storeBuilders';
import {requestPushPermission, selectPushPermission} from '../index';

setUpStoreTests();

const GRANTED = {permission: 'granted', token: 'stored-token'};

function launchWithToken(pushRegistration, getToken) {
  const services = buildServices();
  services.push.getToken.mockImplementation(getToken);
  return launchStore({pushRegistration, services});
}

const getSentToken = app => app.api.putDevice.mock.lastCall[0].pushToken;

test('does not prompt at launch', async () => {
  const app = await launchStore();

  expect(app.services.push.requestPermission).not.toHaveBeenCalled();
  expect(app.select(selectPushPermission)).toBe('undetermined');
});

test('sends the token once permission is granted', async () => {
  const app = await launchStore();

  await app.dispatch(requestPushPermission());

  expect(getSentToken(app)).toBe('push-token');
});

test('sends the token on reconnection if permission was granted offline', async () => {
  const app = await launchStore();
  app.services.push.getToken.mockRejectedValueOnce(buildServiceError('failed'));
  await app.dispatch(requestPushPermission());

  await app.reconnect();

  expect(getSentToken(app)).toBe('push-token');
});

test.each([
  ['unavailable', 'unavailable'],
  ['failed', 'undetermined'],
])('a request that rejects with %s leaves the permission %s', async (code, expected) => {
  const app = await launchStore();
  app.services.push.requestPermission.mockRejectedValue(buildServiceError(code));

  expect(await app.dispatch(requestPushPermission())).toBe(code);
  expect(app.select(selectPushPermission)).toBe(expected);
});

test.each([
  ['a rotated token', async () => 'new-token', 'new-token'],
  ['no token after permission was revoked', async () => null, null],
  [
    'the stored token if the read fails',
    () => Promise.reject(buildServiceError('failed')),
    'stored-token',
  ],
])('at launch sends %s', async (_description, getToken, expectedToken) => {
  expect(getSentToken(await launchWithToken(GRANTED, getToken))).toBe(expectedToken);
});

test.each([
  ['granted', null, 'denied'],
  ['denied', null, 'denied'],
  ['denied', 'new-token', 'granted'],
])('reads the stored permission %s and the token %s as %s', async (permission, token, expected) => {
  const app = await launchWithToken({permission, token: null}, async () => token);

  expect(app.select(selectPushPermission)).toBe(expected);
});

test('reports a missing push provider without a prompt', async () => {
  const app = await launchWithToken(GRANTED, () =>
    Promise.reject(buildServiceError('unavailable')),
  );

  expect(app.select(selectPushPermission)).toBe('unavailable');
});

test('ignores a slow token read that started before permission was granted', async () => {
  const services = buildServices();
  const read = deferNextCall(services.push.getToken);
  const app = await launchStore({services});

  await app.dispatch(requestPushPermission());
  read.resolve(null);
  await flushTasks();

  expect(app.select(selectPushPermission)).toBe('granted');
});
