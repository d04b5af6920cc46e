import Slider from '@react-native-community/slider';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText} from '../../components/AppText';
import {ListRow} from '../../components/ListRow';
import {ALERT_THRESHOLD_RANGE} from '../../store';
import {MIN_TOUCH_TARGET_SIZE, useTheme} from '../../theme';

export function ThresholdSlider({value, onChange}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  // The slider is uncontrolled: a new `value` prop during a drag makes its thumb jump.
  const [initialValue] = useState(value);

  return (
    <>
      <ListRow label={t('settings.threshold')}>
        <AppText variant="heading">{value}</AppText>
      </ListRow>
      <Slider
        accessibilityLabel={t('settings.threshold')}
        accessibilityValue={{text: String(value)}}
        minimumValue={ALERT_THRESHOLD_RANGE.min}
        maximumValue={ALERT_THRESHOLD_RANGE.max}
        step={1}
        tapToSeek
        value={initialValue}
        minimumTrackTintColor={colors.link}
        maximumTrackTintColor={colors.outline}
        thumbTintColor={colors.link}
        style={styles.slider}
        onValueChange={onChange}
      />
    </>
  );
}

const styles = StyleSheet.create({
  slider: {height: MIN_TOUCH_TARGET_SIZE},
});
