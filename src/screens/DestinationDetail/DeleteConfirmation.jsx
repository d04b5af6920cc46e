import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {Confirmation} from '../../components/Confirmation';
import {deleteDestination} from '../../store';

export function DeleteConfirmation({destination, onCancel}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();

  function handleConfirm() {
    // Screens further down the stack may show the same destination.
    navigation.popToTop();
    dispatch(deleteDestination(destination.id));
  }

  return (
    <Confirmation
      message={t('editRoad.deleteMessage', {name: destination.name})}
      confirmLabel={t('editRoad.confirmDelete')}
      onConfirm={handleConfirm}
      onCancel={onCancel}
    />
  );
}
