import {AppState} from 'react-native';
import {watchConnectivity} from '../../api/connectivity';
import {retryForecasts} from '../forecasts/refreshForecasts';
import {selectIsHydrated} from '../persistence/hydrationSlice';
import {refreshEntitlement, refreshExpiredEntitlement} from '../premium/entitlementThunks';
import {receivePush} from '../push/messageThunks';
import {refreshPushToken} from '../push/registrationThunks';
import {flushWriteQueue, retryWriteQueue, startSync} from '../sync/syncThunks';
import {deviceWriteQueued} from '../sync/writeQueueSlice';
import {waitForState} from '../waitForState';
import {clockTicked, connectivityChanged, selectIsOnline} from './environmentSlice';
import {startMinuteTimer} from './startMinuteTimer';

/** Everything that needs the network, and so can have failed while the phone was offline. */
const syncRemoteState = () => dispatch => {
  dispatch(refreshEntitlement());
  dispatch(refreshPushToken());
  dispatch(retryForecasts());
  dispatch(retryWriteQueue());
};

/** Runs at launch and on each return to the foreground. */
const handleAppOpen = () => dispatch => {
  dispatch(clockTicked(Date.now()));
  dispatch(syncRemoteState());
  // The time zone and language can have changed, and the server deletes devices that it never sees.
  dispatch(deviceWriteQueued());
};

function handleMinuteTick() {
  return (dispatch, _getState, {persistence}) => {
    dispatch(clockTicked(Date.now()));
    dispatch(refreshExpiredEntitlement());
    dispatch(flushWriteQueue());
    persistence.retryWrites();
  };
}

const handleConnectivityChange = isOnline => (dispatch, getState) => {
  const hasReconnected = isOnline && !selectIsOnline(getState());
  dispatch(connectivityChanged(isOnline));
  if (hasReconnected && selectIsHydrated(getState())) {
    dispatch(syncRemoteState());
  }
};

/** Connects `store` to the clock, the network, the app state and pushes. Returns the stop function. */
export function startAppLifecycle(store, services) {
  const {dispatch} = store;
  const hydration = waitForState(store, selectIsHydrated);
  let isStopped = false;

  const cleanups = [
    watchConnectivity(services.configuration.apiUrl, isOnline =>
      dispatch(handleConnectivityChange(isOnline)),
    ),
    // The tap that launches the app arrives before its destination has been read from storage.
    services.push.onReceive(push => hydration.then(() => dispatch(receivePush(push)))),
  ];

  hydration.then(() => {
    if (isStopped) {
      return;
    }
    const appStateSubscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        dispatch(handleAppOpen());
      }
    });
    cleanups.push(
      () => appStateSubscription.remove(),
      startMinuteTimer(() => dispatch(handleMinuteTick())),
      dispatch(startSync()),
    );
    dispatch(handleAppOpen());
  });

  return () => {
    isStopped = true;
    cleanups.forEach(cleanUp => cleanUp());
  };
}
