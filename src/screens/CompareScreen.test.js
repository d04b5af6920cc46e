import {screen, within} from '@testing-library/react-native';
import {setUpAppTests} from '../../jest/appDriver';
import {buildCachedForecast, buildDestinations} from '../../jest/storeBuilders';
import {pressButton} from '../../jest/userActions';

const {launchWithWeather} = setUpAppTests();

describe('with one road', () => {
  beforeEach(async () => {
    await launchWithWeather({
      getWeather: ({dayIndex, hour}) => (dayIndex === 1 && hour === 16 ? {hazards: ['snow']} : {}),
    });
    await pressButton('Compare');
  });

  test('marks the weekends', () => {
    const labels = screen.getAllByLabelText(/Weekend$/).map(cell => cell.props['aria-label']);

    expect(labels).toEqual([
      'Saturday 4 July, Weekend',
      'Sunday 5 July, Weekend',
      'Saturday 11 July, Weekend',
      'Sunday 12 July, Weekend',
    ]);
  });

  test('a cell has the marker and the name of its hazard', () => {
    const cell = screen.getByRole('button', {
      name: 'Stelvio Pass, Sunday 5 July, Score 100 of 100, Perfect Ride, Snow 16:00–17:00',
    });

    expect(within(cell).getByTestId('hazard-marker')).toBeVisible();
  });

  test('a cell opens its day', async () => {
    await pressButton(/^Stelvio Pass, Monday 6 July/);

    expect(screen.getByRole('tab', {selected: true})).toHaveAccessibleName(/^Monday 6 July/);
  });

  test('a locked cell opens the paywall, and its day after the purchase', async () => {
    await pressButton('Stelvio Pass, Friday 10 July, Locked, needs Premium');
    await pressButton('Subscribe');

    expect(await screen.findByRole('tab', {selected: true})).toHaveAccessibleName(/^Friday 10/);
  });
});

test('marks the less certain days once they are unlocked', async () => {
  await launchWithWeather({}, {isPremium: true});

  await pressButton('Compare');

  expect(screen.getByText('Less certain')).toBeVisible();
});

test('tags a road that has an incomplete day', async () => {
  await launchWithWeather({
    getWeather: ({dayIndex, hour}) => (dayIndex === 2 && hour === 2 ? null : {}),
  });

  await pressButton('Compare');

  expect(screen.getByText('Incomplete forecast')).toBeVisible();
});

test('a grid of 100 roads mounts the cells of only its first rows', async () => {
  const roads = buildDestinations(100);
  const forecast = buildCachedForecast(roads[0]);
  const forecasts = roads.map(road => ({...forecast, destinationId: road.id}));
  await launchWithWeather({}, {roads, forecasts, isPremium: true});

  await pressButton('Compare');

  expect(screen.getAllByLabelText(/^Road \d+, .*Score 100/)).toHaveLength(80);
});
