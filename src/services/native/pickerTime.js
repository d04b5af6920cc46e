import moment from 'moment';

const TIME_FORMAT = 'HH:mm';

/** The pickers run in UTC, because a local time such as 02:30 does not exist on every date. */
export const PICKER_TIME_ZONE = 'UTC';

export function parsePickerTime(time) {
  return moment.utc(time, TIME_FORMAT).toDate();
}

export function formatPickerTime(date) {
  return moment.utc(date).format(TIME_FORMAT);
}
