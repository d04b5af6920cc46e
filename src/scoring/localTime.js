// The destination's dates and hours, read from the rows' own UTC offsets. Nothing here depends on
// the phone's time zone.

export const MINUTE_MS = 60 * 1000;
export const HOUR_MS = 60 * MINUTE_MS;
const DAY_MS = 24 * HOUR_MS;

/** Splits a row's `time`, such as 2026-07-04T06:30:00+05:30, into its instant and local parts. */
export function parseHour(weather) {
  const {time} = weather;
  return {
    weather,
    startMs: Date.parse(time),
    date: time.slice(0, 10),
    startTime: time.slice(11, 16),
    localHour: Number(time.slice(11, 13)),
    localMinute: Number(time.slice(14, 16)),
  };
}

export function formatTime(hour, minute) {
  return `${String(hour).padStart(2, '0')}:${String(minute).padStart(2, '0')}`;
}

/** Returns the time one hour after `time`, both as HH:mm on one date. */
export function addHour(time) {
  const [hour, minute] = time.split(':').map(Number);
  return formatTime(hour + 1, minute);
}

function formatDate(timestampMs) {
  return new Date(timestampMs).toISOString().slice(0, 10);
}

export function addDays(date, dayCount) {
  return formatDate(Date.parse(date) + dayCount * DAY_MS);
}

export function countDaysBetween(startDate, endDate) {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}

/** Returns `nowMs` plus the UTC offset in force, so that its UTC fields are the local time. */
export function getLocalNowMs(hourlyWeather, nowMs) {
  const {time} =
    hourlyWeather.find(weather => nowMs < Date.parse(weather.time) + HOUR_MS) ??
    hourlyWeather.at(-1);
  const offsetMs = Date.parse(`${time.slice(0, 16)}:00Z`) - Date.parse(time);
  return nowMs + offsetMs;
}

/** Returns today's date at the destination as YYYY-MM-DD. `hourlyWeather` must not be empty. */
export function getLocalDate(hourlyWeather, nowMs) {
  return formatDate(getLocalNowMs(hourlyWeather, nowMs));
}
