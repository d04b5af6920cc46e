import {findRoad} from '../../catalog';
import {
  describeCaveats,
  describeHazard,
  describeScoreAndBand,
  joinDetails,
} from '../../i18n/descriptions';
import {isWindowRecommended} from '../../store';

// Lower catalogue roads include coasts and gorges, of which "at the top" would be untrue.
const MIN_SUMMIT_M = 800;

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

export function describeWindow(day, {t, formatter}) {
  const window = formatter.formatBestWindow(day);
  return t(isWindowRecommended(day) ? 'detail.window' : 'detail.bestHours', {window});
}

export function describeReason({destination, day}, {t, formatter}) {
  const isSummit = destination.catalogId !== null && destination.elevationM >= MIN_SUMMIT_M;
  return t(`reasons.${day.reason}`, {
    ...formatWindowWeather(day.windowWeather, {formatter}),
    context: isSummit ? 'summit' : undefined,
  });
}

/** Returns one sentence or two for each risk that the score of `day` does not show. */
export function describeWarnings({destination, day}, {t, formatter}) {
  const warnings = day.hazards.map(({type}) =>
    t('notices.hazard', {
      summary: describeHazard({day, type}, {t}),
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
    joinDetails([describeScoreAndBand(day, localization), ...describeCaveats(day, localization)]),
    describeWindow(day, localization),
    describeReason({destination, day}, localization),
    ...describeWarnings({destination, day}, localization),
    t('detail.shareCredit'),
  ].join('\n');
}
