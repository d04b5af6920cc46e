import {useState} from 'react';
import {useDispatch} from 'react-redux';
import {restorePremium, showToast} from '../store';

const TOAST_BY_OUTCOME = {
  restored: {code: 'premiumActive'},
  nothingToRestore: {code: 'nothingToRestore'},
  failed: {code: 'restoreFailed'},
  unavailable: {code: 'billingUnavailable'},
};

/** Returns `restorePurchase`, which reports its outcome in a toast, and whether it is running. */
export function useRestorePurchase() {
  const dispatch = useDispatch();
  const [isRestoring, setIsRestoring] = useState(false);

  async function restorePurchase() {
    setIsRestoring(true);
    const outcome = await dispatch(restorePremium());
    setIsRestoring(false);
    dispatch(showToast(TOAST_BY_OUTCOME[outcome]));
  }

  return {isRestoring, restorePurchase};
}
