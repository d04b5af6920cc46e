// Predicates for JSON that comes from outside the running app: responses, pushes and storage.
import {isPlainObject} from '@reduxjs/toolkit';

export const isBoolean = value => typeof value === 'boolean';
export const isNumber = Number.isFinite;
export const isString = value => typeof value === 'string';
export const isTimestamp = value => isString(value) && isNumber(Date.parse(value));

export const isNullOr = isValid => value => value === null || isValid(value);
export const isOneOf = allowedValues => value => allowedValues.includes(value);
export const isArrayOf = isValid => value => Array.isArray(value) && value.every(isValid);
export const isRecordOf = isValid => value =>
  isPlainObject(value) && Object.values(value).every(isValid);
export const matchesPattern = pattern => value => isString(value) && pattern.test(value);

/** Returns a predicate for objects whose named fields are valid. Other fields are ignored. */
export function hasShape(validatorsByField) {
  const entries = Object.entries(validatorsByField);
  return value => entries.every(([field, isValid]) => isValid(value?.[field]));
}

export const isDate = matchesPattern(/^\d{4}-\d{2}-\d{2}$/);
