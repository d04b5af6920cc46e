import moment from 'moment';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {useLocalization} from '../../components/useLocalization';
import {joinLabelParts} from '../../i18n/descriptions';
import {createStyleHook, radii, spacing} from '../../theme';

const ISO_WEEKDAY_SATURDAY = 6;

export function DateHeader({dates, cellWidth}) {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      {dates.map(({date}) => (
        <DateCell key={date} date={date} width={cellWidth} />
      ))}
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
  header: {
    flexDirection: 'row',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  cell: {alignItems: 'center', paddingVertical: spacing.xs, borderRadius: radii.cell},
  weekendCell: {backgroundColor: colors.control},
}));
