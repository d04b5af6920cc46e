import {fireEvent, screen} from '@testing-library/react-native';
import {setUpAppTests} from '../../jest/appDriver';
import {buildServiceError, deferNextCall} from '../../jest/storeBuilders';
import {pressButton, selectOption} from '../../jest/userActions';

const {launchApp} = setUpAppTests();

let billing;
let controls;

beforeEach(async () => {
  const fakes = await launchApp();
  billing = fakes.services.billing;
  controls = fakes.controls;
  await pressButton('Settings');
});

test("lists both products with the store's price text and period", async () => {
  await pressButton('Get Premium');

  expect(await screen.findByText('€19.99 a year')).toBeVisible();
  expect(screen.getByText('€2.99 a month')).toBeVisible();
});

test('shows a spinner until the store responds', async () => {
  deferNextCall(jest.spyOn(billing, 'getProducts'));

  await pressButton('Get Premium');

  expect(screen.getByRole('progressbar', {name: 'Loading prices…'})).toBeVisible();
});

test('offers a retry when the store cannot be reached', async () => {
  controls.setBillingMode('unreachable');
  await pressButton('Get Premium');
  await screen.findByText(/^The store can't be reached/);
  controls.setBillingMode('succeed');

  await pressButton('Retry');

  expect(await screen.findByText('€19.99 a year')).toBeVisible();
});

test('buys the selected product and closes', async () => {
  await pressButton('Get Premium');
  await selectOption(/^Monthly/);

  await pressButton('Subscribe');

  expect(await screen.findByText('Premium is active')).toBeVisible();
  expect(await billing.getEntitlement()).toMatchObject({productId: 'premium.monthly'});
});

test('a double tap starts one purchase', async () => {
  const purchase = jest.spyOn(billing, 'purchase');
  await pressButton('Get Premium');
  const button = await screen.findByRole('button', {name: 'Subscribe'});

  fireEvent.press(button);
  fireEvent.press(button);

  await screen.findByText('Premium is active');
  expect(purchase).toHaveBeenCalledTimes(1);
});

test('a cancelled purchase is silent', async () => {
  controls.setBillingMode('cancel');
  await pressButton('Get Premium');

  await pressButton('Subscribe');

  expect(await screen.findByRole('button', {name: 'Subscribe', disabled: false})).toBeVisible();
  expect(screen.queryByText(/didn't go through/)).toBeNull();
});

test('a failed purchase says so', async () => {
  controls.setBillingMode('fail');
  await pressButton('Get Premium');

  await pressButton('Subscribe');

  expect(await screen.findByText(/^The purchase didn't go through/)).toBeVisible();
});

test('a purchase that awaits approval says so', async () => {
  jest.spyOn(billing, 'purchase').mockRejectedValue(buildServiceError('pending'));
  await pressButton('Get Premium');

  await pressButton('Subscribe');

  expect(await screen.findByText(/^The store is waiting for approval/)).toBeVisible();
});

test('restores a purchase made on another device', async () => {
  await pressButton('Get Premium');
  await billing.purchase('premium.yearly');

  await pressButton('Restore purchase');

  expect(await screen.findByText('Premium is active')).toBeVisible();
});

test('says so when there is nothing to restore', async () => {
  await pressButton('Get Premium');

  await pressButton('Restore purchase');

  expect(await screen.findByText('This store account has no purchase to restore.')).toBeVisible();
});

test.each([
  ['Terms', 'Terms of use'],
  ['Privacy', 'About and privacy'],
])('"%s" opens "%s"', async (label, expectedTitle) => {
  await pressButton('Get Premium');

  await pressButton(label);

  expect(screen.getByRole('heading', {name: expectedTitle})).toBeVisible();
});
