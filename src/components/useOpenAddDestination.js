import {useNavigation} from '@react-navigation/native';
import {useSelector} from 'react-redux';
import {selectCanAddDestination} from '../store';
import {usePaywall} from './usePaywall';

/** Returns a function that opens Add Destination, through the paywall at the free limit. */
export function useOpenAddDestination() {
  const navigation = useNavigation();
  const openPaywall = usePaywall();
  const canAddDestination = useSelector(selectCanAddDestination);

  const openAddDestination = () => navigation.navigate('AddDestination');
  return canAddDestination ? openAddDestination : () => openPaywall(openAddDestination);
}
