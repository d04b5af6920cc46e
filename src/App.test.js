import {screen} from '@testing-library/react-native';
import {AccessibilityInfo, StatusBar} from 'react-native';
import {setUpAppTests} from '../jest/appDriver';
import {getStorage} from '../jest/storeBuilders';
import {addCatalogRoad, findScoredRow, pressButton} from '../jest/userActions';

const {launchApp} = setUpAppTests();

test('a screen that throws is replaced by a page with a way back', async () => {
  const logError = jest.spyOn(console, 'error').mockImplementation();
  const {services} = await launchApp({roads: ['stelvio-pass']});
  services.MapView = () => {
    throw new Error('MapView failed to render.');
  };

  await pressButton('Map');
  await pressButton('Back to my roads');

  expect(await findScoredRow('Stelvio Pass')).toBeVisible();
  logError.mockRestore();
});

test('a failed storage read offers a retry and loses nothing', async () => {
  await launchApp({
    roads: ['stelvio-pass'],
    prepare: () => {
      jest.spyOn(getStorage(), 'getItem').mockRejectedValueOnce(new Error('I/O error'));
    },
  });
  expect(screen.getByText("Can't open your roads")).toBeVisible();

  await pressButton('Retry');

  expect(await findScoredRow('Stelvio Pass')).toBeVisible();
});

test('a toast is announced to screen readers', async () => {
  await launchApp({roads: ['stelvio-pass']});

  await addCatalogRoad('Stelvio Pass');

  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(
    'Already saved',
    {queue: true},
  );
});

test('the status bar turns light over the dark paywall', async () => {
  await launchApp();
  await pressButton('Settings');
  expect(screen.UNSAFE_getByType(StatusBar).props.barStyle).toBe('dark-content');

  await pressButton('Get Premium');

  expect(screen.UNSAFE_getByType(StatusBar).props.barStyle).toBe('light-content');
});

test('screens fade instead of sliding when motion is reduced', async () => {
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValueOnce(true);

  await launchApp();

  expect(screen.UNSAFE_getByType('RNSScreen').props.stackAnimation).toBe('fade');
});
