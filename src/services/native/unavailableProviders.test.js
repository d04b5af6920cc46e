import {unavailableBilling, unavailablePush} from './unavailableProviders';

test.each(['requestPermission', 'getToken'])('push.%s rejects as unavailable', async methodName => {
  await expect(unavailablePush[methodName]()).rejects.toMatchObject({code: 'unavailable'});
});

test.each(['getProducts', 'purchase', 'restore', 'getEntitlement'])(
  'billing.%s rejects as unavailable',
  async methodName => {
    await expect(unavailableBilling[methodName]()).rejects.toMatchObject({code: 'unavailable'});
  },
);
