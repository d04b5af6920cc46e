import {screen, within} from '@testing-library/react-native';
import {setUpAppTests} from '../../jest/appDriver';
import {buildDestinations} from '../../jest/storeBuilders';
import {pressButton} from '../../jest/userActions';

const {launchApp, launchWithWeather} = setUpAppTests();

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
      name: 'Stelvio Pass, Sunday 5 July, Score 100 of 100, Perfect Ride, Snow from 16:00',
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

test('a grid of 100 roads mounts only its first rows', async () => {
  await launchApp({scenario: 'not-covered', roads: buildDestinations(100), isPremium: true});

  await pressButton('Compare');

  expect(screen.getAllByRole('heading', {name: /^Road \d+/})).toHaveLength(8);
});
