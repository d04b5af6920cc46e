// Builds forecast rows as GET /forecast sends them.
import moment from 'moment';

const HOURS_PER_DAY = 24;
const PAST_DAY_COUNT = 2;

/** Scores 100 in both riding styles. */
const IDEAL_WEATHER = {
  tempC: 22,
  windKph: 0,
  gustKph: 0,
  windDeg: 0,
  precipMm: 0,
  chanceRain: 0,
  cloudPct: 0,
  hazards: [],
};

/**
 * Builds the rows from 48 hours before `today` through `dayCount` days: ideal weather, with
 * daylight from 06:00 to 21:00.
 *
 * `weather` overrides fields of every row. `getWeather({dayIndex, hour})` overrides fields of one
 * row, or returns null to omit it; `dayIndex` is 0 for today and -1 for yesterday.
 */
export function buildForecast({
  today = '2026-07-04',
  dayCount = 10,
  utcOffset = '+02:00',
  weather = {},
  getWeather = () => ({}),
} = {}) {
  // Rows start on UTC hours, so at :30 in a half-hour zone.
  const firstTime = moment
    .parseZone(`${today}T00:${utcOffset.slice(-2)}:00${utcOffset}`)
    .subtract(PAST_DAY_COUNT, 'days');
  const rows = [];
  for (let index = 0; index < (PAST_DAY_COUNT + dayCount) * HOURS_PER_DAY; index++) {
    const dayIndex = Math.floor(index / HOURS_PER_DAY) - PAST_DAY_COUNT;
    const hour = index % HOURS_PER_DAY;
    const overrides = getWeather({dayIndex, hour});
    if (overrides !== null) {
      const time = firstTime.clone().add(index, 'hours').format();
      rows.push({time, ...IDEAL_WEATHER, isDay: hour >= 6 && hour < 21, ...weather, ...overrides});
    }
  }
  return rows;
}
