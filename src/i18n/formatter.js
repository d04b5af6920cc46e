import moment from 'moment';
import 'moment/locale/de';

const KM_PER_MILE = 1.609344;
const METRES_PER_FOOT = 0.3048;
const MM_PER_INCH = 25.4;
const DAYS_PER_WEEK = 7;

function roundToDecimals(value, decimalCount = 0) {
  const scale = 10 ** decimalCount;
  // Adding 0 turns -0 into 0, which Intl.NumberFormat would otherwise print as "-0".
  return Math.round(value * scale) / scale + 0;
}

/** Returns the unit and date formats for one language and one choice of units. */
export function createFormatter({t, language, tempUnit, distanceUnit}) {
  const isImperial = distanceUnit === 'mi';
  const temperatureUnit = t(`units.${tempUnit}`);
  const speedUnit = t(isImperial ? 'units.mph' : 'units.kph');

  const formatQuantity = (value, unit) => t('formats.quantity', {value, unit});
  const convertTemperature = tempC => roundToDecimals(tempUnit === 'F' ? tempC * 1.8 + 32 : tempC);
  const convertKm = km => roundToDecimals(isImperial ? km / KM_PER_MILE : km);

  /** `date` is a calendar date (YYYY-MM-DD); `formatName` is a key under `formats`. */
  const formatDate = (date, formatName) =>
    moment
      .utc(date, 'YYYY-MM-DD')
      .locale(language)
      .format(t(`formats.${formatName}`));

  return {
    temperatureUnit,
    speedUnit,
    convertTemperature,
    convertSpeed: convertKm,
    formatDate,
    formatTemperature: tempC => formatQuantity(convertTemperature(tempC), temperatureUnit),
    formatDegrees: tempC => t('formats.degrees', {value: convertTemperature(tempC)}),
    formatSpeed: kph => formatQuantity(convertKm(kph), speedUnit),
    formatDistance: km => formatQuantity(convertKm(km), t(`units.${distanceUnit}`)),

    formatCoordinates: ({lat, lon}) =>
      t('formats.coordinates', {lat: roundToDecimals(lat, 3), lon: roundToDecimals(lon, 3)}),

    formatElevation: metres =>
      isImperial
        ? formatQuantity(roundToDecimals(metres / METRES_PER_FOOT), t('units.ft'))
        : formatQuantity(metres, t('units.m')),

    formatPrecipitation: mm =>
      isImperial
        ? formatQuantity(roundToDecimals(mm / MM_PER_INCH, 3), t('units.in'))
        : formatQuantity(roundToDecimals(mm, 1), t('units.mm')),

    /** `month` counts from 1. */
    formatMonth: month => moment.localeData(language).months()[month - 1],

    formatDayName({date, dayIndex}) {
      if (dayIndex === 0) {
        return t('day.today');
      }
      if (dayIndex === 1) {
        return t('day.tomorrow');
      }
      // From the eighth day on, a weekday alone names two days of the forecast.
      return formatDate(date, dayIndex < DAYS_PER_WEEK ? 'weekday' : 'shortDate');
    },

    /** Adds "local time" where the destination's clock differs from the phone's. */
    formatBestWindow({bestWindowStart: startTime, bestWindowEnd: endTime, hours}) {
      const {time} = hours.find(hour => hour.isInWindow).weather;
      const isPhoneOffset = moment.parseZone(time).utcOffset() === moment(time).utcOffset();
      return t(isPhoneOffset ? 'formats.period' : 'formats.localPeriod', {startTime, endTime});
    },

    /** Formats `timeMs` in the phone's time zone, with the date unless it is that of `nowMs`. */
    formatTimestamp(timeMs, nowMs) {
      const time = moment(timeMs).locale(language);
      return time.format(t(time.isSame(nowMs, 'day') ? 'formats.time' : 'formats.dateAndTime'));
    },
  };
}
