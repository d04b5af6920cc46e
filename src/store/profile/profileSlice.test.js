import {getCountry, getTemperatureUnit, usesMetricSystem} from 'react-native-localize';
import {setUpStoreTests, startStore} from '../../../jest/storeBuilders';
import {selectProfile} from '../index';

setUpStoreTests();

test.each([
  ['DE', 'celsius', true, {tempUnit: 'C', distanceUnit: 'km'}],
  ['GB', 'celsius', true, {tempUnit: 'C', distanceUnit: 'mi'}],
  ['US', 'fahrenheit', false, {tempUnit: 'F', distanceUnit: 'mi'}],
])('takes the default units from the region %s', async (country, unit, isMetric, expected) => {
  getCountry.mockReturnValue(country);
  getTemperatureUnit.mockReturnValue(unit);
  usesMetricSystem.mockReturnValue(isMetric);

  const app = await startStore();

  expect(app.select(selectProfile)).toMatchObject(expected);
});

test('starts with the threshold 85 and quiet hours from 22:00 to 07:00', async () => {
  const app = await startStore();

  expect(app.select(selectProfile)).toMatchObject({
    alertThreshold: 85,
    quietStart: '22:00',
    quietEnd: '07:00',
  });
});
