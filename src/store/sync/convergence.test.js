import {clearAllMockStorages} from '@react-native-async-storage/async-storage';
import fc from 'fast-check';
import {setTimeout as sleep} from 'node:timers/promises';
import {setUpDevServer} from '../../../jest/devServer';
import {
  buildNetworkError,
  buildServices,
  getStorage,
  readStorage,
  seedStorage,
} from '../../../jest/storeBuilders';
import {createApiClient} from '../../api/client';
import {
  addCatalogRoad,
  ALERT_THRESHOLD_RANGE,
  createAppStore,
  deleteDestination,
  editDestination,
  selectDestinations,
  selectProfile,
  setAlertsOn,
  startAppLifecycle,
  updateProfile,
} from '../index';
import {selectIsHydrated} from '../persistence/hydrationSlice';
import {waitForState} from '../waitForState';
import {buildDestinationBody, buildDeviceBody} from './requestBodies';
import {selectNextWrite} from './writeQueueSlice';

const CATALOG_IDS = ['stelvio-pass', 'gavia-pass', 'mortirolo-pass'];
const WRITE_METHODS = ['putDevice', 'putDestination', 'deleteDestination'];
const STORAGE_DELAY_MS = 5;

const devServer = setUpDevServer();

/** The real client, whose writes consume `faults`: 'lostRequest', 'lostResponse' or 'none'. */
function createFaultyApi(client, faults) {
  const injectFault =
    method =>
    async (...args) => {
      const fault = faults.shift() ?? 'none';
      const result = fault === 'lostRequest' ? null : await client[method](...args);
      if (fault !== 'none') {
        throw buildNetworkError();
      }
      return result;
    };
  return {
    fetchForecast: () => Promise.reject(buildNetworkError()),
    ...Object.fromEntries(WRITE_METHODS.map(method => [method, injectFault(method)])),
  };
}

class Phone {
  constructor(faults) {
    this.faults = [...faults];
    this.services = buildServices({apiUrl: devServer.url});
  }

  async launch() {
    const createApi = options => {
      this.client = createApiClient(options);
      return createFaultyApi(this.client, this.faults);
    };
    this.store = createAppStore({services: this.services, createApi});
    this.stopLifecycle = startAppLifecycle(this.store, this.services);
    await waitForState(this.store, selectIsHydrated);
  }

  waitForRequests() {
    return this.store.dispatch((_dispatch, _getState, {tasks}) => tasks.queueFlush);
  }

  /** A request in flight still reaches the server, but its outcome is never stored. */
  async kill() {
    this.stopLifecycle();
    await sleep(STORAGE_DELAY_MS);
    const entries = await readStorage();
    await this.waitForRequests();
    clearAllMockStorages();
    await getStorage().setMany(entries);
  }

  async restart() {
    await this.kill();
    await this.launch();
  }

  dispatchForRoad(catalogId, createAction) {
    const destinations = selectDestinations(this.store.getState());
    const saved = destinations.find(destination => destination.catalogId === catalogId);
    return this.store.dispatch(saved ? createAction(saved.id) : addCatalogRoad(catalogId));
  }
}

/** A step for a road that is not saved adds that road. */
const STEP_RUNNERS = {
  edit: (phone, {catalogId, fieldValue}) =>
    phone.dispatchForRoad(catalogId, id => editDestination(id, {bearingDeg: fieldValue})),
  toggleAlerts: (phone, {catalogId, fieldValue}) =>
    phone.dispatchForRoad(catalogId, id => setAlertsOn(id, fieldValue % 2 === 0)),
  delete: (phone, {catalogId}) => phone.dispatchForRoad(catalogId, deleteDestination),
  editProfile: (phone, {fieldValue}) =>
    phone.store.dispatch(updateProfile({alertThreshold: fieldValue})),
  waitForRequests: phone => phone.waitForRequests(),
  restart: phone => phone.restart(),
  async expireDeviceOnServer(phone) {
    await phone.waitForRequests();
    await phone.client.deleteDevice();
  },
  createBackup(phone) {
    phone.backup = buildExpectedDevice(phone.store.getState());
  },
  async restoreBackup(phone) {
    await STEP_RUNNERS.expireDeviceOnServer(phone);
    if (phone.backup) {
      await phone.client.putDevice(phone.backup);
      for (const destination of phone.backup.destinations) {
        await phone.client.putDestination(destination.id, destination);
      }
    }
  },
};

const stepArbitrary = fc.record({
  type: fc.constantFrom(...Object.keys(STEP_RUNNERS)),
  catalogId: fc.constantFrom(...CATALOG_IDS),
  fieldValue: fc.integer(ALERT_THRESHOLD_RANGE),
});
const faultArbitrary = fc.constantFrom('none', 'none', 'lostRequest', 'lostResponse');

const sortById = records => [...records].sort((a, b) => a.id.localeCompare(b.id));

function buildExpectedDevice(state) {
  const destinations = selectDestinations(state).map(destination => ({
    id: destination.id,
    ...buildDestinationBody(destination),
  }));
  const id = selectProfile(state).deviceId;
  return {id, ...buildDeviceBody(state, 'ios'), destinations: sortById(destinations)};
}

async function expectConvergence(steps, faults) {
  clearAllMockStorages();
  await seedStorage({});
  const phone = new Phone(faults);
  await phone.launch();
  for (const step of steps) {
    await STEP_RUNNERS[step.type](phone, step);
  }

  phone.faults = [];
  await phone.restart();
  await waitForState(phone.store, state => selectNextWrite(state) === undefined);
  await phone.kill();

  const expected = buildExpectedDevice(phone.store.getState());
  const device = (await devServer.listDevices()).find(({id}) => id === expected.id);
  expect({...device, destinations: sortById(device.destinations)}).toEqual(expected);
}

test('the server equals the phone after any edits, failures, restarts and restores', async () => {
  const steps = fc.array(stepArbitrary, {maxLength: 20, size: 'max'});
  const faults = fc.array(faultArbitrary, {maxLength: 30, size: 'max'});

  await fc.assert(fc.asyncProperty(steps, faults, expectConvergence), {seed: 1, numRuns: 40});
});
