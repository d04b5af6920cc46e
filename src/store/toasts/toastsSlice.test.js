import {launchStore, setUpStoreTests} from '../../../jest/storeBuilders';
import {dismissToast, selectToast, showToast} from '../index';

setUpStoreTests();

async function showToasts(codes) {
  const app = await launchStore();
  codes.forEach(code => app.dispatchWithoutWaiting(showToast({code})));
  return app;
}

test('shows the newest toast', async () => {
  const app = await showToasts(['storageWriteFailed', 'refreshFailed']);

  expect(app.getToastCode()).toBe('refreshFailed');
});

test.each([
  ['shows a hidden report of a loss again', ['premiumLapsed', 'refreshFailed'], 'premiumLapsed'],
  ['drops any other hidden toast', ['refreshFailed', 'premiumLapsed'], undefined],
  ['shows a repeated toast once', ['storageWriteFailed', 'storageWriteFailed'], undefined],
])('%s', async (_description, codes, expectedCode) => {
  const app = await showToasts(codes);

  await app.dispatch(dismissToast(app.select(selectToast).id));

  expect(app.getToastCode()).toBe(expectedCode);
});
