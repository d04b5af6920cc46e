// The hourly formula. server/dryline/scoring/hour_score.py is its Python counterpart.
import parameters from '../generated/scoringParameters.json';
import {computeSum} from './arithmetic';
import {HOUR_MS} from './localTime';

const {maxScore, styles, rain, wetness, crosswind, gusts, temperature} = parameters;

/** Returns how much of the precipitation of `earlierHour` is still on the road in `hour`. */
export function computeResidualMm(earlierHour, hour) {
  const hoursAgo = (hour.startMs - earlierHour.startMs) / HOUR_MS;
  if (hoursAgo > wetness.hourCount) {
    return 0;
  }
  return earlierHour.weather.precipMm * wetness.decayPerHour ** hoursAgo;
}

function computeWetnessMm(hour, earlierRainHours, shaded) {
  const residualMm = computeSum(earlierRainHours.map(earlier => computeResidualMm(earlier, hour)));
  return shaded ? residualMm * wetness.shadedFactor : residualMm;
}

function computeCrosswindKph({windKph, windDeg}, bearingDeg) {
  if (bearingDeg === null) {
    return windKph * crosswind.noBearingFactor;
  }
  return windKph * Math.abs(Math.sin(((windDeg - bearingDeg) * Math.PI) / 180));
}

function computeTemperaturePenalty(tempC, style) {
  const degreesOutsideIdeal = Math.max(0, style.idealMinC - tempC, tempC - style.idealMaxC);
  return (
    degreesOutsideIdeal * temperature.pointsPerDegree +
    (tempC < temperature.coldBelowC ? temperature.coldPoints : 0) +
    (tempC > temperature.hotAboveC ? style.hotPoints : 0)
  );
}

/** Scores `hours[index]`, unrounded. The hours before it determine the surface wetness. */
export function scoreHour(hours, index, {ridingStyle, bearingDeg = null, shaded}) {
  const hour = hours[index];
  const {weather} = hour;
  const style = styles[ridingStyle];
  const earlierRainHours = hours
    .slice(Math.max(0, index - wetness.hourCount), index)
    .filter(earlier => earlier.weather.precipMm > 0);
  const wetnessMm = computeWetnessMm(hour, earlierRainHours, shaded);
  const crosswindKph = computeCrosswindKph(weather, bearingDeg);

  const penalties = {
    rain: weather.precipMm * style.rainPointsPerMm + weather.chanceRain * rain.pointsPerChancePct,
    wetness: wetnessMm * style.wetnessPointsPerMm,
    crosswind: Math.max(0, crosswindKph - crosswind.thresholdKph) * crosswind.pointsPerKph,
    gusts: Math.max(0, weather.gustKph - gusts.thresholdKph) * gusts.pointsPerKph,
    temperature: computeTemperaturePenalty(weather.tempC, style),
    sun: weather.cloudPct * style.pointsPerCloudPct,
  };
  const score = Math.max(0, maxScore - computeSum(Object.values(penalties)));

  return {...hour, earlierRainHours, wetnessMm, crosswindKph, penalties, score};
}
