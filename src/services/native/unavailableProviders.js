// Release builds have no push or billing provider. docs/providers.md specifies their replacements.
import {ServiceError} from '../ServiceError';

async function rejectAsUnavailable() {
  throw new ServiceError('unavailable', 'This build has no push or billing provider.');
}

export const unavailablePush = {
  requestPermission: rejectAsUnavailable,
  getToken: rejectAsUnavailable,
  onReceive() {
    return function unsubscribe() {};
  },
};

export const unavailableBilling = {
  getProducts: rejectAsUnavailable,
  purchase: rejectAsUnavailable,
  restore: rejectAsUnavailable,
  getEntitlement: rejectAsUnavailable,
};
