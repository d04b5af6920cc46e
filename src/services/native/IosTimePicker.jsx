import DateTimePicker from '@react-native-community/datetimepicker';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {BottomSheet} from '../../components/BottomSheet';
import {Button} from '../../components/Button';
import {useTheme} from '../../theme';
import {formatPickerTime, parsePickerTime, PICKER_TIME_ZONE} from './pickerTime';

/** Shows the time spinner in a bottom sheet. `value` and the confirmed time are 'HH:mm'. */
export function IosTimePicker({title, value, onConfirm, onCancel}) {
  const {t} = useTranslation();
  const {isDark} = useTheme();
  const [selectedDate, setSelectedDate] = useState(() => parsePickerTime(value));

  return (
    <BottomSheet title={title} onClose={onCancel}>
      <DateTimePicker
        mode="time"
        display="spinner"
        value={selectedDate}
        timeZoneName={PICKER_TIME_ZONE}
        themeVariant={isDark ? 'dark' : 'light'}
        onValueChange={(_event, date) => setSelectedDate(date)}
        style={styles.spinner}
      />
      <Button label={t('common.done')} onPress={() => onConfirm(formatPickerTime(selectedDate))} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  spinner: {alignSelf: 'center'},
});
