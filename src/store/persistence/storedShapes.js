import {validate as isUuid} from 'uuid';
import {isHourlyWeather} from '../../api/responseShapes';
import {
  hasShape,
  isArrayOf,
  isBoolean,
  isDate,
  isNullOr,
  isNumber,
  isOneOf,
  isRecordOf,
  isString,
  isTimestamp,
  matchesPattern,
} from '../../api/validators';

const isTimeOfDay = matchesPattern(/^\d{2}:\d{2}$/);
const isEpochMs = value => isNumber(value) && isNumber(new Date(value).getTime());

export const isDestination = hasShape({
  id: isUuid,
  catalogId: isNullOr(isString),
  name: isString,
  lat: isNumber,
  lon: isNumber,
  elevationM: isNullOr(isNumber),
  country: isNullOr(isString),
  region: isNullOr(isString),
  bearingDeg: isNullOr(isNumber),
  shaded: isBoolean,
  webcamUrl: isNullOr(isString),
  alertsOn: isBoolean,
  sortIndex: isNumber,
  createdAt: isTimestamp,
});

const VALIDATORS_BY_SLICE = {
  deviceId: isUuid,
  profile: hasShape({
    isOnboarded: isBoolean,
    ridingStyle: isOneOf(['touring', 'sport']),
    tempUnit: isOneOf(['C', 'F']),
    distanceUnit: isOneOf(['km', 'mi']),
    alertThreshold: isNumber,
    quietStart: isTimeOfDay,
    quietEnd: isTimeOfDay,
  }),
  destinations: isArrayOf(isDestination),
  writeQueue: hasShape({
    writes: isArrayOf(hasShape({recordId: isString, revision: isNumber})),
    lastRevision: isNumber,
  }),
  entitlement: hasShape({
    premium: isBoolean,
    productId: isNullOr(isString),
    expiresAt: isNullOr(isTimestamp),
  }),
  pushRegistration: hasShape({
    permission: isOneOf(['undetermined', 'granted', 'denied', 'unavailable']),
    token: isNullOr(isString),
  }),
  alertedDates: isRecordOf(isArrayOf(isDate)),
};

/** The slices that persist, each under its own name as the storage key. */
export const STORED_SLICE_NAMES = Object.keys(VALIDATORS_BY_SLICE);

export const VALIDATORS_BY_RECORD_TYPE = {
  ...VALIDATORS_BY_SLICE,
  forecast: hasShape({destinationId: isUuid, fetchedAtMs: isEpochMs, hours: isHourlyWeather}),
};
