import {
  pushPermissionChanged,
  pushTokenChanged,
  selectPushPermission,
  selectPushToken,
} from './registrationSlice';

/** The push service reveals the permission without a prompt only through its token. */
function inferPermission(token, previousPermission) {
  if (token) {
    return 'granted';
  }
  const wasRequested = previousPermission === 'granted' || previousPermission === 'denied';
  return wasRequested ? 'denied' : 'undetermined';
}

/** Picks up a rotated token, or a permission that was changed in the system settings. */
export function refreshPushToken() {
  return async (dispatch, getState, {services}) => {
    const previousPermission = selectPushPermission(getState());
    try {
      const token = await services.push.getToken();
      // The answer to a permission prompt that closed during the read is newer than `token`.
      if (selectPushPermission(getState()) !== previousPermission) {
        return;
      }
      dispatch(pushPermissionChanged(inferPermission(token, previousPermission)));
      if (token !== selectPushToken(getState())) {
        dispatch(pushTokenChanged(token));
      }
    } catch (error) {
      // After any other failure the stored token stays in use, so that alerts keep arriving.
      if (error.code === 'unavailable') {
        dispatch(pushPermissionChanged('unavailable'));
      }
    }
  };
}

/** The thunk resolves to 'granted', 'denied', 'unavailable' or 'failed', which changes nothing. */
export function requestPushPermission() {
  return async (dispatch, getState, {services}) => {
    if (selectPushPermission(getState()) === 'granted') {
      return 'granted';
    }
    const permission = await services.push
      .requestPermission()
      .catch(error => (error.code === 'unavailable' ? 'unavailable' : null));
    if (permission === null) {
      return 'failed';
    }
    dispatch(pushPermissionChanged(permission));
    if (permission === 'granted') {
      // Not awaited: issuing a token needs the network, and the toggle must also work offline.
      dispatch(refreshPushToken());
    }
    return permission;
  };
}
