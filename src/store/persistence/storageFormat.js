import {isDestination, VALIDATORS_BY_RECORD_TYPE} from './storedShapes';

/**
 * The function at index N converts `(data, recordType)` from version N + 1 to version N + 2.
 * A stored slice replaces its defaults, so even a new field needs one.
 */
const MIGRATIONS = [];
const FORMAT_VERSION = MIGRATIONS.length + 1;

export const encodeRecord = data => JSON.stringify({version: FORMAT_VERSION, data});

/** Returns the data of `text` in the current format, or undefined if it cannot be parsed. */
function parseRecord(text, recordType) {
  try {
    const {version, data} = JSON.parse(text);
    return MIGRATIONS.slice(version - 1).reduce(
      (previousData, migrateData) => migrateData(previousData, recordType),
      data,
    );
  } catch {
    return undefined;
  }
}

/** Returns the data of `text` in the current format, or undefined if any of it is corrupt. */
export function decodeRecord(text, recordType) {
  const data = parseRecord(text, recordType);
  return VALIDATORS_BY_RECORD_TYPE[recordType](data) ? data : undefined;
}

/** Returns the valid entries of a corrupt `destinations` record. */
export function recoverDestinations(text) {
  const data = parseRecord(text, 'destinations');
  return Array.isArray(data) ? data.filter(isDestination) : [];
}
