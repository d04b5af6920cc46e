import {applyEntitlement} from './entitlementThunks';

const getFailureStatus = error => (error.code === 'unavailable' ? 'unavailable' : 'failed');

/** The thunk resolves to `{status: 'ready', products}` or `{status: 'unavailable' | 'failed'}`. */
export function loadProducts() {
  return async (_dispatch, _getState, {services}) => {
    try {
      const products = await services.billing.getProducts();
      return products.length > 0 ? {status: 'ready', products} : {status: 'unavailable'};
    } catch (error) {
      return {status: getFailureStatus(error)};
    }
  };
}

/**
 * The thunk resolves to 'purchased', 'pending' (the store awaits an approval or a payment),
 * 'cancelled' (also for a double tap), 'failed' or 'unavailable'.
 */
export function purchasePremium(productId) {
  return async (dispatch, _getState, {services, tasks}) => {
    if (tasks.isPurchasing) {
      return 'cancelled';
    }
    tasks.isPurchasing = true;
    try {
      const entitlement = await services.billing.purchase(productId);
      if (!entitlement.premium) {
        return 'failed';
      }
      dispatch(applyEntitlement(entitlement));
      return 'purchased';
    } catch (error) {
      return ['cancelled', 'pending'].includes(error.code) ? error.code : getFailureStatus(error);
    } finally {
      tasks.isPurchasing = false;
    }
  };
}

/** The thunk resolves to 'restored', 'nothingToRestore', 'failed' or 'unavailable'. */
export function restorePremium() {
  return async (dispatch, _getState, {services}) => {
    try {
      const entitlement = await services.billing.restore();
      if (!entitlement.premium) {
        return 'nothingToRestore';
      }
      dispatch(applyEntitlement(entitlement));
      return 'restored';
    } catch (error) {
      return getFailureStatus(error);
    }
  };
}
