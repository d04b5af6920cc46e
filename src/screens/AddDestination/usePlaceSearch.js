import {useEffect, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {searchPlaces, selectIsOnline} from '../../store';

const DEBOUNCE_DELAY_MS = 300;

/**
 * Searches for `query` once typing pauses, and again when connectivity changes. `result` is null
 * until the response to the current query arrives.
 */
export function usePlaceSearch(query) {
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  const [result, setResult] = useState(null);
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    const abortController = new AbortController();
    const timeout = setTimeout(async () => {
      const response = await dispatch(searchPlaces(query, abortController.signal));
      if (!abortController.signal.aborted) {
        setResult(response);
      }
    }, DEBOUNCE_DELAY_MS);

    return () => {
      clearTimeout(timeout);
      abortController.abort();
      setResult(null);
    };
  }, [dispatch, query, isOnline, retryCount]);

  return {result, retrySearch: () => setRetryCount(retryCount + 1)};
}
