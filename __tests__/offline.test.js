import {act, screen} from '@testing-library/react-native';
import {setUpAppTests} from '../jest/appDriver';
import {
  addCatalogRoad,
  findScoredRow,
  openRoad,
  pressButton,
  waitForServerDevice,
} from '../jest/userActions';
import {lightTheme} from '../src/theme/palettes';

const {devServer, startApp, startInAirplaneMode, launchApp, stopApp, setClock, setAirplaneMode} =
  setUpAppTests();

async function cacheForecast(fetchTime) {
  await setClock(fetchTime);
  await launchApp({scenario: 'overcast', roads: ['stelvio-pass']});
  await findScoredRow('Stelvio Pass');
  await stopApp();
}

async function startWithFailingServer(startTime) {
  await setClock(startTime);
  await devServer.setState({isFailing: true});
  await startApp();
}

// These times have no offset, so they are in the phone's time zone.
describe('a cache from 08:00 and a 500 at 15:00', () => {
  beforeEach(async () => {
    await cacheForecast('2026-07-04T08:00');
    await startWithFailingServer('2026-07-04T15:00');
    await screen.findByText("Couldn't refresh the forecast.");
  });

  test('give grey scores', () => {
    expect(screen.getByText('Good today')).toHaveStyle({color: lightTheme.bands.neutral.text});
  });

  test('give "Last updated 08:00"', () => {
    expect(screen.getByText(/^Last updated 08:00 /)).toBeVisible();
  });
});

test('a cache under 6 hours old keeps its colours', async () => {
  await cacheForecast('2026-07-04T08:00');
  await startWithFailingServer('2026-07-04T13:55');

  expect(screen.getByText('Good today')).toHaveStyle({color: lightTheme.bands.good.text});
});

test('a cache from Friday, opened offline on Saturday, starts on Saturday', async () => {
  await cacheForecast('2026-07-03T18:00+02:00');
  await setClock('2026-07-04T08:00+02:00');
  await startInAirplaneMode();

  await openRoad('Stelvio Pass');

  expect(screen.getAllByRole('tab')[0]).toHaveAccessibleName(/^Saturday 4 July, Score 82/);
});

// jest.config.js puts the phone in Toronto, where it is still 3 July.
test("at 2026-07-04T01:00Z Stelvio's today is 4 July", async () => {
  await setClock('2026-07-04T01:00Z');
  await launchApp({roads: ['stelvio-pass']});

  await openRoad('Stelvio Pass');

  expect(screen.getAllByRole('tab')[0]).toHaveAccessibleName(/^Saturday 4 July/);
});

test('without a cache a failure shows "Forecast unavailable, retry" with a retry', async () => {
  await devServer.setState({isFailing: true});
  await launchApp({roads: ['stelvio-pass']});
  await screen.findByText('Forecast unavailable, retry');
  await devServer.setState({isFailing: false});

  await pressButton('Retry');

  expect(await findScoredRow('Stelvio Pass')).toBeVisible();
});

test('pull to refresh replaces a fresh cache', async () => {
  await launchApp({scenario: 'overcast', roads: ['stelvio-pass']});
  await findScoredRow('Stelvio Pass');
  await devServer.setState({scenario: 'poor'});

  await act(() => screen.getByTestId('destination-list').props.onRefresh());

  expect(screen.getByText('Poor today')).toBeVisible();
});

test('a road added offline reaches the server after a restart', async () => {
  await launchApp();
  await waitForServerDevice(devServer, {destinations: []});
  await setAirplaneMode(true);
  await addCatalogRoad('Furka Pass');
  await stopApp();
  await devServer.setState({isFailing: false});

  await startApp();

  await waitForServerDevice(devServer, {destinations: [{name: 'Furka Pass'}]});
});
