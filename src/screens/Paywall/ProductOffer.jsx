import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {Button} from '../../components/Button';
import {LoadingPanel} from '../../components/LoadingPanel';
import {FailureNotice} from '../../components/Notice';
import {loadProducts} from '../../store';
import {PurchaseForm} from './PurchaseForm';

const LOADING_OFFER = {status: 'loading'};

/** Loads the store's products, and shows them or the reason why there are none. */
export function ProductOffer() {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const [offer, setOffer] = useState(LOADING_OFFER);

  useEffect(() => {
    if (offer.status === 'loading') {
      dispatch(loadProducts()).then(setOffer);
    }
  }, [dispatch, offer]);

  if (offer.status === 'loading') {
    return <LoadingPanel label={t('paywall.loading')} />;
  }
  if (offer.status === 'unavailable') {
    return <FailureNotice message={t('toasts.billingUnavailable')} />;
  }
  if (offer.status === 'failed') {
    return (
      <>
        <FailureNotice message={t('paywall.loadFailed')} />
        <Button label={t('common.retry')} onPress={() => setOffer(LOADING_OFFER)} />
      </>
    );
  }
  return <PurchaseForm products={offer.products} />;
}
