import moment from 'moment';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import {AppText} from '../../components/AppText';
import {useLocalization} from '../../components/useLocalization';
import {joinLabelParts} from '../../i18n/descriptions';
import {selectFirstUncertainDate} from '../../store';
import {createStyleHook, radii, spacing} from '../../theme';

const ISO_WEEKDAY_SATURDAY = 6;

export function DateHeader({dates, cellWidth}) {
  const {t} = useLocalization();
  const styles = useStyles();
  const firstUncertainIndex = dates.indexOf(useSelector(selectFirstUncertainDate));

  return (
    <View style={styles.header}>
      <View style={styles.cells}>
        {dates.map(date => (
          <DateCell key={date} date={date} width={cellWidth} />
        ))}
      </View>
      {firstUncertainIndex >= 0 ? (
        <View
          style={[
            styles.uncertainRange,
            {marginLeft: firstUncertainIndex * (cellWidth + spacing.xs)},
          ]}
        >
          <AppText variant="footnote" color="textSecondary">
            {t('day.uncertain')}
          </AppText>
          <View style={styles.rangeLine} />
        </View>
      ) : null}
    </View>
  );
}

function DateCell({date, width}) {
  const {t, formatter} = useLocalization();
  const styles = useStyles();
  const isWeekend = moment.utc(date).isoWeekday() >= ISO_WEEKDAY_SATURDAY;
  const color = isWeekend ? 'text' : 'textSecondary';

  return (
    <View
      accessible
      aria-label={joinLabelParts([
        formatter.formatDate(date, 'longDate'),
        isWeekend && t('compare.weekend'),
      ])}
      style={[styles.cell, isWeekend && styles.weekendCell, {width}]}
    >
      <AppText variant="captionStrong" color={color}>
        {formatter.formatDate(date, 'shortWeekday')}
      </AppText>
      <AppText variant="subheading" color={color}>
        {formatter.formatDate(date, 'dayOfMonth')}
      </AppText>
    </View>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  header: {paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.sm},
  cells: {flexDirection: 'row', gap: spacing.xs},
  uncertainRange: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  rangeLine: {flex: 1, height: 2, backgroundColor: colors.divider},
  cell: {alignItems: 'center', paddingVertical: spacing.xs, borderRadius: radii.cell},
  weekendCell: {backgroundColor: colors.control},
}));
