import {destinationUpdated} from '../destinations/destinationsSlice';
import {showToast} from '../toasts/toastsSlice';
import {entitlementReceived, FREE_ENTITLEMENT, selectEntitlement} from './entitlementSlice';
import {hasExpired, selectIdsLosingAlertsOnLapse, selectIsLapse} from './planRules';

const READ_TIMEOUT_MS = 10_000;

/** Resolves to null if the billing service fails or exceeds READ_TIMEOUT_MS. */
async function readEntitlement(billing) {
  let timeoutId;
  const timeout = new Promise(resolve => {
    timeoutId = setTimeout(() => resolve(null), READ_TIMEOUT_MS);
  });
  try {
    return await Promise.race([billing.getEntitlement(), timeout]);
  } catch {
    return null;
  } finally {
    clearTimeout(timeoutId);
  }
}

export function applyEntitlement(entitlement) {
  return (dispatch, getState, {tasks}) => {
    // A read that started before a purchase must not undo it.
    tasks.entitlementRead = null;
    const isLapse = selectIsLapse(getState(), entitlement);
    dispatch(entitlementReceived(entitlement));
    if (isLapse) {
      for (const id of selectIdsLosingAlertsOnLapse(getState())) {
        dispatch(destinationUpdated({id, changes: {alertsOn: false}}));
      }
      dispatch(showToast({code: 'premiumLapsed'}));
    }
  };
}

/** If the billing service cannot be reached, the stored entitlement holds until `expiresAt`. */
export function refreshEntitlement() {
  return async (dispatch, getState, {services, tasks}) => {
    const read = readEntitlement(services.billing);
    tasks.entitlementRead = read;
    const entitlement = await read;
    if (tasks.entitlementRead !== read) {
      return;
    }
    if (entitlement) {
      dispatch(applyEntitlement(entitlement));
    } else if (hasExpired(selectEntitlement(getState()), Date.now())) {
      dispatch(applyEntitlement(FREE_ENTITLEMENT));
    }
  };
}

/** Most subscriptions renew at `expiresAt`, so the billing service is asked before any lapse. */
export const refreshExpiredEntitlement = () => (dispatch, getState) => {
  if (hasExpired(selectEntitlement(getState()), Date.now())) {
    dispatch(refreshEntitlement());
  }
};
