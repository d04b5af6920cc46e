import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {addHour} from '../../scoring';
import {spacing} from '../../theme';

const HOURS_PER_TICK = 3;
const LABEL_WIDTH = 44;

/** Labels every third edge of the bars for `hours`: "06", or "06:30" in a half-hour zone. */
export function ChartAxis({hours}) {
  const edgeTimes = [...hours.map(hour => hour.startTime), addHour(hours.at(-1).startTime)];

  return (
    <View style={styles.axis}>
      {edgeTimes
        .filter((_time, index) => index % HOURS_PER_TICK === 0)
        .map(time => (
          <AppText
            key={time}
            variant="footnote"
            color="textSecondary"
            maxFontSizeMultiplier={1.2}
            style={styles.label}
          >
            {time.replace(':00', '')}
          </AppText>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margin centres the first and last labels on the chart's edges.
  axis: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginHorizontal: -LABEL_WIDTH / 2,
    marginTop: spacing.xs,
  },
  label: {width: LABEL_WIDTH, textAlign: 'center'},
});
