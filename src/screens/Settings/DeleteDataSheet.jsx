import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {BottomSheet} from '../../components/BottomSheet';
import {Confirmation} from '../../components/Confirmation';
import {FailureNotice} from '../../components/Notice';
import {deleteAllData} from '../../store';

/** On success the navigator returns to onboarding, which unmounts this sheet. */
export function DeleteDataSheet({onClose}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const [status, setStatus] = useState('idle');

  async function handleConfirm() {
    setStatus('deleting');
    setStatus(await dispatch(deleteAllData()));
  }

  // The sheet stays open during the request, so that a failure cannot go unseen.
  function handleClose() {
    if (status !== 'deleting') {
      onClose();
    }
  }

  return (
    <BottomSheet title={t('deleteData.title')} onClose={handleClose}>
      {status === 'failed' ? <FailureNotice message={t('deleteData.failed')} /> : null}
      <Confirmation
        message={t('deleteData.message')}
        confirmLabel={t('deleteData.confirm')}
        isBusy={status === 'deleting'}
        onConfirm={handleConfirm}
        onCancel={handleClose}
      />
    </BottomSheet>
  );
}
