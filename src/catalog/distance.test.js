import {computeDistanceKm} from './distance';

test.each([
  ['between equal points', {lat: 46.5, lon: 10.4}, {lat: 46.5, lon: 10.4}, 0],
  ['along one degree of a meridian', {lat: 46, lon: 10}, {lat: 47, lon: 10}, 111.2],
  ['along one degree at latitude 60', {lat: 60, lon: 10}, {lat: 60, lon: 11}, 55.6],
  ['across longitude 180', {lat: 0, lon: 179.5}, {lat: 0, lon: -179.5}, 111.2],
  ['between antipodes', {lat: 12, lon: -94}, {lat: -12, lon: 86}, 20015.1],
])('measures the distance %s', (_description, from, to, expectedKm) => {
  expect(computeDistanceKm(from, to)).toBeCloseTo(expectedKm, 1);
});
