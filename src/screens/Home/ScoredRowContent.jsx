import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {AppText} from '../../components/AppText';
import {HazardMarker} from '../../components/HazardMarker';
import {ScoreGauge} from '../../components/ScoreGauge';
import {TagList} from '../../components/TagList';
import {Touchable} from '../../components/Touchable';
import {useBandColors} from '../../components/useBandColors';
import {useLocalization} from '../../components/useLocalization';
import {
  describeCaveats,
  describeHazards,
  describeScore,
  joinLabelParts,
} from '../../i18n/descriptions';
import {selectBestDay, selectIsStale} from '../../store';
import {spacing, useIsCompactLayout} from '../../theme';
import {DayBars} from './DayBars';
import {rowStyles} from './rowStyles';

export function ScoredRowContent({destination, days, onPress}) {
  const {t, formatter} = useLocalization();
  const isCompactLayout = useIsCompactLayout();
  const bestDay = useSelector(state => selectBestDay(state, destination.id));
  const isStale = useSelector(state => selectIsStale(state, destination.id));
  const [today] = days;
  const bandColors = useBandColors(today.band, isStale);

  const todayText = today.band
    ? t(`home.bandToday.${today.band}`)
    : t(`day.unscored.${today.unscoredReason}.title`);
  const bestDayText =
    bestDay && t('home.bestDay', {day: formatter.formatDayName(bestDay), score: bestDay.score});
  const todayCaveats = describeCaveats(today, {t});
  const bestDayCaveats = bestDay
    ? describeCaveats(bestDay, {t}).filter(caveat => !todayCaveats.includes(caveat))
    : [];
  const label = joinLabelParts([
    destination.name,
    t('day.today'),
    describeScore(today, {t}),
    bestDayText,
    ...(bestDay ? describeHazards(bestDay, {t}) : []),
    ...bestDayCaveats,
  ]);
  const dayBars = <DayBars days={days} isStale={isStale} />;

  return (
    <Touchable aria-label={label} style={rowStyles.row} onPress={onPress}>
      <ScoreGauge aria-hidden day={today} isStale={isStale} />
      <View style={rowStyles.texts}>
        <AppText variant="subheading">{destination.name}</AppText>
        <View style={styles.line}>
          <AppText variant="captionStrong" style={[styles.lineText, {color: bandColors.text}]}>
            {todayText}
          </AppText>
          <HazardMarker day={today} />
        </View>
        <TagList labels={todayCaveats} />
        {bestDay ? (
          <View style={styles.line}>
            <AppText variant="caption" color="textSecondary" style={styles.lineText}>
              {bestDayText}
            </AppText>
            <HazardMarker day={bestDay} />
          </View>
        ) : null}
        <TagList labels={bestDayCaveats} />
        {isCompactLayout ? dayBars : null}
      </View>
      {isCompactLayout ? null : dayBars}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
  lineText: {flexShrink: 1},
});
