import {
  buildCachedForecast,
  buildDestinations,
  launchStore,
  setUpStoreTests,
} from '../../../jest/storeBuilders';
import {selectComparisonDates} from '../index';

setUpStoreTests();

test('lists the dates of all destinations in order', async () => {
  // It is 4 July at the first destination and still 3 July at the second.
  const destinations = buildDestinations(2);
  const forecasts = [
    buildCachedForecast(destinations[0]),
    buildCachedForecast(destinations[1], {today: '2026-07-03', utcOffset: '-07:00'}),
  ];
  const app = await launchStore({destinations, forecasts});

  const dates = app.select(selectComparisonDates);

  expect(dates).toHaveLength(11);
  expect([dates[0], dates.at(-1)]).toEqual(['2026-07-03', '2026-07-13']);
});
