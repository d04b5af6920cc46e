import Lock from 'lucide-react-native/icons/lock';
import {memo} from 'react';
import {Animated, View} from 'react-native';
import {useSelector} from 'react-redux';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {ScoreBadge} from '../../components/ScoreBadge';
import {Tag} from '../../components/Tag';
import {Touchable} from '../../components/Touchable';
import {useLocalization} from '../../components/useLocalization';
import {describeCaveats, describeScore, joinLabelParts} from '../../i18n/descriptions';
import {selectDays, selectDestination, selectForecastStatus, selectIsStale} from '../../store';
import {createStyleHook, radii, spacing} from '../../theme';

// The header marks the less certain dates, once for all rows.
function describeRowCaveats(day, {t}) {
  return describeCaveats({...day, isUncertain: false}, {t});
}

/**
 * One destination's scores for `dates`. Its name follows `scrollX`, so that it stays in view. The
 * tags beside the name apply to the cells with a dashed outline.
 */
export const ScoreRow = memo(function ScoreRow({
  destinationId,
  dates,
  cellWidth,
  nameWidth,
  scrollX,
  onDayPress,
}) {
  const {t, formatter} = useLocalization();
  const styles = useStyles();
  const {name} = useSelector(state => selectDestination(state, destinationId));
  const days = useSelector(state => selectDays(state, destinationId));
  const status = useSelector(state => selectForecastStatus(state, destinationId));
  const isStale = useSelector(state => selectIsStale(state, destinationId));

  const tagLabels = days
    ? [...new Set(days.flatMap(day => describeRowCaveats(day, {t})))]
    : [t(`forecast.${status}`)];

  function renderCell(date) {
    const day = days.find(candidate => candidate.date === date);
    // A destination in another time zone starts or ends one date apart from the rest.
    if (!day) {
      return <View key={date} style={{width: cellWidth}} />;
    }
    return (
      <Touchable
        key={date}
        aria-label={joinLabelParts([
          name,
          formatter.formatDate(date, 'longDate'),
          describeScore(day, {t}),
        ])}
        style={{width: cellWidth}}
        onPress={() => onDayPress(destinationId, day)}
      >
        {day.isLocked ? (
          <View style={[styles.cell, styles.lockedCell]}>
            <Icon glyph={Lock} color="textSecondary" size={16} />
          </View>
        ) : (
          <ScoreBadge
            day={day}
            isStale={isStale}
            textVariant="bodyStrong"
            style={[styles.cell, describeRowCaveats(day, {t}).length > 0 && styles.caveatCell]}
          />
        )}
      </Touchable>
    );
  }

  return (
    <View style={styles.row}>
      <Animated.View style={[styles.title, {width: nameWidth, transform: [{translateX: scrollX}]}]}>
        <AppText role="heading" variant="bodyStrong" style={styles.name}>
          {name}
        </AppText>
        {tagLabels.map(label => (
          <Tag key={label} label={label} />
        ))}
      </Animated.View>
      {days ? <View style={styles.cells}>{dates.map(renderCell)}</View> : null}
    </View>
  );
});

const useStyles = createStyleHook(({colors}) => ({
  row: {gap: spacing.sm, paddingBottom: spacing.lg},
  title: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm},
  name: {maxWidth: '100%'},
  cells: {flexDirection: 'row', gap: spacing.xs},
  cell: {flexGrow: 1, paddingHorizontal: 0, borderRadius: radii.cell},
  caveatCell: {borderWidth: 2, borderStyle: 'dashed', borderColor: colors.outline},
  lockedCell: {alignItems: 'center', justifyContent: 'center', backgroundColor: colors.background},
}));
