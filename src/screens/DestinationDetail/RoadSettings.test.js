import {act, fireEvent, screen} from '@testing-library/react-native';
import {fireGestureHandler, getByGestureTestId} from 'react-native-gesture-handler/jest-utils';
import {setUpAppTests} from '../../../jest/appDriver';
import {
  enterText,
  findScoredRow,
  openRoad,
  pressButton,
  waitForServerDevice,
} from '../../../jest/userActions';

const BEARING_LABEL = 'Degrees from north (0–359)';
const WEBCAM_LABEL = 'Webcam address (optional)';

const {devServer, launchApp} = setUpAppTests();

const pressAndroidBack = () => fireEvent(screen.getByText('Edit road'), 'requestClose');

beforeEach(async () => {
  await launchApp({roads: ['foscagno-pass']});
  await openRoad('Foscagno Pass');
});

describe('the bearing sheet', () => {
  beforeEach(() => pressButton('Road direction, 153°'));

  test('sends a typed bearing to the server', async () => {
    await enterText(BEARING_LABEL, '80');
    await pressButton('Save');

    await waitForServerDevice(devServer, {destinations: [{bearingDeg: 80}]});
  });

  test('a drag to the west of the compass sets 270', () => {
    const west = {x: 0, y: 96};

    act(() => fireGestureHandler(getByGestureTestId('compass-drag'), [west, west, west]));

    expect(screen.getByLabelText(BEARING_LABEL)).toHaveDisplayValue('270');
  });

  test('refuses 360 with the range', async () => {
    await enterText(BEARING_LABEL, '360');

    expect(screen.getByText('Enter a whole number from 0 to 359.')).toBeVisible();
    expect(screen.getByRole('button', {name: 'Save'})).toBeDisabled();
  });

  test('clears the bearing', async () => {
    await pressButton('Clear direction');

    expect(screen.getByRole('button', {name: 'Road direction, Not set'})).toBeVisible();
  });
});

describe('the edit sheet', () => {
  beforeEach(() => pressButton('Edit or delete'));

  test('a new name shows on Home', async () => {
    await enterText('Name', '  Sunday loop ');
    await pressButton('Save');
    await pressButton('Back');

    expect(await findScoredRow('Sunday loop')).toBeVisible();
  });

  test('a name with interpolation syntax stays text', async () => {
    await enterText('Name', '<b>{{name}}</b> $t(common.save) $&');
    await pressButton('Save');

    await pressButton('Edit or delete');
    await pressButton('Delete road');

    expect(screen.getByText(/will be removed/)).toHaveTextContent(
      '<b>{{name}}</b> $t(common.save) $& will be removed from your roads, along with its alerts.',
    );
  });

  test('a webcam address adds the webcam button', async () => {
    await enterText(WEBCAM_LABEL, 'example.com/cam.jpg');
    await pressButton('Save');
    await pressButton('Webcam');

    expect(screen.getByTestId('web-view')).toHaveProp('url', 'https://example.com/cam.jpg');
  });

  test.each([
    ['Name', ' ', 'Enter a name.'],
    ['Name', 'a'.repeat(61), 'Use at most 60 characters.'],
    [WEBCAM_LABEL, 'http://example.com', 'The address must start with https://'],
  ])('keeps the invalid %s "%s" and explains it', async (label, text, expectedMessage) => {
    await enterText(label, text);
    await pressButton('Save');

    expect(screen.getByText(expectedMessage)).toBeVisible();
    expect(screen.getByLabelText(label)).toHaveProp('value', text);
  });

  test("closes on Android's back button", () => {
    pressAndroidBack();

    expect(screen.queryByText('Edit road')).toBeNull();
  });

  test('asks before discarding typed text', async () => {
    await enterText('Name', 'Sunday loop');

    pressAndroidBack();
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Sunday loop');
  });

  test('a cancelled deletion keeps the road', async () => {
    await pressButton('Delete road');
    await pressButton('Cancel');
    await pressButton('Close');
    await pressButton('Back');

    expect(await findScoredRow('Foscagno Pass')).toBeVisible();
  });
});
