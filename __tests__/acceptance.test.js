// The 12 acceptance checks.
import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {buildSavedRoad, setUpAppTests} from '../jest/appDriver';
import {
  addCatalogRoad,
  enterText,
  findScoredRow,
  finishOnboarding,
  openRoad,
  pressButton,
  pressControl,
  pressDay,
  selectOption,
  toggleAlerts,
  waitForServerDevice,
} from '../jest/userActions';

const {devServer, startApp, launchApp, stopApp, startInAirplaneMode} = setUpAppTests();

function readDetailScore() {
  return Number(screen.getByRole('img').props['aria-label'].match(/\d+/)[0]);
}

test('1. finishing onboarding on a fresh install shows the empty Home', async () => {
  await startApp();

  await finishOnboarding();

  expect(await screen.findByText('No roads yet. Add a pass to see its ride score')).toBeVisible();
  expect(screen.getByRole('button', {name: 'Add a pass'})).toBeVisible();
});

test('2. a pass added from the catalogue appears on Home with a score and a band', async () => {
  await startApp();
  await finishOnboarding();

  await addCatalogRoad('Stelvio Pass');

  expect(await findScoredRow('Stelvio Pass')).toHaveTextContent(
    /^(100|\d{1,2})Stelvio Pass(Poor|Fair|Good|Perfect Ride) today/,
  );
});

test('3. "+" opens the paywall for a free rider with 3 roads and adds nothing', async () => {
  await launchApp({roads: ['stelvio-pass', 'gavia-pass', 'sella-pass']});

  await pressButton('Add a road');

  expect(await screen.findByText('Dryline Premium')).toBeVisible();
  await pressButton('Close');
  await waitFor(() => expect(screen.getAllByRole('button', {name: /, Today, /})).toHaveLength(3));
});

test('4. switching from touring to sport returns the 18 points of 90% cloud', async () => {
  await launchApp({scenario: 'overcast', roads: ['stelvio-pass']});
  expect(await findScoredRow('Stelvio Pass')).toHaveAccessibleName(/Today, Score 82 /);

  await pressButton('Settings');
  await selectOption('Sport');
  await pressButton('Back');

  expect(await findScoredRow('Stelvio Pass')).toHaveAccessibleName(/Today, Score 100 /);
});

test("5. after yesterday's rain a road scores lower in sport once it is marked shaded", async () => {
  const profile = {ridingStyle: 'sport'};
  await launchApp({scenario: 'rain-yesterday', roads: ['stelvio-pass'], profile});
  await openRoad('Stelvio Pass');
  const unshadedScore = readDetailScore();

  await pressButton('Edit or delete');
  await pressControl('switch', /^Shaded road/);
  await pressButton('Save');

  expect(readDetailScore()).toBeLessThan(unshadedScore);
});

test('6. 40 km/h of wind from 90° costs 20 points on a road with bearing 0', async () => {
  await launchApp({scenario: 'crosswind', roads: ['stelvio-pass']});
  await openRoad('Stelvio Pass');

  await pressButton(/^Road direction/);
  await enterText('Degrees from north (0–359)', '0');
  await pressButton('Save');

  expect(screen.getByLabelText(/^Crosswind/)).toHaveTextContent('Crosswind40 km/h−20');
});

test('7. 8 °C, gusts of 50 km/h and 10% cloud call for the cold-weather gear', async () => {
  await launchApp({scenario: 'cold-gusts', roads: ['stelvio-pass']});

  await openRoad('Stelvio Pass');

  expect(screen.getAllByTestId('gear-item').map(item => item.props.children)).toEqual([
    'Thermal jacket',
    '2 layers',
    'Dark visor',
    'Neck warmer',
    'Heated grips',
  ]);
});

test('8. day 5 opens the paywall, and a purchase unlocks all 10 days', async () => {
  await launchApp({roads: ['stelvio-pass']});
  await openRoad('Stelvio Pass');
  expect(screen.getAllByRole('tab', {name: /Score/})).toHaveLength(3);

  await pressDay(5);
  await pressButton('Subscribe');

  expect(await screen.findAllByRole('tab', {name: /Score/})).toHaveLength(10);
});

test('9. a score of 90 two days ahead sends one push, and a second run sends none', async () => {
  const profile = {quietStart: '00:00', quietEnd: '00:00'};
  await launchApp({scenario: 'alert-day', roads: ['sella-pass'], profile});
  await openRoad('Sella Pass');
  await toggleAlerts();
  await waitForServerDevice(devServer, {
    pushToken: 'dev-push-token',
    destinations: [{alertsOn: true}],
  });

  await devServer.runAlertJob();
  await devServer.runAlertJob();

  expect(await screen.findByTestId('push-banner')).toHaveTextContent(/Sella Pass.*90/);
  expect(await devServer.listPushes()).toHaveLength(1);
});

test('10. in airplane mode Home shows the cached scores and "Last updated"', async () => {
  await launchApp({scenario: 'overcast', roads: ['stelvio-pass']});
  await findScoredRow('Stelvio Pass');
  await stopApp();

  await startInAirplaneMode();

  expect(await findScoredRow('Stelvio Pass')).toHaveAccessibleName(/Today, Score 82 /);
  expect(screen.getByText(/^Offline · Last updated .*\d\d:\d\d$/)).toBeVisible();
});

describe('11. the webcam button', () => {
  beforeEach(async () => {
    await launchApp({roads: ['stelvio-pass']});
    await openRoad('Stelvio Pass');
    await pressButton('Webcam');
  });

  test("loads the road's page", () => {
    fireEvent(screen.getByTestId('web-view'), 'load');

    expect(screen.getByTestId('web-view')).toHaveProp(
      'url',
      'https://webcam.myortler.it/stilfserjoch',
    );
    expect(screen.queryByRole('progressbar')).toBeNull();
  });

  test('shows "Webcam unavailable" when the page fails', () => {
    fireEvent(screen.getByTestId('web-view'), 'error');

    expect(screen.getByText('Webcam unavailable')).toBeVisible();
  });
});

test('12. a confirmed deletion removes the road from Home, the map and the server', async () => {
  await launchApp({roads: [buildSavedRoad('stelvio-pass', {alertsOn: true}), 'gavia-pass']});
  await waitForServerDevice(devServer, {destinations: [expect.anything(), expect.anything()]});
  await openRoad('Stelvio Pass');

  await pressButton('Edit or delete');
  await pressButton('Delete road');
  await pressButton('Delete');

  await findScoredRow('Gavia Pass');
  expect(screen.queryByText('Stelvio Pass')).toBeNull();
  await pressButton('Map');
  expect(screen.getByLabelText(/ Pass, Score/)).toHaveAccessibleName(/^Gavia Pass/);
  await waitForServerDevice(devServer, {destinations: [{name: 'Gavia Pass'}]});
});
