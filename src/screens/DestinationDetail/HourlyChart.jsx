import {useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import {AppText} from '../../components/AppText';
import {playSelectionHaptic} from '../../components/haptics';
import {useAdjustableProps} from '../../components/useAdjustableProps';
import {useLocalization} from '../../components/useLocalization';
import {joinDetails} from '../../i18n/descriptions';
import {spacing} from '../../theme';
import {ChartAxis} from './ChartAxis';
import {ChartBars} from './ChartBars';

const DRAG_START_DISTANCE = 8;

function describeHour({startTime, score, weather}, {t, formatter}) {
  if (!weather) {
    return joinDetails([startTime, t('chart.noWeather')]);
  }
  const scoreLine = joinDetails([
    startTime,
    score === null ? t('chart.dark') : t('chart.score', {score}),
  ]);
  const weatherLine = joinDetails([
    formatter.formatDegrees(weather.tempC),
    formatter.formatPrecipitation(weather.precipMm),
    t('chart.wind', {
      wind: formatter.convertSpeed(weather.windKph),
      gusts: formatter.formatSpeed(weather.gustKph),
    }),
  ]);
  return `${scoreLine}\n${weatherLine}`;
}

/** Hourly scores. A touch, a drag or a screen reader's adjust gesture selects an hour. */
export function HourlyChart({hours, isStale}) {
  const {t, formatter} = useLocalization();
  const [width, setWidth] = useState(0);
  const [selectedIndex, setSelectedIndex] = useState(null);
  const gesture = useCompetingGestures(
    usePanGesture({
      testID: 'chart-drag',
      // A vertical drag scrolls the screen instead.
      activeOffsetX: [-DRAG_START_DISTANCE, DRAG_START_DISTANCE],
      failOffsetY: [-DRAG_START_DISTANCE, DRAG_START_DISTANCE],
      onUpdate: handleTouch,
    }),
    useTapGesture({maxDistance: DRAG_START_DISTANCE, onActivate: handleTouch}),
  );
  const readout = selectedIndex === null ? '' : describeHour(hours[selectedIndex], {t, formatter});
  const adjustableProps = useAdjustableProps({
    label: t('chart.label'),
    valueText: readout,
    onStep: step => selectHour(selectedIndex === null ? 0 : selectedIndex + step),
  });

  useEffect(() => {
    if (selectedIndex !== null) {
      playSelectionHaptic();
    }
  }, [selectedIndex]);

  function selectHour(index) {
    setSelectedIndex(Math.min(Math.max(index, 0), hours.length - 1));
  }

  function handleTouch({x}) {
    selectHour(Math.floor((x / width) * hours.length));
  }

  return (
    <View style={styles.chart}>
      <GestureDetector gesture={gesture}>
        <View
          {...adjustableProps}
          collapsable={false}
          onLayout={({nativeEvent}) => setWidth(nativeEvent.layout.width)}
        >
          <ChartBars hours={hours} width={width} selectedIndex={selectedIndex} isStale={isStale} />
          <ChartAxis hours={hours} />
        </View>
      </GestureDetector>
      <AppText
        aria-hidden
        variant={readout ? 'captionStrong' : 'caption'}
        color={readout ? 'text' : 'textSecondary'}
        style={styles.readout}
      >
        {readout || t('chart.hint')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: {gap: spacing.xs, paddingHorizontal: spacing.sm},
  readout: {textAlign: 'center'},
});
