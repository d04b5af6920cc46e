import {useTranslation} from 'react-i18next';
import {AppText} from './AppText';
import {Button} from './Button';

/** Content of a BottomSheet that asks before a destructive action. */
export function Confirmation({message, confirmLabel, cancelLabel, isBusy, onConfirm, onCancel}) {
  const {t} = useTranslation();
  return (
    <>
      <AppText color="textSecondary">{message}</AppText>
      <Button variant="danger" label={confirmLabel} isBusy={isBusy} onPress={onConfirm} />
      <Button
        variant="secondary"
        label={cancelLabel ?? t('common.cancel')}
        disabled={isBusy}
        onPress={onCancel}
      />
    </>
  );
}
