import {ServiceError} from '../src/services/ServiceError';

/** Wraps a `location` service so that a dev action can deny its permission. */
export function createDeniableLocation(location) {
  let isDenied = false;

  const service = {
    async getCurrentPosition() {
      if (isDenied) {
        throw new ServiceError('denied', 'A dev action denied the location permission.');
      }
      return location.getCurrentPosition();
    },
  };

  const controls = {
    setLocationPermission(permission) {
      isDenied = permission === 'denied';
    },
  };

  return {service, controls};
}
