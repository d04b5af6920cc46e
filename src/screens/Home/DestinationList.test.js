import {screen} from '@testing-library/react-native';
import {setUpAppTests} from '../../../jest/appDriver';
import {buildCachedForecast, buildDestinations} from '../../../jest/storeBuilders';
import {findScoredRow, pressButton} from '../../../jest/userActions';
import {ScoreGauge} from '../../components/ScoreGauge';

// Each row and the best ride card render one gauge, so its calls count their renders.
jest.mock('../../components/ScoreGauge', () => ({ScoreGauge: jest.fn(() => null)}));

const {devServer, launchApp} = setUpAppTests();

/** Starts with 100 roads, all with an ideal cached forecast but the second, whose request fails. */
async function launchWithHundredRoads() {
  const roads = buildDestinations(100);
  const forecast = buildCachedForecast(roads[0]);
  const forecasts = roads
    .filter(road => road !== roads[1])
    .map(road => ({...forecast, destinationId: road.id}));
  await devServer.setState({isFailing: true});
  await launchApp({scenario: 'overcast', roads, forecasts, isPremium: true});
  await screen.findByText('Forecast unavailable, retry');
  return roads;
}

test('a list of 100 roads mounts only its first rows', async () => {
  await launchWithHundredRoads();

  expect(screen.getAllByRole('button', {name: /^Road \d+/})).toHaveLength(10);
});

test('an arriving forecast re-renders no other road', async () => {
  const roads = await launchWithHundredRoads();
  await devServer.setState({isFailing: false});
  ScoreGauge.mockClear();

  await pressButton('Retry');
  await findScoredRow('Road 2');

  const renderedDays = ScoreGauge.mock.calls.map(([{day}]) => day).filter(Boolean);
  expect(renderedDays).toMatchObject([{destinationId: roads[1].id}]);
});
