import {useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';
import {usePaywall} from '../../components/usePaywall';

/** Returns `openDay(destinationId, day)`, which goes through the paywall for a locked day. */
export function useOpenDay() {
  const navigation = useNavigation();
  const openPaywall = usePaywall();

  return useCallback(
    (destinationId, {date, isLocked}) => {
      const openDetail = () => navigation.navigate('DestinationDetail', {destinationId, date});
      if (isLocked) {
        openPaywall(openDetail);
      } else {
        openDetail();
      }
    },
    [navigation, openPaywall],
  );
}
