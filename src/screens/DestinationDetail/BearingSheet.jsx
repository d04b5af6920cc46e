import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {AppText} from '../../components/AppText';
import {BottomSheet} from '../../components/BottomSheet';
import {Button} from '../../components/Button';
import {TextButton} from '../../components/TextButton';
import {TextField} from '../../components/TextField';
import {editDestination, parseBearing} from '../../store';
import {BearingCompass} from './BearingCompass';

export function BearingSheet({destination, onClose}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const savedText = String(destination.bearingDeg ?? '');
  const [text, setText] = useState(savedText);

  const {value = null, errorCode} = parseBearing(text);

  function saveBearing(bearingDeg) {
    dispatch(editDestination(destination.id, {bearingDeg}));
    onClose();
  }

  return (
    <BottomSheet
      title={t('bearing.title')}
      hasUnsavedChanges={text !== savedText}
      onClose={onClose}
    >
      {/* The field comes first, so that it stays above the keyboard on a small phone. */}
      <TextField
        label={t('bearing.field')}
        inputMode="numeric"
        enterKeyHint="done"
        value={text}
        errorMessage={errorCode ? t(`validation.${errorCode}`) : null}
        onChangeText={setText}
      />
      <BearingCompass bearingDeg={value} onChange={bearingDeg => setText(String(bearingDeg))} />
      <AppText variant="caption" color="textSecondary">
        {t('bearing.message')}
      </AppText>
      <Button
        label={t('common.save')}
        disabled={Boolean(errorCode)}
        onPress={() => saveBearing(value)}
      />
      <TextButton label={t('bearing.clear')} onPress={() => saveBearing(null)} />
    </BottomSheet>
  );
}
