import {
  buildServiceError,
  launchStore,
  PREMIUM_ENTITLEMENT,
  setUpStoreTests,
} from '../../../jest/storeBuilders';
import {loadProducts, purchasePremium, restorePremium, selectIsPremium} from '../index';
import {FREE_ENTITLEMENT} from './entitlementSlice';

setUpStoreTests();

let app;
let billing;

beforeEach(async () => {
  app = await launchStore();
  billing = app.services.billing;
});

test('loads the products', async () => {
  const products = [{id: 'yearly', period: 'year', priceText: '€19.99'}];
  billing.getProducts.mockResolvedValue(products);

  expect(await app.dispatch(loadProducts())).toEqual({status: 'ready', products});
});

test('reports an empty product list as unavailable', async () => {
  billing.getProducts.mockResolvedValue([]);

  expect(await app.dispatch(loadProducts())).toEqual({status: 'unavailable'});
});

test.each(['unavailable', 'failed'])('reports the product error %s', async status => {
  billing.getProducts.mockRejectedValue(buildServiceError(status));

  expect(await app.dispatch(loadProducts())).toEqual({status});
});

test('grants premium after a purchase', async () => {
  expect(await app.dispatch(purchasePremium('yearly'))).toBe('purchased');
  expect(app.select(selectIsPremium)).toBe(true);
});

test.each(['cancelled', 'pending', 'unavailable', 'failed'])('grants nothing if %s', async code => {
  billing.purchase.mockRejectedValue(buildServiceError(code));

  expect(await app.dispatch(purchasePremium('yearly'))).toBe(code);
  expect(app.select(selectIsPremium)).toBe(false);
});

test('reports a purchase that yields no premium as failed', async () => {
  billing.purchase.mockResolvedValue(FREE_ENTITLEMENT);

  expect(await app.dispatch(purchasePremium('yearly'))).toBe('failed');
});

test('buys once for a double tap', async () => {
  app.dispatchWithoutWaiting(purchasePremium('yearly'));

  expect(await app.dispatch(purchasePremium('yearly'))).toBe('cancelled');
  expect(billing.purchase).toHaveBeenCalledTimes(1);
});

test('allows another purchase after a failed one', async () => {
  billing.purchase.mockRejectedValueOnce(buildServiceError('failed'));
  await app.dispatch(purchasePremium('yearly'));

  expect(await app.dispatch(purchasePremium('yearly'))).toBe('purchased');
});

test('grants premium after a restore', async () => {
  billing.restore.mockResolvedValue(PREMIUM_ENTITLEMENT);

  expect(await app.dispatch(restorePremium())).toBe('restored');
  expect(app.select(selectIsPremium)).toBe(true);
});

test('reports that there is nothing to restore', async () => {
  expect(await app.dispatch(restorePremium())).toBe('nothingToRestore');
});

test.each(['unavailable', 'failed'])('reports the restore error %s', async code => {
  billing.restore.mockRejectedValue(buildServiceError(code));

  expect(await app.dispatch(restorePremium())).toBe(code);
});
