// Launches the store, without screens, on in-memory storage, mocked services and a mocked API.
import {clearAllMockStorages, createAsyncStorage} from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import {AppState} from 'react-native';
import {RequestError} from '../src/api/RequestError';
import {ServiceError} from '../src/services/ServiceError';
import {createAppStore, selectToast, startAppLifecycle} from '../src/store';
import {createUuid} from '../src/store/createUuid';
import {encodeRecord} from '../src/store/persistence/storageFormat';
import {FREE_ENTITLEMENT} from '../src/store/premium/entitlementSlice';
import {profileSlice} from '../src/store/profile/profileSlice';
import {buildForecast} from './weatherBuilders';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
/** 08:00 local time on the default `today` of buildForecast. */
export const NOW_MS = Date.parse('2026-07-04T06:00:00Z');

export const PREMIUM_ENTITLEMENT = {
  premium: true,
  productId: 'yearly',
  expiresAt: '2027-07-04T06:00:00.000Z',
  source: 'store',
};

export const buildNetworkError = () => new RequestError('Network Error');
export const buildServerError = (status, code = 'error') => new RequestError(code, {status, code});
export const buildServiceError = code => new ServiceError(code, code);

export function buildDestination(overrides) {
  return {
    id: createUuid(),
    catalogId: null,
    name: 'Bormio',
    lat: 46.4684,
    lon: 10.3722,
    elevationM: 1225,
    country: 'IT',
    region: 'Lombardy',
    bearingDeg: null,
    shaded: false,
    webcamUrl: null,
    alertsOn: false,
    sortIndex: 0,
    createdAt: '2026-07-01T10:00:00.000Z',
    ...overrides,
  };
}

export function buildDestinations(count, overrides) {
  return Array.from({length: count}, (_, index) =>
    buildDestination({name: `Road ${index + 1}`, lat: index / 10, sortIndex: index, ...overrides}),
  );
}

/** `options` holds `ageMs` and the options of buildForecast. */
export function buildCachedForecast(destination, {ageMs = 0, ...options} = {}) {
  return {
    destinationId: destination.id,
    fetchedAtMs: NOW_MS - ageMs,
    hours: buildForecast(options),
  };
}

/** The mocked server starts with `destinations`, and applies the writes that it receives. */
export function buildApi({destinations = []} = {}) {
  const destinationsById = new Map(destinations.map(destination => [destination.id, destination]));
  return {
    fetchForecast: jest.fn(async () => buildForecast()),
    fetchPlaces: jest.fn().mockResolvedValue([]),
    putDevice: jest.fn(async () => ({destinations: [...destinationsById.values()]})),
    deleteDevice: jest.fn(async () => destinationsById.clear()),
    putDestination: jest.fn(async (id, body) => {
      destinationsById.set(id, {id, ...body});
    }),
    deleteDestination: jest.fn(async id => {
      destinationsById.delete(id);
    }),
  };
}

export function buildServices({apiUrl = 'https://api.test', entitlement = FREE_ENTITLEMENT} = {}) {
  let token = null;
  return {
    configuration: {apiUrl, platform: 'ios'},
    push: {
      requestPermission: jest.fn(async () => {
        token = 'push-token';
        return 'granted';
      }),
      getToken: jest.fn(async () => token),
      onReceive: jest.fn(() => jest.fn()),
    },
    billing: {
      getEntitlement: jest.fn().mockResolvedValue(entitlement),
      getProducts: jest.fn(),
      purchase: jest.fn().mockResolvedValue(PREMIUM_ENTITLEMENT),
      restore: jest.fn().mockResolvedValue(entitlement),
    },
  };
}

export const getStorage = () => createAsyncStorage('dryline');
export const readStorage = async () => getStorage().getMany(await getStorage().getAllKeys());

/** Stores an onboarded profile, the given slices by name, and `forecasts`. */
export function seedStorage({profile, forecasts = [], ...slices}) {
  const records = [
    ['profile', {...profileSlice.getInitialState(), isOnboarded: true, ...profile}],
    ...Object.entries(slices),
    ...forecasts.map(forecast => [`forecast:${forecast.destinationId}`, forecast]),
  ];
  return getStorage().setMany(
    Object.fromEntries(records.map(([key, data]) => [key, encodeRecord(data)])),
  );
}

export function setOnline(isOnline) {
  const [listener] = NetInfo.addEventListener.mock.lastCall;
  listener({isConnected: isOnline, isInternetReachable: isOnline});
}

export function setAppState(appState) {
  const [, listener] = AppState.addEventListener.mock.lastCall;
  listener(appState);
}

/** Leaves the next call of `mockFunction` pending until the returned `resolve` or `reject`. */
export function deferNextCall(mockFunction) {
  const deferred = {};
  const promise = new Promise((resolve, reject) => Object.assign(deferred, {resolve, reject}));
  mockFunction.mockReturnValueOnce(promise);
  return deferred;
}

/** Gives each test of the calling file empty storage and fake timers that start at NOW_MS. */
export function setUpStoreTests() {
  beforeEach(() => {
    clearAllMockStorages();
    jest.useFakeTimers({now: NOW_MS});
  });
  afterEach(() => jest.clearAllTimers());
}

/** Runs pending promises and the debounced storage write. */
export const flushTasks = () => jest.advanceTimersByTimeAsync(5);

/** Starts a store on the current contents of the storage. */
export async function startStore({api = buildApi(), services = buildServices()} = {}) {
  const store = createAppStore({services, createApi: () => api});
  const stop = startAppLifecycle(store, services);
  await flushTasks();
  return {
    api,
    services,
    stop,
    select: (selector, ...args) => selector(store.getState(), ...args),
    getToastCode: () => selectToast(store.getState())?.code,
    /** Resolves to the action's result, after the work that the action started. */
    async dispatch(action) {
      const result = await store.dispatch(action);
      await flushTasks();
      return result;
    },
    dispatchWithoutWaiting: store.dispatch,
    async returnToForeground() {
      setAppState('active');
      await flushTasks();
    },
    async reconnect() {
      setOnline(false);
      setOnline(true);
      await flushTasks();
    },
    restart() {
      stop();
      return startStore({api, services});
    },
  };
}

/** Seeds the storage and starts a store. The server and the billing service agree with it. */
export async function launchStore({api, services, ...storedState} = {}) {
  await seedStorage(storedState);
  const {destinations, entitlement} = storedState;
  return startStore({
    api: api ?? buildApi({destinations}),
    services: services ?? buildServices({entitlement}),
  });
}
