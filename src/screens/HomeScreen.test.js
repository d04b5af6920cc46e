import {screen, within} from '@testing-library/react-native';
import {setUpAppTests} from '../../jest/appDriver';
import {findScoredRow, pressButton} from '../../jest/userActions';

const {launchApp, launchWithWeather, setClock} = setUpAppTests();

/** Scores 82 on every day but the one at `clearDayIndex`, which scores 100. */
const buildOneClearDay = clearDayIndex => ({
  getWeather: ({dayIndex}) => ({cloudPct: dayIndex === clearDayIndex ? 0 : 90}),
});

describe('best ride ahead', () => {
  test('names the road, day and window, with temperature, gusts and chance of rain', async () => {
    await launchWithWeather({
      ...buildOneClearDay(1),
      weather: {tempC: 19, gustKph: 22, chanceRain: 5},
    });

    const card = screen.getByTestId('best-ride');
    expect(card).toHaveTextContent(/Stelvio PassTomorrow, 06:00–10:00/);
    expect(card).toHaveTextContent(/Air, °C19Gusts, km\/h22Rain, %5/);
  });

  test('"See the day" opens that day', async () => {
    await launchWithWeather(buildOneClearDay(2));

    await pressButton('See the day');

    expect(screen.getByRole('tab', {selected: true})).toHaveAccessibleName(/^Monday 6 July/);
  });

  test('recommends nothing when no day reaches 70', async () => {
    await launchApp({scenario: 'poor', roads: ['sella-pass']});

    expect(await screen.findByText('No good ride ahead')).toBeVisible();
    expect(screen.queryByText('See the day')).toBeNull();
  });

  test('names the hazards when every good day has some', async () => {
    await launchApp({scenario: 'afternoon-storm', roads: ['sella-pass']});

    expect(await screen.findByTestId('best-ride')).toHaveTextContent(/Heavy rain 14:00–16:00/);
  });

  test('warns of rain after the window', async () => {
    await launchWithWeather({getWeather: ({hour}) => (hour === 20 ? {precipMm: 2} : {})});

    expect(screen.getByTestId('best-ride')).toHaveTextContent(/Rain from 20:00, after your ride/);
  });
});

describe('a row', () => {
  test('names the best day', async () => {
    await launchWithWeather(buildOneClearDay(2));

    expect(screen.getByText('Best: Monday, 100')).toBeVisible();
  });

  test('tags a best day after the fifth as less certain', async () => {
    await launchWithWeather(buildOneClearDay(7), {isPremium: true});

    expect(await findScoredRow('Stelvio Pass')).toHaveTextContent(/Sat 11th, 100Less certain/);
  });

  test('does not reveal a locked day', async () => {
    await launchWithWeather(buildOneClearDay(4));

    expect(screen.getByText('Best: Today, 82')).toBeVisible();
    expect(screen.getAllByTestId('day-bar')).toHaveLength(3);
  });

  test('marks the bar of a day with a hazard', async () => {
    await launchWithWeather({
      getWeather: ({dayIndex}) => ({hazards: dayIndex === 1 ? ['ice'] : []}),
    });

    const markerCounts = screen
      .getAllByTestId('day-bar')
      .map(bar => within(bar).queryAllByTestId('hazard-marker').length);
    expect(markerCounts).toEqual([0, 1, 0]);
  });

  test('tags a road in the months of its usual closure', async () => {
    await setClock('2027-01-15T12:00+01:00');
    await launchApp({roads: ['stelvio-pass', 'sella-pass']});

    expect(await findScoredRow('Stelvio Pass')).toHaveTextContent(/Usually closed/);
    expect(await findScoredRow('Sella Pass')).not.toHaveTextContent(/Usually closed/);
  });

  test('keeps its score and says "Riding day is over" after the last window', async () => {
    await setClock('2026-07-04T21:30+02:00');
    await launchApp({scenario: 'overcast', roads: ['stelvio-pass']});

    expect(await findScoredRow('Stelvio Pass')).toHaveAccessibleName(
      'Stelvio Pass, Today, Score 82 of 100, Good, Riding day is over, Best: Tomorrow, 82',
    );
  });

  test('says so when no forecast covers the road', async () => {
    await launchApp({scenario: 'not-covered', roads: ['stelvio-pass']});

    expect(await screen.findByText('No forecast for this area yet')).toBeVisible();
  });
});

test('the rows follow the order set on the reorder screen', async () => {
  await launchApp({roads: ['stelvio-pass', 'sella-pass']});
  await findScoredRow('Sella Pass');

  await pressButton('Reorder roads');
  await pressButton('Move Sella Pass up');
  await pressButton('Back');

  const [firstRow] = screen.getAllByRole('button', {name: / Pass, /});
  expect(firstRow).toHaveAccessibleName(/^Sella Pass/);
});
