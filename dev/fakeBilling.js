import moment from 'moment';
import {ServiceError} from '../src/services/ServiceError';

const PRODUCTS = [
  {id: 'premium.yearly', period: 'year', priceText: '€19.99'},
  {id: 'premium.monthly', period: 'month', priceText: '€2.99'},
];

/** A BillingService with a sandbox purchase. */
export function createFakeBilling({devStorage}) {
  /** @type {'succeed' | 'cancel' | 'fail' | 'unreachable'} */
  let mode = 'succeed';

  function assertReachable() {
    if (mode === 'unreachable') {
      throw new ServiceError('failed', 'The sandbox store is in mode "unreachable".');
    }
  }

  async function readEntitlement(source) {
    assertReachable();
    const subscription = await devStorage.readValue('subscription');
    return subscription && moment().isBefore(subscription.expiresAt)
      ? {premium: true, ...subscription, source}
      : {premium: false, productId: null, expiresAt: null, source};
  }

  const service = {
    async getProducts() {
      assertReachable();
      return PRODUCTS;
    },

    async purchase(productId) {
      if (mode !== 'succeed') {
        const code = mode === 'cancel' ? 'cancelled' : 'failed';
        throw new ServiceError(code, `The sandbox store is in mode "${mode}".`);
      }
      const {period} = PRODUCTS.find(product => product.id === productId);
      const expiresAt = moment().add(1, period).toISOString();
      await devStorage.writeValue('subscription', {productId, expiresAt});
      return readEntitlement('store');
    },

    restore: () => readEntitlement('restore'),
    getEntitlement: () => readEntitlement('store'),
  };

  const controls = {
    setBillingMode(nextMode) {
      mode = nextMode;
    },
    lapseSubscription: () => devStorage.writeValue('subscription', null),
  };

  return {service, controls};
}
