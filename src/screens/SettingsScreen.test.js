import {fireEvent, screen} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {setUpAppTests} from '../../jest/appDriver';
import {
  enterText,
  findScoredRow,
  pressButton,
  pressControl,
  selectOption,
  waitForServerDevice,
} from '../../jest/userActions';
import {version} from '../../package.json';

const {devServer, launchApp} = setUpAppTests();

beforeEach(async () => {
  await launchApp({scenario: 'overcast', roads: ['stelvio-pass']});
  await findScoredRow('Stelvio Pass');
  await waitForServerDevice(devServer, {destinations: [{name: 'Stelvio Pass'}]});
  await pressButton('Settings');
});

test('a style change rescores from the cache, without the server', async () => {
  await devServer.setState({isFailing: true});

  await selectOption('Sport');
  await pressButton('Back');

  expect(await findScoredRow('Stelvio Pass')).toHaveAccessibleName(/Today, Score 100 /);
});

test('miles change the speed unit and leave the temperature unit', async () => {
  await selectOption('miles');
  await pressButton('Back');

  expect(screen.getByTestId('best-ride')).toHaveTextContent(/Air, °C22Gusts, mph/);
});

test('a dragged alert threshold reaches the server', async () => {
  const slider = screen.getByTestId('threshold-slider', {includeHiddenElements: true});

  fireEvent(slider, 'slidingComplete', 72);

  await waitForServerDevice(devServer, {alertThreshold: 72});
});

test('a screen reader can adjust the alert threshold', () => {
  const slider = screen.getByLabelText('Alert me from a score of');

  fireEvent(slider, 'accessibilityAction', {nativeEvent: {actionName: 'decrement'}});

  expect(slider).toHaveAccessibilityValue({text: '84'});
});

test('quiet hours reach the server', async () => {
  await pressButton('Quiet until, 07:00');
  await enterText('HH:MM', '08:30');
  await pressButton('Done');

  await waitForServerDevice(devServer, {quietStart: '22:00', quietEnd: '08:30'});
});

test('"Manage subscription" opens the store\'s page', async () => {
  Linking.openURL.mockResolvedValue();

  await pressControl('link', 'Manage subscription');

  expect(Linking.openURL).toHaveBeenCalledWith('https://example.com/subscriptions');
});

test.each([`Version ${version}`, /© OpenStreetMap contributors/, /GeoNames/, /random device ID/])(
  'About and privacy shows %s',
  async expectedText => {
    await pressButton('About and privacy');

    expect(screen.getByText(expectedText)).toBeVisible();
  },
);

describe('"Delete my data"', () => {
  beforeEach(() => pressButton('Delete my data'));

  test('clears the server and returns to onboarding', async () => {
    await pressButton('Delete everything');

    expect(await screen.findByRole('button', {name: 'Continue'})).toBeVisible();
    expect(await devServer.listDevices()).toEqual([]);
  });

  test("keeps the phone's data when the server fails", async () => {
    await devServer.setState({isFailing: true});

    await pressButton('Delete everything');

    await screen.findByText(/^Our server didn't confirm/);
    await pressButton('Cancel');
    await pressButton('Back');
    expect(await findScoredRow('Stelvio Pass')).toBeVisible();
  });
});
