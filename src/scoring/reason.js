// The code of the sentence shown under the score.
import parameters from '../generated/scoringParameters.json';
import {isBelow} from './arithmetic';
import {computeResidualMm} from './hourScore';
import {countDaysBetween} from './localTime';

const {minPoints, minRainMm} = parameters.reason;

function findMaximum(items, getValue) {
  return items.reduce((maximum, item) => (getValue(item) > getValue(maximum) ? item : maximum));
}

/** Names the day of the rain that adds most to the window's wettest hour. */
function selectWetnessReason(window) {
  const hour = findMaximum(window.hours, ({wetnessMm}) => wetnessMm);
  const rainHour = findMaximum(hour.earlierRainHours, earlier => computeResidualMm(earlier, hour));
  const daysAgo = countDaysBetween(rainHour.date, hour.date);
  if (daysAgo === 0) {
    return 'wetFromToday';
  }
  return daysAgo === 1 ? 'wetFromYesterday' : 'wetFromEarlierDays';
}

function selectTemperatureReason({meanTempC, totalPrecipMm, meanWetnessMm}, ridingStyle) {
  const {idealMinC, idealMaxC} = parameters.styles[ridingStyle];
  if (meanTempC > (idealMinC + idealMaxC) / 2) {
    return 'hot';
  }
  return isBelow(totalPrecipMm + meanWetnessMm, minRainMm) ? 'coldAndDry' : 'cold';
}

/** Returns the reason for the largest penalty, or 'ideal' with no rain and none of `minPoints`. */
export function selectReason({window, windowWeather, meanPenalties, ridingStyle}) {
  const [factor, largestPenalty] = findMaximum(meanPenalties, ([, penalty]) => penalty);
  const isRaining = !isBelow(windowWeather.totalPrecipMm, minRainMm);
  if (isBelow(largestPenalty, minPoints)) {
    return isRaining ? 'rain' : 'ideal';
  }
  switch (factor) {
    case 'rain':
      return isRaining ? 'rain' : 'rainChance';
    case 'wetness':
      return selectWetnessReason(window);
    case 'temperature':
      return selectTemperatureReason(windowWeather, ridingStyle);
    case 'sun':
      return 'cloud';
    default:
      return factor;
  }
}
