import {combineSlices} from '@reduxjs/toolkit';
import {REMEMBER_REHYDRATED} from 'redux-remember';
import {destinationsSlice} from './destinations/destinationsSlice';
import {forecastsSlice} from './forecasts/forecastsSlice';
import {environmentSlice} from './lifecycle/environmentSlice';
import {hydrationSlice} from './persistence/hydrationSlice';
import {STORED_SLICE_NAMES} from './persistence/storedShapes';
import {entitlementSlice} from './premium/entitlementSlice';
import {allDataDeleted} from './privacy/deleteAllData';
import {deviceIdSlice} from './profile/deviceIdSlice';
import {profileSlice} from './profile/profileSlice';
import {alertedDatesSlice} from './push/alertedDatesSlice';
import {messagesSlice} from './push/messagesSlice';
import {registrationSlice} from './push/registrationSlice';
import {writeQueueSlice} from './sync/writeQueueSlice';
import {toastsSlice} from './toasts/toastsSlice';

const reduceSlices = combineSlices(
  alertedDatesSlice,
  destinationsSlice,
  deviceIdSlice,
  entitlementSlice,
  environmentSlice,
  forecastsSlice,
  hydrationSlice,
  messagesSlice,
  profileSlice,
  registrationSlice,
  toastsSlice,
  writeQueueSlice,
);

/** In both special cases, a slice that is left undefined restarts from its initial state. */
export function rootReducer(state, action) {
  if (action.type === REMEMBER_REHYDRATED) {
    // rememberReducer would also revert the slices that are not stored, such as the connectivity.
    const storedSlices = STORED_SLICE_NAMES.map(name => [name, action.payload[name]]);
    return reduceSlices({...state, ...Object.fromEntries(storedSlices)}, action);
  }
  if (allDataDeleted.match(action)) {
    // The subscription belongs to the store account, and the push registration to the system.
    const {entitlement, environment, hydration, pushRegistration} = state;
    return reduceSlices({entitlement, environment, hydration, pushRegistration}, action);
  }
  return reduceSlices(state, action);
}
