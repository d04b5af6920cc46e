import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {useDispatch} from 'react-redux';
import {refreshForecasts} from '../store';

/**
 * Refreshes outdated forecasts whenever the screen gains focus: that of `destinationId`, or all
 * when it is omitted. `forceRefresh` is for pull to refresh.
 */
export function useForecastRefresh(destinationId) {
  const dispatch = useDispatch();
  const [isRefreshing, setIsRefreshing] = useState(false);

  const requestForecasts = useCallback(
    ({isForced}) => {
      const destinationIds = destinationId ? [destinationId] : undefined;
      return dispatch(refreshForecasts({destinationIds, isForced}));
    },
    [dispatch, destinationId],
  );

  useFocusEffect(
    useCallback(() => {
      requestForecasts({isForced: false});
    }, [requestForecasts]),
  );

  async function forceRefresh() {
    setIsRefreshing(true);
    await requestForecasts({isForced: true});
    setIsRefreshing(false);
  }

  return {isRefreshing, forceRefresh};
}
