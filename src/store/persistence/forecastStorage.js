// Each forecast has a storage key of its own: at about 42 KB each, a hundred of them in one value
// would exceed Android's row size limit, and be rewritten whenever one of them arrives.
import {selectForecastCache} from '../forecasts/forecastsSlice';
import {showToast} from '../toasts/toastsSlice';
import {selectIsHydrated} from './hydrationSlice';
import {decodeRecord, encodeRecord} from './storageFormat';

const KEY_PREFIX = 'forecast:';

const getForecastKey = destinationId => `${KEY_PREFIX}${destinationId}`;

/** Omits a forecast that is absent, unreadable or corrupt: the next refresh replaces it. */
export async function loadForecasts(storage, destinationIds) {
  const results = await Promise.allSettled(
    destinationIds.map(id => storage.getItem(getForecastKey(id))),
  );
  return results
    .map(({value: text}) => text && decodeRecord(text, 'forecast'))
    .filter((forecast, index) => forecast?.destinationId === destinationIds[index]);
}

/** Removes the forecasts that a failed or interrupted removal left behind. */
export async function removeOrphanedForecasts(storage, destinationIds) {
  const usedKeys = new Set(destinationIds.map(getForecastKey));
  try {
    const keys = await storage.getAllKeys();
    await storage.removeMany(keys.filter(key => key.startsWith(KEY_PREFIX) && !usedKeys.has(key)));
  } catch {
    // An orphan is never read, and the next launch tries again.
  }
}

/** Returns the listener that mirrors each change of the forecast cache in `storage`. */
export function createForecastListener(storage) {
  return {
    predicate: (_action, state, previousState) =>
      selectIsHydrated(previousState) &&
      selectForecastCache(state) !== selectForecastCache(previousState),

    async effect(_action, {dispatch, getOriginalState, getState}) {
      const previousCache = selectForecastCache(getOriginalState());
      const cache = selectForecastCache(getState());
      const writes = Object.keys({...previousCache, ...cache})
        .filter(id => cache[id] !== previousCache[id])
        .map(id =>
          cache[id]
            ? storage.setItem(getForecastKey(id), encodeRecord(cache[id]))
            : storage.removeItem(getForecastKey(id)),
        );
      try {
        await Promise.all(writes);
      } catch {
        dispatch(showToast({code: 'storageWriteFailed'}));
      }
    },
  };
}
