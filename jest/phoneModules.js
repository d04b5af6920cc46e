// Mocks the native modules behind src/services/native. The libraries' JavaScript stays real, and
// looks these modules up at import time, so a test imports this file before the code under test.
import {NativeModules} from 'react-native';

/** The values that a native build would copy from `.env`. */
export const nativeEnvironment = {DRYLINE_API_URL: '', GOOGLE_MAPS_API_KEY: ''};
export const geolocationModule = {
  addListener: jest.fn(),
  getCurrentPosition: jest.fn(),
  removeListeners: jest.fn(),
  setConfiguration: jest.fn(),
};
export const webViewModule = {shouldStartLoadWithLockIdentifier: jest.fn()};

Object.assign(NativeModules, {
  RNCConfigModule: {getConfig: () => ({config: nativeEnvironment})},
  RNCGeolocation: geolocationModule,
  RNCWebViewModule: webViewModule,
  RNMapsAirModule: {},
});

export function mockPosition({lat, lon}) {
  geolocationModule.getCurrentPosition.mockImplementation((_options, onSuccess) =>
    onSuccess({coords: {latitude: lat, longitude: lon}}),
  );
}
