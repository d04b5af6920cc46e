import {VALIDATORS_BY_RECORD_TYPE} from './storedShapes';

/**
 * The function at index N converts `(data, recordType)` from version N + 1 to version N + 2.
 * A stored slice replaces its defaults, so even a new field needs one.
 */
const MIGRATIONS = [];
const FORMAT_VERSION = MIGRATIONS.length + 1;

export const encodeRecord = data => JSON.stringify({version: FORMAT_VERSION, data});

/** Returns the data of `text` in the current format, or undefined if `text` is corrupt. */
export function decodeRecord(text, recordType) {
  try {
    const {version, data: storedData} = JSON.parse(text);
    const data = MIGRATIONS.slice(version - 1).reduce(
      (previousData, migrateData) => migrateData(previousData, recordType),
      storedData,
    );
    return VALIDATORS_BY_RECORD_TYPE[recordType](data) ? data : undefined;
  } catch {
    return undefined;
  }
}
