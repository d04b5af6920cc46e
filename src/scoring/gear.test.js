import {scoreDay, scoreWindow} from '../../jest/scoringBuilders';

test.each([
  [{tempC: 24}, 'mesh', 0],
  [{tempC: 23.9}, 'textile', 0],
  [{tempC: 12}, 'textile', 0],
  [{tempC: 11.9}, 'thermal', 2],
  [{tempC: 24, gustKph: 45}, 'mesh', 0],
  [{tempC: 24, gustKph: 45.1}, 'mesh', 1],
  [{tempC: 8, gustKph: 50}, 'thermal', 2],
])('%j gives a %s jacket with %i layers', (weather, jacket, layers) => {
  expect(scoreDay({weather}).gear).toMatchObject({jacket, layers});
});

test.each([
  [{cloudPct: 29}, ['darkVisor']],
  [{cloudPct: 30}, ['clearVisor']],
  [{chanceRain: 29}, ['darkVisor']],
  [{chanceRain: 30}, ['darkVisor', 'rainSuit']],
  [{tempC: 10}, ['darkVisor']],
  [{tempC: 9.9}, ['darkVisor', 'neckWarmer', 'heatedGrips']],
])('%j gives the accessories %j', (weather, expected) => {
  expect(scoreDay({weather}).gear.accessories).toEqual(expected);
});

test('a mean of 12 degrees with floating-point error gives a textile jacket', () => {
  expect(scoreWindow('tempC', [11.9, 12.0, 12.2, 11.9]).gear.jacket).toBe('textile');
});

test('weather outside the window does not change the gear', () => {
  const day = scoreDay({rows: [{hour: 18, weather: {tempC: -5, gustKph: 90, chanceRain: 100}}]});

  expect(day.gear).toEqual({jacket: 'textile', layers: 0, accessories: ['darkVisor']});
});
