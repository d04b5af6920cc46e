import {StackActions} from '@react-navigation/native';
import {useEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {clearPushTarget, selectPushTarget} from '../store';

/** Opens the destination and date of a tapped push as soon as `isEnabled` is true. */
export function usePushNavigation({navigationRef, isEnabled}) {
  const dispatch = useDispatch();
  const pushTarget = useSelector(selectPushTarget);

  useEffect(() => {
    if (isEnabled && pushTarget) {
      navigationRef.dispatch(StackActions.push('DestinationDetail', pushTarget));
      dispatch(clearPushTarget());
    }
  }, [dispatch, isEnabled, navigationRef, pushTarget]);
}
