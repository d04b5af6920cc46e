import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {useEffect, useEffectEvent} from 'react';
import {formatPickerTime, parsePickerTime, PICKER_TIME_ZONE} from './pickerTime';

/** Shows the system time dialog while mounted. `value` and the confirmed time are 'HH:mm'. */
export function AndroidTimePicker({value, onConfirm, onCancel}) {
  // Reopening the dialog resets the user's selection, so new callbacks must not rerun the effect.
  const handleValueChange = useEffectEvent(date => onConfirm(formatPickerTime(date)));
  const handleDismiss = useEffectEvent(() => onCancel());

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'time',
      value: parsePickerTime(value),
      timeZoneName: PICKER_TIME_ZONE,
      onValueChange: (_event, date) => handleValueChange(date),
      onDismiss: () => handleDismiss(),
      onError: () => handleDismiss(),
    });
    return () => {
      DateTimePickerAndroid.dismiss('time');
    };
  }, [value]);

  return null;
}
