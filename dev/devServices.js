import axios from 'axios';
import {createDeniableLocation} from './deniableLocation';
import {createDevStorage} from './devStorage';
import {createFakeBilling} from './fakeBilling';
import {createFakePush} from './fakePush';

/** Adds the fakes to `platformServices`. Returns App's `services` and the fakes' `controls`. */
export function createDevServices({platformServices, devServerUrl}) {
  const devClient = axios.create({baseURL: `${devServerUrl}/dev`});
  const devStorage = createDevStorage();
  const push = createFakePush({devClient, devStorage});
  const billing = createFakeBilling({devStorage});
  const location = createDeniableLocation(platformServices.location);

  return {
    services: {
      ...platformServices,
      push: push.service,
      billing: billing.service,
      location: location.service,
    },
    controls: {
      ...push.controls,
      ...billing.controls,
      ...location.controls,
      setServerState: changes => devClient.patch('/state', changes),
      runAlertJob: () => devClient.post('/alert-job'),
    },
  };
}
