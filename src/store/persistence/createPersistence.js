import {rememberEnhancer} from 'redux-remember';
import {selectDestinationIds} from '../destinations/destinationsSlice';
import {showToast} from '../toasts/toastsSlice';
import {waitForState} from '../waitForState';
import {loadForecasts, removeOrphanedForecasts} from './forecastStorage';
import {
  hydrationCompleted,
  hydrationFailed,
  selectAreSlicesLoaded,
  selectHydrationStatus,
} from './hydrationSlice';
import {decodeRecord, encodeRecord, recoverDestinations} from './storageFormat';
import {createStorageWriter} from './storageWriter';
import {STORED_SLICE_NAMES} from './storedShapes';

/** The app can run without these: they repeat what the billing and push services reported. */
const OPTIONAL_KEYS = ['entitlement', 'pushRegistration', 'alertedDates'];

// redux-remember's default, a throttle, reads the wall clock: setting the clock back by an hour
// would suspend writes for an hour. A debounce of 0 would select that throttle.
const PERSIST_DEBOUNCE_MS = 1;

/**
 * Connects the store to `storage`. `getStore` is a function because the store is created with the
 * returned `enhancer`; call `hydrateStore` once it exists.
 */
export function createPersistence(storage, getStore) {
  const dispatch = action => getStore().dispatch(action);
  const writer = createStorageWriter(storage, () =>
    dispatch(showToast({code: 'storageWriteFailed'})),
  );
  const unreadableKeys = new Set();
  const corruptKeys = new Set();

  // Never rejects, because redux-remember would then overwrite every key with its defaults.
  async function getItem(key) {
    try {
      return await storage.getItem(key);
    } catch {
      if (OPTIONAL_KEYS.includes(key)) {
        unreadableKeys.add(key);
        return null;
      }
      dispatch(hydrationFailed());
      await waitForState(getStore(), state => selectHydrationStatus(state) === 'loading');
      return getItem(key);
    }
  }

  function setItem(key, text) {
    if (!unreadableKeys.has(key)) {
      writer.setItem(key, text);
    }
  }

  function decodeSlice(text, key) {
    const data = decodeRecord(text, key);
    if (data !== undefined) {
      return data;
    }
    corruptKeys.add(key);
    return key === 'destinations' ? recoverDestinations(text) : undefined;
  }

  /** Loads the forecasts before reporting 'ready', so that the first screen has its scores. */
  async function hydrateStore() {
    await waitForState(getStore(), selectAreSlicesLoaded);
    const destinationIds = selectDestinationIds(getStore().getState());
    const [forecasts] = await Promise.all([
      loadForecasts(storage, destinationIds),
      removeOrphanedForecasts(storage, destinationIds),
    ]);
    if (corruptKeys.size > 0 || unreadableKeys.size > 0) {
      dispatch(showToast({code: 'storageReadFailed'}));
    }
    dispatch(hydrationCompleted({forecasts}));
  }

  const enhancer = rememberEnhancer({getItem, setItem}, STORED_SLICE_NAMES, {
    prefix: '',
    serialize: encodeRecord,
    unserialize: decodeSlice,
    persistDebounce: PERSIST_DEBOUNCE_MS,
  });

  return {enhancer, hydrateStore, retryWrites: writer.retryWrites};
}
