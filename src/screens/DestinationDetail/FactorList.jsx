import CloudRain from 'lucide-react-native/icons/cloud-rain';
import Droplets from 'lucide-react-native/icons/droplets';
import Sun from 'lucide-react-native/icons/sun';
import Thermometer from 'lucide-react-native/icons/thermometer';
import Wind from 'lucide-react-native/icons/wind';
import WindArrowDown from 'lucide-react-native/icons/wind-arrow-down';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {Section} from '../../components/Section';
import {useLocalization} from '../../components/useLocalization';
import {joinLabelParts} from '../../i18n/descriptions';
import {createStyleHook, radii, spacing, useIsCompactLayout} from '../../theme';
import {formatWindowWeather} from './dayDescriptions';

const ICON_BY_FACTOR = {
  rain: CloudRain,
  wetness: Droplets,
  crosswind: Wind,
  gusts: WindArrowDown,
  temperature: Thermometer,
  sun: Sun,
};
const METER_WIDTH = 80;
const WIDTH_PER_PENALTY_POINT = 2;
// Less than this would be shown as "0 mm".
const MIN_DISPLAYED_WETNESS_MM = 0.05;

export function FactorList({day}) {
  const {t, formatter} = useLocalization();
  const styles = useStyles();
  const weatherValues = formatWindowWeather(day.windowWeather, {formatter});
  const isSurfaceDry = day.windowWeather.meanWetnessMm < MIN_DISPLAYED_WETNESS_MM;

  const describeValue = factor =>
    factor === 'wetness' && isSurfaceDry
      ? t('factors.wetness.dry')
      : t(`factors.${factor}.value`, weatherValues);

  return (
    <Section title={t('factors.title')}>
      <Card style={styles.card}>
        {Object.entries(ICON_BY_FACTOR).map(([factor, icon]) => (
          <FactorRow
            key={factor}
            icon={icon}
            name={t(`factors.${factor}.name`)}
            value={describeValue(factor)}
            penalty={day.factors[factor]}
          />
        ))}
      </Card>
    </Section>
  );
}

function FactorRow({icon, name, value, penalty}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const isCompactLayout = useIsCompactLayout();
  const fillWidth = Math.min(METER_WIDTH, penalty * WIDTH_PER_PENALTY_POINT);

  return (
    <View
      accessible
      aria-label={joinLabelParts([name, value, t('factors.penaltyLabel', {penalty})])}
    >
      <ListRow icon={icon} label={name} description={value}>
        {isCompactLayout ? null : (
          <View style={styles.meter}>
            <View style={[styles.meterFill, {width: fillWidth}]} />
          </View>
        )}
        <AppText
          variant="subheading"
          color={penalty > 0 ? 'text' : 'textSecondary'}
          style={styles.penalty}
        >
          {penalty > 0 ? t('factors.penalty', {penalty}) : penalty}
        </AppText>
      </ListRow>
    </View>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  card: {paddingHorizontal: spacing.lg, paddingVertical: spacing.xs},
  meter: {width: METER_WIDTH, borderRadius: radii.full, backgroundColor: colors.control},
  meterFill: {height: 6, borderRadius: radii.full, backgroundColor: colors.text},
  penalty: {minWidth: 36, textAlign: 'right'},
}));
