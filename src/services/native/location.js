import Geolocation from '@react-native-community/geolocation';
import {PermissionsAndroid, Platform} from 'react-native';
import {ServiceError} from '../ServiceError';

// On iOS this includes the time for which the permission dialog is open.
const TIMEOUT_MS = 20 * 1000;
const MAX_POSITION_AGE_MS = 10 * 60 * 1000;
const SERVICE_CODES_BY_GEOLOCATION_CODE = {1: 'denied', 3: 'timeout'};

/** Requests permission if necessary and resolves with the approximate position. */
export async function getCurrentPosition() {
  const isAndroid = Platform.OS === 'android';
  if (isAndroid) {
    await requestCoarsePermission();
  }
  // The library's own Android request would include ACCESS_FINE_LOCATION.
  Geolocation.setRNConfiguration({
    skipPermissionRequests: isAndroid,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
  });
  const {coords} = await requestPosition();
  return {lat: coords.latitude, lon: coords.longitude};
}

async function requestCoarsePermission() {
  const {PERMISSIONS, RESULTS} = PermissionsAndroid;
  const result = await PermissionsAndroid.request(PERMISSIONS.ACCESS_COARSE_LOCATION);
  if (result !== RESULTS.GRANTED) {
    throw new ServiceError('denied', `The ACCESS_COARSE_LOCATION request returned "${result}".`);
  }
}

function requestPosition() {
  let timeoutId;
  return new Promise((resolve, reject) => {
    // After a SecurityException the Android module invokes neither callback.
    timeoutId = setTimeout(
      () => reject(new ServiceError('timeout', `No position within ${TIMEOUT_MS} ms.`)),
      TIMEOUT_MS,
    );
    Geolocation.getCurrentPosition(
      resolve,
      ({code, message}) =>
        reject(new ServiceError(SERVICE_CODES_BY_GEOLOCATION_CODE[code] ?? 'unavailable', message)),
      {enableHighAccuracy: false, maximumAge: MAX_POSITION_AGE_MS, timeout: TIMEOUT_MS},
    );
  }).finally(() => clearTimeout(timeoutId));
}
