import {
  buildCachedForecast,
  buildDestinations,
  launchStore,
  MINUTE_MS,
  setUpStoreTests,
} from '../../../jest/storeBuilders';
import {selectBestDay, selectBestRide} from '../index';

setUpStoreTests();

const destinations = buildDestinations(2);
const [first, second] = destinations;

/** Launches with one cached forecast for each argument, which holds options of buildForecast. */
function launchWithForecasts(...optionsByRoad) {
  return launchStore({
    destinations: destinations.slice(0, optionsByRoad.length),
    forecasts: optionsByRoad.map((options, index) =>
      buildCachedForecast(destinations[index], options),
    ),
  });
}

/** Scores 100 on one day and 80 on the others. */
const buildClearDay = clearDayIndex => ({
  getWeather: ({dayIndex}) => ({cloudPct: dayIndex === clearDayIndex ? 0 : 100}),
});

const STORMY_AFTERNOONS = {getWeather: ({hour}) => (hour === 16 ? {hazards: ['strongGusts']} : {})};

describe('the best day', () => {
  test('has the highest score', async () => {
    const app = await launchWithForecasts(buildClearDay(2));

    expect(app.select(selectBestDay, first.id).dayIndex).toBe(2);
  });

  test('is never locked', async () => {
    const app = await launchWithForecasts(buildClearDay(3));

    expect(app.select(selectBestDay, first.id)).toMatchObject({dayIndex: 0, score: 80});
  });

  test('is never incomplete', async () => {
    const app = await launchWithForecasts({
      getWeather: ({dayIndex, hour}) => (dayIndex === -1 && hour === 12 ? null : {}),
    });

    expect(app.select(selectBestDay, first.id).dayIndex).toBe(1);
  });

  test('is not today once the riding day is over', async () => {
    const app = await launchWithForecasts(buildClearDay(0));

    jest.setSystemTime(Date.parse('2026-07-04T21:00:00+02:00'));
    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    expect(app.select(selectBestDay, first.id).dayIndex).toBe(1);
  });
});

describe('the best ride', () => {
  test('is the best day of all roads', async () => {
    const app = await launchWithForecasts(buildClearDay(5), buildClearDay(1));

    expect(app.select(selectBestRide)).toMatchObject({
      status: 'found',
      destinationId: second.id,
      day: {date: '2026-07-05', score: 100},
    });
  });

  test('prefers a lower score without hazards', async () => {
    const app = await launchWithForecasts(STORMY_AFTERNOONS, {weather: {cloudPct: 100}});

    expect(app.select(selectBestRide).destinationId).toBe(second.id);
  });

  test('prefers a lower score without rain after the window', async () => {
    const rainyEvenings = {getWeather: ({hour}) => (hour === 20 ? {precipMm: 1} : {})};
    const app = await launchWithForecasts(rainyEvenings, {weather: {cloudPct: 100}});

    expect(app.select(selectBestRide).destinationId).toBe(second.id);
  });

  test('prefers a road in season, even with hazards', async () => {
    const today = '2026-11-04';
    const app = await launchStore({
      destinations: [{...first, catalogId: 'stelvio-pass'}, second],
      forecasts: [
        buildCachedForecast(first, {today}),
        buildCachedForecast(second, {today, weather: {cloudPct: 100}, ...STORMY_AFTERNOONS}),
      ],
    });

    jest.setSystemTime(Date.parse(today));
    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    expect(app.select(selectBestRide).destinationId).toBe(second.id);
  });

  test('has hazards if no other day reaches 70', async () => {
    const app = await launchWithForecasts({weather: {tempC: 4}}, STORMY_AFTERNOONS);

    expect(app.select(selectBestRide).day.hazards).toMatchObject([{type: 'strongGusts'}]);
  });

  test.each([
    [70, 13, 'found'],
    [69, 12.5, 'belowMinimum'],
  ])('with a top score of %i (overcast, %d °C) is %s', async (_score, tempC, expected) => {
    const app = await launchWithForecasts({weather: {cloudPct: 100, tempC}});

    expect(app.select(selectBestRide).status).toBe(expected);
  });

  test('is unknown without a scored day', async () => {
    const app = await launchWithForecasts({weather: {isDay: false}});

    expect(app.select(selectBestRide)).toEqual({status: 'unknown'});
  });
});
