import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle} from 'react-native-svg';
import {describeScoreAndBand} from '../i18n/descriptions';
import {useTheme} from '../theme';
import {AppText} from './AppText';
import {useBandColors} from './useBandColors';

const MAX_SCORE = 100;
const SMALL_GAUGE = {diameter: 60, strokeWidth: 5, textVariant: 'heading'};
const LARGE_GAUGE = {diameter: 88, strokeWidth: 8, textVariant: 'largeTitle'};

/** Ring around a day's score. Without a `day` or its score, the ring is empty. */
export function ScoreGauge({day, isStale, isLarge = false, ...viewProps}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {score = null, band} = day ?? {};
  const {fill} = useBandColors(band, isStale);

  const {diameter, strokeWidth, textVariant} = isLarge ? LARGE_GAUGE : SMALL_GAUGE;
  const center = diameter / 2;
  const ring = {cx: center, cy: center, r: center - strokeWidth / 2, strokeWidth, fill: 'none'};
  const circumference = 2 * Math.PI * ring.r;
  const label = score === null ? t('day.noScore') : describeScoreAndBand(day, {t});

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.gauge, {width: diameter}]}
      {...viewProps}
    >
      <Svg width={diameter} height={diameter}>
        <Circle {...ring} stroke={colors.control} />
        {score > 0 ? (
          <Circle
            {...ring}
            stroke={fill}
            strokeLinecap="round"
            strokeDasharray={[(circumference * score) / MAX_SCORE, circumference]}
            transform={`rotate(-90 ${center} ${center})`}
          />
        ) : null}
      </Svg>
      <AppText
        variant={textVariant}
        color={isStale || score === null ? 'textSecondary' : 'text'}
        maxFontSizeMultiplier={1.15}
        style={styles.numeral}
      >
        {score ?? t('day.noScoreSymbol')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  gauge: {alignItems: 'center', justifyContent: 'center'},
  numeral: {position: 'absolute'},
});
