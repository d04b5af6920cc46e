import {act, screen} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {returnToForeground, setUpAppTests} from '../jest/appDriver';
import {
  openRoad,
  pressButton,
  pressControl,
  toggleAlerts,
  waitForServerDevice,
} from '../jest/userActions';

const SETTINGS_LINK = 'Enable notifications in system settings';

const {devServer, launchApp, setClock} = setUpAppTests();

let controls;

beforeEach(async () => {
  await setClock('2026-07-04T12:00+02:00');
  ({controls} = await launchApp({scenario: 'alert-day', roads: ['sella-pass']}));
  await openRoad('Sella Pass');
});

describe('with notifications denied', () => {
  beforeEach(async () => {
    await controls.setPushPermission('denied');
    await toggleAlerts();
    await screen.findByText(SETTINGS_LINK);
  });

  test('the toggle stays off', () => {
    expect(screen.getByRole('switch')).not.toBeChecked();
  });

  test('the message links to the system settings', async () => {
    await pressControl('link', SETTINGS_LINK);

    expect(Linking.openSettings).toHaveBeenCalled();
  });

  test('the message is removed once the rider returns with the permission granted', async () => {
    await controls.setPushPermission('granted');

    await returnToForeground();

    expect(screen.queryByText(SETTINGS_LINK)).toBeNull();
  });
});

describe('after a push for Monday', () => {
  beforeEach(async () => {
    await toggleAlerts();
    await waitForServerDevice(devServer, {
      pushToken: 'dev-push-token',
      destinations: [{alertsOn: true}],
    });
    await pressButton('Back');
    await devServer.runAlertJob();
    await screen.findByTestId('push-banner');
  });

  test('a tap on the banner opens Monday', async () => {
    await pressButton(/^Sella Pass scores 90 on Monday/);

    expect(await screen.findByRole('tab', {selected: true})).toHaveAccessibleName(/^Monday 6 July/);
  });

  test('a tap on the system notification opens Monday', async () => {
    await act(async () => controls.tapLatestPush());

    expect(await screen.findByRole('tab', {selected: true})).toHaveAccessibleName(/^Monday 6 July/);
  });

  test("a tap hides another screen's open sheet", async () => {
    await pressButton('Settings');
    await pressButton('Delete my data');

    await act(async () => controls.tapLatestPush());

    expect(screen.queryByText('Delete everything', {includeHiddenElements: true})).toBeNull();
  });

  test('the banner can be dismissed', async () => {
    await pressButton('Dismiss alert');

    expect(screen.queryByTestId('push-banner')).toBeNull();
  });

  test('a tap after the road was deleted says so', async () => {
    await openRoad('Sella Pass');
    await pressButton('Edit or delete');
    await pressButton('Delete road');
    await pressButton('Delete');

    await act(async () => controls.tapLatestPush());

    expect(await screen.findByText('That road is no longer saved.')).toBeVisible();
  });
});
