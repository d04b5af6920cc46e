// What the score hides, since it looks at the best window only.
import parameters from '../generated/scoringParameters.json';
import {computeSum, isBelow} from './arithmetic';
import {addHour} from './localTime';

/** Lists each hazard of `dayHours` once, with the time of its first hour, earliest first. */
export function listHazards(dayHours) {
  const types = new Set(dayHours.flatMap(hour => hour.weather.hazards ?? []));
  return [...types].map(type => ({
    type,
    startTime: dayHours.find(hour => hour.weather.hazards?.includes(type)).startTime,
  }));
}

/** Lists each unbroken run of a DayScore's `hours` that has the hazard `type`. */
export function listHazardPeriods(hours, type) {
  const periods = [];
  for (const {startTime} of hours.filter(({weather}) => weather?.hazards.includes(type))) {
    const endTime = addHour(startTime);
    if (periods.at(-1)?.endTime === startTime) {
      periods.at(-1).endTime = endTime;
    } else {
      periods.push({startTime, endTime});
    }
  }
  return periods;
}

function isRainy(hours) {
  const totalMm = computeSum(hours.map(hour => hour.weather.precipMm));
  return !isBelow(totalMm, parameters.lateRainMinMm);
}

/** Returns the rain that follows a dry window, or null. */
export function findLateRain(dayHours, window) {
  const rainHours = dayHours.filter(
    hour => hour.startMs >= window.endMs && hour.weather.precipMm > 0,
  );
  if (isRainy(window.hours) || !isRainy(rainHours)) {
    return null;
  }
  return {startTime: rainHours[0].startTime};
}
