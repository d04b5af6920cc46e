// Sums and means carry floating-point error: 11.9, 12.0, 12.2 and 11.9 average to just under 12.
// Comparisons and rounding allow for it with the same tolerance as the server.
import parameters from '../generated/scoringParameters.json';

const {tolerance} = parameters;

export function computeSum(values) {
  return values.reduce((sum, value) => sum + value, 0);
}

export function computeMean(values) {
  return computeSum(values) / values.length;
}

export function isBelow(value, limit) {
  return value < limit - tolerance;
}

export function roundHalfUp(value) {
  return Math.floor(value + 0.5 + tolerance);
}
