import fc from 'fast-check';
import {computeBoundingRegion} from './mapRegion';

const PROPERTY_OPTIONS = {seed: 1};
const TOLERANCE_DEG = 1e-9;

function buildPointsArbitrary({maxLatitude}) {
  const point = fc.record({
    lat: fc.integer({min: -maxLatitude * 100, max: maxLatitude * 100}).map(value => value / 100),
    lon: fc.integer({min: -18000, max: 18000}).map(value => value / 100),
  });
  return fc.array(point, {minLength: 1});
}

function containsPoint(region, {lat, lon}) {
  const longitudeOffset = Math.abs(lon - region.longitude);
  return (
    Math.abs(lat - region.latitude) <= region.latitudeDelta / 2 + TOLERANCE_DEG &&
    Math.min(longitudeOffset, 360 - longitudeOffset) <= region.longitudeDelta / 2
  );
}

test('no points give no region', () => {
  expect(computeBoundingRegion([])).toBeUndefined();
});

test('one point is centred in a region of the minimum span', () => {
  expect(computeBoundingRegion([{lat: 46.53, lon: 10.45}])).toEqual({
    latitude: expect.closeTo(46.53),
    longitude: 10.45,
    latitudeDelta: expect.closeTo(0.12),
    longitudeDelta: 0.12,
  });
});

test('several points are fitted with padding', () => {
  const region = computeBoundingRegion([
    {lat: 44, lon: 6},
    {lat: 48, lon: 14},
  ]);

  expect(region).toEqual({latitude: 46, longitude: 10, latitudeDelta: 6, longitudeDelta: 12});
});

test('points on both sides of longitude 180 are fitted across it', () => {
  const region = computeBoundingRegion([
    {lat: -41, lon: 175},
    {lat: -14, lon: -165},
  ]);

  expect(region).toMatchObject({longitude: -175, longitudeDelta: 30});
});

test('the region contains every point that the projection can show', () => {
  const property = fc.property(buildPointsArbitrary({maxLatitude: 85}), points => {
    const region = computeBoundingRegion(points);
    return points.every(point => containsPoint(region, point));
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

test('the region is valid for any points, the poles included', () => {
  const property = fc.property(buildPointsArbitrary({maxLatitude: 90}), points => {
    const {latitude, longitude, latitudeDelta, longitudeDelta} = computeBoundingRegion(points);

    expect(latitudeDelta).toBeGreaterThan(0);
    expect(Math.abs(latitude) + latitudeDelta / 2).toBeLessThan(90);
    expect(Math.abs(longitude)).toBeLessThanOrEqual(180);
    expect(longitudeDelta).toBeLessThan(360);
  });

  fc.assert(property, {...PROPERTY_OPTIONS, examples: [[[{lat: 90, lon: 180}]]]});
});
