import {useState} from 'react';
import {useDispatch} from 'react-redux';
import {restorePremium, showToast} from '../store';

const TOAST_CODE_BY_OUTCOME = {
  restored: 'premiumActive',
  nothingToRestore: 'nothingToRestore',
  failed: 'restoreFailed',
  unavailable: 'billingUnavailable',
};

/** Returns `restorePurchase`, which reports its outcome in a toast, and whether it is running. */
export function useRestorePurchase() {
  const dispatch = useDispatch();
  const [isRestoring, setIsRestoring] = useState(false);

  async function restorePurchase() {
    setIsRestoring(true);
    const outcome = await dispatch(restorePremium());
    setIsRestoring(false);
    dispatch(showToast({code: TOAST_CODE_BY_OUTCOME[outcome]}));
  }

  return {isRestoring, restorePurchase};
}
