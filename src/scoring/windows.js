import parameters from '../generated/scoringParameters.json';
import {computeMean, computeSum, isBelow} from './arithmetic';
import {HOUR_MS} from './localTime';

const {windowHourCount} = parameters;

/** Lists every run of `windowHourCount` daylight hours without a gap, earliest first. */
export function listWindows(dayHours) {
  const ridingHours = dayHours.filter(hour => hour.weather.isDay);
  const windows = [];
  for (let index = 0; index + windowHourCount <= ridingHours.length; index++) {
    const hours = ridingHours.slice(index, index + windowHourCount);
    const startMs = hours[0].startMs;
    const endMs = hours.at(-1).startMs + HOUR_MS;
    if (endMs - startMs === windowHourCount * HOUR_MS) {
      windows.push({hours, startMs, endMs, meanScore: computeMean(hours.map(hour => hour.score))});
    }
  }
  return windows;
}

/**
 * Returns the earliest of the highest-scoring windows that did not begin before the current hour.
 * When all did, it returns the last one, so that today keeps a score.
 */
export function findBestWindow(windows, nowMs) {
  const remainingWindows = windows.filter(window => nowMs < window.startMs + HOUR_MS);
  if (remainingWindows.length === 0) {
    return windows.at(-1);
  }
  return remainingWindows.reduce((best, window) =>
    isBelow(best.meanScore, window.meanScore) ? window : best,
  );
}

/** Returns `[factor, mean penalty]` pairs, unrounded. */
export function computeMeanPenalties({hours}) {
  return Object.keys(hours[0].penalties).map(factor => [
    factor,
    computeMean(hours.map(hour => hour.penalties[factor])),
  ]);
}

export function summarizeWeather({hours}) {
  return {
    meanTempC: computeMean(hours.map(hour => hour.weather.tempC)),
    maxGustKph: Math.max(...hours.map(hour => hour.weather.gustKph)),
    maxChanceRain: Math.max(...hours.map(hour => hour.weather.chanceRain)),
    totalPrecipMm: computeSum(hours.map(hour => hour.weather.precipMm)),
    meanCloudPct: computeMean(hours.map(hour => hour.weather.cloudPct)),
    meanCrosswindKph: computeMean(hours.map(hour => hour.crosswindKph)),
    meanWetnessMm: computeMean(hours.map(hour => hour.wetnessMm)),
  };
}
