// Sentences about a day or a destination that more than one screen shows.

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

/** Returns one phrase for each hazard: ["Heavy rain from 16:00"]. */
export function describeHazards(hazards, {t}) {
  return hazards.map(({type, startTime}) => t(`hazards.${type}.summary`, {startTime}));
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

/** Returns the screen reader text of a day's score, locked and unscored days included. */
export function describeScore(day, {t}) {
  if (day.isLocked) {
    return t('day.locked');
  }
  const score =
    day.score === null
      ? t(`day.unscored.${day.unscoredReason}.title`)
      : t('day.scoreLabel', {score: day.score, band: t(`bands.${day.band}`)});
  return joinLabelParts([
    score,
    ...describeHazards(day.hazards, {t}),
    ...describeCaveats(day, {t}),
  ]);
}
