const EARTH_RADIUS_KM = 6371;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** Returns the great-circle distance between two `{lat, lon}` points. */
export function computeDistanceKm(from, to) {
  const fromLat = from.lat * RADIANS_PER_DEGREE;
  const toLat = to.lat * RADIANS_PER_DEGREE;
  const lonDifference = (to.lon - from.lon) * RADIANS_PER_DEGREE;
  const haversine =
    Math.sin((toLat - fromLat) / 2) ** 2 +
    Math.cos(fromLat) * Math.cos(toLat) * Math.sin(lonDifference / 2) ** 2;
  // For antipodal points, rounding can push the haversine above 1, where asin returns NaN.
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(haversine, 1)));
}
