// Sentences about a day or a destination that more than one screen shows.
import {listHazardPeriods} from '../scoring';

const DETAIL_SEPARATOR = ' · ';

/** Joins the non-empty `details` into one line: "Italy · 2,758 m". */
export function joinDetails(details) {
  return details.filter(Boolean).join(DETAIL_SEPARATOR);
}

/** Joins the non-empty `parts` into one screen reader label. */
export function joinLabelParts(parts) {
  return parts.filter(Boolean).join(', ');
}

export function describeLocation({country, elevationM}, {t, formatter}) {
  return joinDetails([
    country && t(`countries.${country}`, {defaultValue: country}),
    elevationM !== null && formatter.formatElevation(elevationM),
  ]);
}

/** Returns "Strong gusts 06:00–07:00, 14:00–16:00". */
export function describeHazard({day, type}, {t}) {
  const periods = listHazardPeriods(day.hours, type).map(period => t('formats.period', period));
  return t('hazards.summary', {name: t(`hazards.${type}.name`), periods: periods.join(', ')});
}

export function describeHazards(day, {t}) {
  return day.hazards.map(({type}) => describeHazard({day, type}, {t}));
}

/** Returns one short label for each fact that limits what the score of `day` means. */
export function describeCaveats(day, {t}) {
  const isScored = day.score !== null;
  return [
    day.isOver && t('day.over'),
    day.isUsuallyClosed && t('day.usuallyClosed'),
    isScored && day.isIncomplete && t('day.incomplete'),
    isScored && day.isUncertain && t('day.uncertain'),
  ].filter(Boolean);
}

/** Returns "Score 82 of 100, Good". */
export function describeScoreAndBand({score, band}, {t}) {
  return t('day.scoreLabel', {score, band: t(`bands.${band}`)});
}

/** Returns the screen reader text of a day's score, locked and unscored days included. */
export function describeScore(day, {t}) {
  if (day.isLocked) {
    return t('day.locked');
  }
  const score =
    day.score === null
      ? t(`day.unscored.${day.unscoredReason}.title`)
      : describeScoreAndBand(day, {t});
  return joinLabelParts([score, ...describeHazards(day, {t}), ...describeCaveats(day, {t})]);
}
