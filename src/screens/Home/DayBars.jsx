import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {HazardMarker} from '../../components/HazardMarker';
import {useBandColors} from '../../components/useBandColors';
import {useLocalization} from '../../components/useLocalization';
import {radii, spacing} from '../../theme';

const MAX_BAR_COUNT = 5;
const MIN_BAR_HEIGHT = 3;
const HEIGHT_PER_SCORE_POINT = 0.28;

/** Small bars for the first unlocked `days`. */
export function DayBars({days, isStale}) {
  const {formatter} = useLocalization();
  return (
    <View style={styles.bars}>
      {days
        .filter(day => !day.isLocked)
        .slice(0, MAX_BAR_COUNT)
        .map(day => (
          <DayBar
            key={day.date}
            day={day}
            isStale={isStale}
            label={formatter.formatDate(day.date, 'weekday').charAt(0)}
          />
        ))}
    </View>
  );
}

function DayBar({day, isStale, label}) {
  const {fill} = useBandColors(day.band, isStale);
  const height = MIN_BAR_HEIGHT + (day.score ?? 0) * HEIGHT_PER_SCORE_POINT;

  return (
    <View testID="day-bar" style={styles.column}>
      <HazardMarker day={day} size={11} />
      <View style={[styles.bar, {height, backgroundColor: fill}]} />
      <AppText variant="footnote" color="textSecondary">
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  bars: {flexDirection: 'row', alignItems: 'flex-end', gap: spacing.xs, minHeight: 48},
  column: {alignItems: 'center', gap: 2},
  bar: {width: 12, borderRadius: radii.bar},
});
