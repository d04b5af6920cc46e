import parameters from '../generated/scoringParameters.json';
import {roundHalfUp} from './arithmetic';
import {formatTime, HOUR_MS, MINUTE_MS} from './localTime';

const {first, last} = parameters.ridingHours;
const CHART_HOURS = Array.from({length: last - first + 1}, (_, index) => first + index);

export function isChartHour({localHour}) {
  return localHour >= first && localHour <= last;
}

/** Returns one entry for each bar of the chart. A dark or absent hour has no score. */
export function buildChartHours({date, dayHours, windowHours, localMinute, localNowMs}) {
  const msSinceMidnight = localNowMs - Date.parse(date);
  const currentHour = Math.floor((msSinceMidnight - localMinute * MINUTE_MS) / HOUR_MS);
  return CHART_HOURS.map(localHour => {
    const hour = dayHours.find(candidate => candidate.localHour === localHour);
    return {
      startTime: hour?.startTime ?? formatTime(localHour, localMinute),
      score: hour?.weather.isDay ? roundHalfUp(hour.score) : null,
      isInWindow: windowHours.includes(hour),
      isCurrent: localHour === currentHour,
      isPast: localHour < currentHour,
      weather: hour?.weather ?? null,
    };
  });
}
