import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {BottomSheet} from '../../src/components/BottomSheet';
import {Button} from '../../src/components/Button';
import {TextField} from '../../src/components/TextField';

const TIME_PATTERN = /^([01]\d|2[0-3]):[0-5]\d$/;

export function PreviewTimePicker({title, value, onConfirm, onCancel}) {
  const {t} = useTranslation();
  const [time, setTime] = useState(value);

  return (
    <BottomSheet title={title} onClose={onCancel}>
      <TextField label="HH:MM" value={time} onChangeText={setTime} />
      <Button
        label={t('common.done')}
        disabled={!TIME_PATTERN.test(time)}
        onPress={() => onConfirm(time)}
      />
    </BottomSheet>
  );
}
