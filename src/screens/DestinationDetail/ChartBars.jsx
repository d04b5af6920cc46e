import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Svg, {Rect} from 'react-native-svg';
import {AppText} from '../../components/AppText';
import {useBandColors} from '../../components/useBandColors';
import {getScoreBand} from '../../scoring';
import {radii, spacing, useTheme} from '../../theme';

const PLOT_HEIGHT = 108;
const MIN_BAR_HEIGHT = 4;
const HEIGHT_PER_SCORE_POINT = 0.84;
const BAR_GAP = 4;
const PAST_HOUR_OPACITY = 0.35;
const NOW_LABEL_WIDTH = 48;

function computeBarHeight(hour) {
  return MIN_BAR_HEIGHT + (hour.score ?? 0) * HEIGHT_PER_SCORE_POINT;
}

/** Draws one bar for each hour, over a panel that marks the best window. */
export function ChartBars({hours, width, selectedIndex, isStale}) {
  const {t} = useTranslation();
  const {colors} = useTheme();

  const slotWidth = width / hours.length;
  const currentIndex = hours.findIndex(hour => hour.isCurrent);

  return (
    <View>
      <Svg width={width} height={PLOT_HEIGHT}>
        <Rect
          x={hours.findIndex(hour => hour.isInWindow) * slotWidth}
          width={hours.filter(hour => hour.isInWindow).length * slotWidth}
          height={PLOT_HEIGHT}
          rx={spacing.sm}
          fill={colors.control}
        />
        {hours.map((hour, index) => (
          <Bar
            key={hour.startTime}
            hour={hour}
            x={index * slotWidth + BAR_GAP / 2}
            width={Math.max(0, slotWidth - BAR_GAP)}
            isSelected={index === selectedIndex}
            isStale={isStale}
          />
        ))}
      </Svg>
      {currentIndex >= 0 ? (
        <View
          style={[
            styles.nowLabel,
            {
              left: (currentIndex + 0.5) * slotWidth - NOW_LABEL_WIDTH / 2,
              height: PLOT_HEIGHT - computeBarHeight(hours[currentIndex]) - BAR_GAP / 2,
            },
          ]}
        >
          <AppText variant="captionStrong" maxFontSizeMultiplier={1}>
            {t('chart.now')}
          </AppText>
          <View style={[styles.nowLine, {backgroundColor: colors.text}]} />
        </View>
      ) : null}
    </View>
  );
}

function Bar({hour, x, width, isSelected, isStale}) {
  const {colors} = useTheme();
  const {fill} = useBandColors(hour.score === null ? null : getScoreBand(hour.score), isStale);
  const height = computeBarHeight(hour);

  return (
    <Rect
      x={x}
      y={PLOT_HEIGHT - height - BAR_GAP / 2}
      width={width}
      height={height}
      rx={Math.min(radii.bar, height / 2)}
      fill={fill}
      fillOpacity={hour.isPast ? PAST_HOUR_OPACITY : 1}
      stroke={isSelected ? colors.text : 'none'}
      strokeWidth={2}
    />
  );
}

const styles = StyleSheet.create({
  nowLabel: {
    position: 'absolute',
    width: NOW_LABEL_WIDTH,
    alignItems: 'center',
  },
  nowLine: {flex: 1, width: 1},
});
