import Slider from '@react-native-community/slider';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {ListRow} from '../../components/ListRow';
import {useAdjustableProps} from '../../components/useAdjustableProps';
import {ALERT_THRESHOLD_RANGE} from '../../store';
import {MIN_TOUCH_TARGET_SIZE, useTheme} from '../../theme';

const {min, max} = ALERT_THRESHOLD_RANGE;

/** Calls `onChange` when a drag ends, since each change is sent to the server. */
export function ThresholdSlider({value, onChange}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const [draggedValue, setDraggedValue] = useState(null);
  // On iOS the slider library does not expose its control to VoiceOver.
  const adjustableProps = useAdjustableProps({
    label: t('settings.threshold'),
    valueText: String(value),
    onStep: step => commitValue(Math.min(Math.max(value + step, min), max)),
  });

  function commitValue(nextValue) {
    onChange(nextValue);
    setDraggedValue(null);
  }

  return (
    <View {...adjustableProps}>
      <View aria-hidden>
        <ListRow label={t('settings.threshold')}>
          <AppText variant="heading">{draggedValue ?? value}</AppText>
        </ListRow>
        <Slider
          testID="threshold-slider"
          minimumValue={min}
          maximumValue={max}
          step={1}
          tapToSeek
          value={value}
          minimumTrackTintColor={colors.link}
          maximumTrackTintColor={colors.outline}
          thumbTintColor={colors.link}
          style={styles.slider}
          onValueChange={setDraggedValue}
          onSlidingComplete={commitValue}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  slider: {height: MIN_TOUCH_TARGET_SIZE},
});
