import {validate as isUuid} from 'uuid';
import {
  hasShape,
  isArrayOf,
  isBoolean,
  isNullOr,
  isNumber,
  isString,
  isTimestamp,
} from './validators';

const isHourWeatherList = isArrayOf(
  hasShape({
    time: isTimestamp,
    tempC: isNumber,
    windKph: isNumber,
    gustKph: isNumber,
    windDeg: isNumber,
    precipMm: isNumber,
    chanceRain: isNumber,
    cloudPct: isNumber,
    isDay: isBoolean,
    hazards: isArrayOf(isString),
  }),
);

export const isHourlyWeather = value => isHourWeatherList(value) && value.length > 0;

export const isPlace = hasShape({
  name: isString,
  lat: isNumber,
  lon: isNumber,
  elevationM: isNullOr(isNumber),
  catalogId: isNullOr(isString),
});

export const isStoredDevice = hasShape({destinations: isArrayOf(hasShape({id: isUuid}))});

export const isErrorBody = hasShape({code: isString, message: isString, field: isNullOr(isString)});
