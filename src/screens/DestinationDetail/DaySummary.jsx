import CalendarX from 'lucide-react-native/icons/calendar-x';
import Moon from 'lucide-react-native/icons/moon';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {MessagePanel} from '../../components/MessagePanel';
import {ScoreGauge} from '../../components/ScoreGauge';
import {Tag} from '../../components/Tag';
import {useLocalization} from '../../components/useLocalization';
import {describeCaveats} from '../../i18n/descriptions';
import {spacing, useIsCompactLayout} from '../../theme';
import {describeReason, describeWindow} from './dayDescriptions';
import {HourlyChart} from './HourlyChart';

const ICON_BY_UNSCORED_REASON = {shortDaylight: Moon, noForecast: CalendarX};

export function DaySummary({destination, day, isStale}) {
  const {t, formatter} = useLocalization();
  const isCompactLayout = useIsCompactLayout();

  if (day.score === null) {
    return (
      <Card>
        <MessagePanel
          icon={ICON_BY_UNSCORED_REASON[day.unscoredReason]}
          title={t(`day.unscored.${day.unscoredReason}.title`)}
          message={t(`day.unscored.${day.unscoredReason}.message`)}
        />
      </Card>
    );
  }
  return (
    <Card testID="day-summary" style={styles.card}>
      <View style={isCompactLayout ? styles.stackedSummary : styles.summary}>
        <ScoreGauge isLarge day={day} isStale={isStale} />
        <View style={styles.texts}>
          <View style={styles.tags}>
            <Tag band={day.band} isStale={isStale} label={t(`bands.${day.band}`)} />
            {day.hazards.map(({type}) => (
              <Tag key={type} band="fair" icon={TriangleAlert} label={t(`hazards.${type}.name`)} />
            ))}
            {describeCaveats(day, {t}).map(label => (
              <Tag key={label} label={label} />
            ))}
          </View>
          <AppText variant="heading">{describeWindow(day, {t, formatter})}</AppText>
          <AppText color="textSecondary">
            {describeReason({destination, day}, {t, formatter})}
          </AppText>
        </View>
      </View>
      <HourlyChart key={day.date} hours={day.hours} isStale={isStale} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.md, padding: spacing.lg},
  summary: {flexDirection: 'row', alignItems: 'center', gap: spacing.lg},
  stackedSummary: {gap: spacing.md},
  texts: {flexShrink: 1, gap: spacing.xs},
  tags: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs},
});
