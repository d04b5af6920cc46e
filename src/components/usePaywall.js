import {useFocusEffect, useNavigation} from '@react-navigation/native';
import {useCallback, useRef} from 'react';
import {useStore} from 'react-redux';
import {selectIsPremium} from '../store';

/**
 * Returns `openPaywall(pendingAction)`. When the calling screen regains focus with premium
 * active, `pendingAction` runs, so that the rider carries on with what the limit interrupted.
 */
export function usePaywall() {
  const navigation = useNavigation();
  const store = useStore();
  const pendingActionRef = useRef(null);

  useFocusEffect(
    useCallback(() => {
      const pendingAction = pendingActionRef.current;
      pendingActionRef.current = null;
      if (pendingAction && selectIsPremium(store.getState())) {
        pendingAction();
      }
    }, [store]),
  );

  return useCallback(
    pendingAction => {
      pendingActionRef.current = pendingAction;
      navigation.navigate('Paywall');
    },
    [navigation],
  );
}
