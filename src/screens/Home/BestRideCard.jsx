import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {DestinationTitle} from '../../components/DestinationTitle';
import {InverseCard} from '../../components/InverseCard';
import {Notice} from '../../components/Notice';
import {ScoreGauge} from '../../components/ScoreGauge';
import {TagList} from '../../components/TagList';
import {useLocalization} from '../../components/useLocalization';
import {describeCaveats, describeHazards} from '../../i18n/descriptions';
import {MIN_RECOMMENDED_SCORE, selectBestRide, selectDestination, selectIsStale} from '../../store';
import {spacing, useIsCompactLayout} from '../../theme';

export function BestRideCard() {
  const bestRide = useSelector(selectBestRide);

  if (bestRide.status === 'unknown') {
    return null;
  }
  return (
    <InverseCard testID="best-ride" style={styles.card}>
      {bestRide.status === 'found' ? (
        <Recommendation destinationId={bestRide.destinationId} day={bestRide.day} />
      ) : (
        <NoRecommendation />
      )}
    </InverseCard>
  );
}

function Recommendation({destinationId, day}) {
  const {t, formatter} = useLocalization();
  const navigation = useNavigation();
  const isCompactLayout = useIsCompactLayout();
  const destination = useSelector(state => selectDestination(state, destinationId));
  const isStale = useSelector(state => selectIsStale(state, destinationId));
  const {meanTempC, maxGustKph, maxChanceRain} = day.windowWeather;
  const warnings = describeHazards(day, {t});
  if (day.lateRain) {
    warnings.push(t('notices.lateRain', {startTime: day.lateRain.startTime}));
  }

  return (
    <>
      <View style={isCompactLayout ? styles.stackedSummary : styles.summary}>
        <View style={styles.texts}>
          <AppText variant="overline" color="link">
            {t('bestRide.title')}
          </AppText>
          <DestinationTitle name={destination.name} />
          <AppText color="textSecondary">
            {t('bestRide.time', {
              day: formatter.formatDayName(day),
              window: formatter.formatBestWindow(day),
            })}
          </AppText>
          <TagList labels={describeCaveats(day, {t})} />
        </View>
        <ScoreGauge isLarge day={day} isStale={isStale} />
      </View>
      {warnings.length > 0 ? <Notice isWarning message={warnings.join('\n')} /> : null}
      <View style={styles.metrics}>
        <Metric
          label={t('bestRide.air', {unit: formatter.temperatureUnit})}
          value={formatter.convertTemperature(meanTempC)}
        />
        <Metric
          label={t('bestRide.gusts', {unit: formatter.speedUnit})}
          value={formatter.convertSpeed(maxGustKph)}
        />
        <Metric label={t('bestRide.rain')} value={maxChanceRain} />
      </View>
      <Button
        label={t('bestRide.open')}
        onPress={() => navigation.navigate('DestinationDetail', {destinationId, date: day.date})}
      />
    </>
  );
}

function Metric({label, value}) {
  return (
    <View accessible style={styles.metric}>
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
      <AppText variant="largeTitle">{value}</AppText>
    </View>
  );
}

function NoRecommendation() {
  const {t} = useTranslation();
  return (
    <View style={styles.message}>
      <AppText role="heading" variant="heading">
        {t('bestRide.noneTitle')}
      </AppText>
      <AppText color="textSecondary">
        {t('bestRide.noneMessage', {score: MIN_RECOMMENDED_SCORE})}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.lg, padding: spacing.xl},
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
  stackedSummary: {flexDirection: 'column-reverse', gap: spacing.md},
  texts: {flexShrink: 1, gap: spacing.xs},
  message: {gap: spacing.xs, padding: spacing.xs},
  metrics: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md},
  metric: {flexGrow: 1},
});
