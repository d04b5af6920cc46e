import {PermissionsAndroid, Platform} from 'react-native';
import {geolocationModule, mockPosition} from '../../../jest/phoneModules';
import {getCurrentPosition} from './location';

const BORMIO = {lat: 46.47, lon: 10.37};

function mockAndroidPermission(result) {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue(result);
}

beforeEach(() => {
  jest.useFakeTimers();
  mockPosition(BORMIO);
});

afterEach(() => jest.restoreAllMocks());

test('the position resolves as lat and lon', async () => {
  await expect(getCurrentPosition()).resolves.toEqual(BORMIO);
});

test('on iOS the library requests the when-in-use permission', async () => {
  await getCurrentPosition();

  expect(geolocationModule.setConfiguration).toHaveBeenLastCalledWith(
    expect.objectContaining({skipPermissionRequests: false, authorizationLevel: 'whenInUse'}),
  );
});

test('on Android only the coarse permission is requested', async () => {
  mockAndroidPermission('granted');

  await getCurrentPosition();

  expect(PermissionsAndroid.request.mock.calls).toEqual([
    ['android.permission.ACCESS_COARSE_LOCATION'],
  ]);
  expect(geolocationModule.setConfiguration).toHaveBeenLastCalledWith(
    expect.objectContaining({skipPermissionRequests: true}),
  );
});

test.each(['denied', 'never_ask_again'])(
  'the Android result "%s" rejects as denied',
  async result => {
    mockAndroidPermission(result);

    await expect(getCurrentPosition()).rejects.toMatchObject({code: 'denied'});
  },
);

test.each([
  [1, 'denied'],
  [2, 'unavailable'],
  [3, 'timeout'],
  [4, 'unavailable'],
])('geolocation error %i rejects as %s', async (geolocationCode, expectedCode) => {
  geolocationModule.getCurrentPosition.mockImplementation((_options, _onSuccess, onError) =>
    onError({code: geolocationCode, message: 'No position.'}),
  );

  await expect(getCurrentPosition()).rejects.toMatchObject({code: expectedCode});
});

test('a native module that never calls back rejects as timeout', async () => {
  geolocationModule.getCurrentPosition.mockReset();

  const position = getCurrentPosition();
  jest.runOnlyPendingTimers();

  await expect(position).rejects.toMatchObject({code: 'timeout'});
});
