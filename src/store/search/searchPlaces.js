import {countCodePoints, sanitizeText} from '../destinations/inputParsers';
import {selectIsOnline} from '../lifecycle/environmentSlice';

export const MAX_QUERY_LENGTH = 100;

/**
 * The thunk resolves to `{status: 'found', places}`, or to a `status` of 'offline', 'failed',
 * 'outOfRange' or 'tooLong'. The caller discards the result once it has aborted `abortSignal`.
 */
export function searchPlaces(text, abortSignal) {
  return async (_dispatch, getState, {api}) => {
    const query = sanitizeText(text);
    if (query === '') {
      return {status: 'found', places: []};
    }
    if (countCodePoints(query) > MAX_QUERY_LENGTH) {
      return {status: 'tooLong'};
    }
    try {
      return {status: 'found', places: await api.fetchPlaces(query, abortSignal)};
    } catch (error) {
      if (error.code === 'coordinates_out_of_range') {
        return {status: 'outOfRange'};
      }
      return {status: selectIsOnline(getState()) ? 'failed' : 'offline'};
    }
  };
}
