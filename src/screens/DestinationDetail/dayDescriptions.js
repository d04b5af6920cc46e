import {findRoad} from '../../catalog';
import {describeCaveats, joinDetails} from '../../i18n/descriptions';
import {MIN_RECOMMENDED_SCORE} from '../../store';

/** Formats the weather of the best window for the reason and factor strings. */
export function formatWindowWeather(windowWeather, {formatter}) {
  return {
    precipitation: formatter.formatPrecipitation(windowWeather.totalPrecipMm),
    chanceRain: windowWeather.maxChanceRain,
    wetness: formatter.formatPrecipitation(windowWeather.meanWetnessMm),
    crosswind: formatter.formatSpeed(windowWeather.meanCrosswindKph),
    gusts: formatter.formatSpeed(windowWeather.maxGustKph),
    temperature: formatter.formatTemperature(windowWeather.meanTempC),
    cloudPct: Math.round(windowWeather.meanCloudPct),
  };
}

/** Says "Ride" only of a window that the app would recommend. */
export function describeWindow(day, {t}) {
  const isRecommended = day.score >= MIN_RECOMMENDED_SCORE && !day.isOver && !day.isIncomplete;
  return t(isRecommended ? 'detail.window' : 'detail.bestHours', {
    start: day.bestWindowStart,
    end: day.bestWindowEnd,
  });
}

export function describeReason(day, {t, formatter}) {
  return t(`reasons.${day.reason}`, formatWindowWeather(day.windowWeather, {formatter}));
}

/** Returns one sentence or two for each risk that the score of `day` does not show. */
export function describeWarnings({destination, day}, {t, formatter}) {
  const warnings = day.hazards.map(({type, startTime}) =>
    t('notices.hazard', {
      summary: t(`hazards.${type}.summary`, {startTime}),
      advice: t(`hazards.${type}.advice`),
    }),
  );
  if (day.lateRain) {
    warnings.push(t('notices.lateRain', {startTime: day.lateRain.startTime}));
  }
  if (day.isUsuallyClosed) {
    const road = findRoad(destination.catalogId);
    warnings.push(
      t('notices.closure', {
        firstMonth: formatter.formatMonth(road.closedFromMonth),
        lastMonth: formatter.formatMonth(road.closedThroughMonth),
      }),
    );
  }
  if (day.isIncomplete && day.score !== null) {
    warnings.push(t('notices.incomplete'));
  }
  return warnings;
}

/** Returns a scored day as plain text for the system's share sheet. */
export function buildShareText({destination, day}, localization) {
  const {t, formatter} = localization;
  return [
    joinDetails([destination.name, formatter.formatDate(day.date, 'longDate')]),
    joinDetails([
      t('day.scoreLabel', {score: day.score, band: t(`bands.${day.band}`)}),
      ...describeCaveats(day, localization),
    ]),
    describeWindow(day, localization),
    describeReason(day, localization),
    ...describeWarnings({destination, day}, localization),
    t('detail.shareCredit'),
  ].join('\n');
}
