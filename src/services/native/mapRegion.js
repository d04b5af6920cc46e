const MIN_SPAN_DEG = 0.12;
// Leaves a sixth of the view on each side, so that the outermost markers are not clipped.
const PADDING_FACTOR = 1.5;
const MAX_MERCATOR_LATITUDE_DEG = 85;
// Google Maps normalizes a span of 360 degrees to 0.
const MAX_LONGITUDE_SPAN_DEG = 359;

/** Returns the react-native-maps region that contains all `points`, or undefined for none. */
export function computeBoundingRegion(points) {
  if (points.length === 0) {
    return undefined;
  }
  return {
    ...fitLatitudes(points.map(point => point.lat)),
    ...fitLongitudes(points.map(point => point.lon)),
  };
}

function fitLatitudes(latitudes) {
  const minimum = clampLatitude(Math.min(...latitudes));
  const maximum = clampLatitude(Math.max(...latitudes));
  const center = (minimum + maximum) / 2;
  const halfSpan = padSpan(maximum - minimum) / 2;
  const south = clampLatitude(center - halfSpan);
  const north = clampLatitude(center + halfSpan);
  return {latitude: (south + north) / 2, latitudeDelta: north - south};
}

/** Fits the shortest arc that contains all `longitudes`. The arc can cross longitude 180. */
function fitLongitudes(longitudes) {
  const sorted = [...longitudes].sort((left, right) => left - right);
  // The arc that starts at a longitude runs east and ends at that longitude's western neighbour.
  const spans = sorted.map((west, index) =>
    index === 0 ? sorted[sorted.length - 1] - west : sorted[index - 1] + 360 - west,
  );
  const span = Math.min(...spans);
  const center = sorted[spans.indexOf(span)] + span / 2;
  return {
    longitude: center > 180 ? center - 360 : center,
    longitudeDelta: Math.min(padSpan(span), MAX_LONGITUDE_SPAN_DEG),
  };
}

function padSpan(spanDeg) {
  return Math.max(spanDeg * PADDING_FACTOR, MIN_SPAN_DEG);
}

function clampLatitude(latitude) {
  return Math.min(Math.max(latitude, -MAX_MERCATOR_LATITUDE_DEG), MAX_MERCATOR_LATITUDE_DEG);
}
