import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {configureStore, createListenerMiddleware} from '@reduxjs/toolkit';
import {createApiClient} from '../api/client';
import {createPersistence} from './persistence/createPersistence';
import {createForecastListener} from './persistence/forecastStorage';
import {selectDeviceId} from './profile/deviceIdSlice';
import {rootReducer} from './rootReducer';

const DATABASE_NAME = 'dryline';

/** The work in flight that thunks coordinate on. It holds promises, so it is not Redux state. */
const createTasks = () => ({
  dataDeletion: null,
  entitlementRead: null,
  forecastRequestsById: new Map(),
  isPurchasing: false,
  isSyncStarted: false,
  queueFlush: null,
});

/** Creates the store and starts loading its stored state. */
export function createAppStore({services, createApi = createApiClient}) {
  const storage = createAsyncStorage(DATABASE_NAME);
  const api = createApi({
    apiUrl: services.configuration.apiUrl,
    getDeviceId: () => selectDeviceId(store.getState()),
  });
  const persistence = createPersistence(storage, () => store);
  const listeners = createListenerMiddleware();
  listeners.startListening(createForecastListener(storage));

  const store = configureStore({
    reducer: rootReducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: {api, persistence, services, tasks: createTasks()}},
        // These development checks would traverse every forecast row on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(listeners.middleware),
    enhancers: getDefaultEnhancers => getDefaultEnhancers().concat(persistence.enhancer),
  });

  persistence.hydrateStore();
  return store;
}
