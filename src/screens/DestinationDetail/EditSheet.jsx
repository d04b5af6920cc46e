import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {BottomSheet} from '../../components/BottomSheet';
import {Button} from '../../components/Button';
import {SwitchRow} from '../../components/SwitchRow';
import {TextButton} from '../../components/TextButton';
import {TextField} from '../../components/TextField';
import {editDestination, MAX_NAME_LENGTH, parseName, parseWebcamUrl} from '../../store';
import {DeleteConfirmation} from './DeleteConfirmation';

export function EditSheet({destination, onClose}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const savedWebcamText = destination.webcamUrl ?? '';
  const [nameText, setNameText] = useState(destination.name);
  const [webcamText, setWebcamText] = useState(savedWebcamText);
  const [shaded, setShaded] = useState(destination.shaded);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);

  const parsedName = parseName(nameText);
  const parsedWebcamUrl = parseWebcamUrl(webcamText);
  const hasUnsavedChanges =
    nameText !== destination.name ||
    webcamText !== savedWebcamText ||
    shaded !== destination.shaded;

  const describeError = ({errorCode}) =>
    hasSubmitted && errorCode ? t(`validation.${errorCode}`, {maxLength: MAX_NAME_LENGTH}) : null;

  const cancelDelete = () => setIsConfirmingDelete(false);

  function handleSave() {
    setHasSubmitted(true);
    if (parsedName.errorCode || parsedWebcamUrl.errorCode) {
      return;
    }
    dispatch(
      editDestination(destination.id, {
        name: parsedName.value,
        webcamUrl: parsedWebcamUrl.value,
        shaded,
      }),
    );
    onClose();
  }

  // Both branches render the same BottomSheet instance: iOS cannot swap one modal for another.
  if (isConfirmingDelete) {
    return (
      <BottomSheet title={t('editRoad.deleteTitle')} onClose={cancelDelete}>
        <DeleteConfirmation destination={destination} onCancel={cancelDelete} />
      </BottomSheet>
    );
  }
  return (
    <BottomSheet
      title={t('editRoad.title')}
      hasUnsavedChanges={hasUnsavedChanges}
      onClose={onClose}
    >
      <TextField
        label={t('editRoad.name')}
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
        value={nameText}
        errorMessage={describeError(parsedName)}
        onChangeText={setNameText}
      />
      <TextField
        label={t('editRoad.webcamUrl')}
        placeholder={t('editRoad.webcamPlaceholder')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
        value={webcamText}
        errorMessage={describeError(parsedWebcamUrl)}
        onChangeText={setWebcamText}
      />
      <SwitchRow
        label={t('editRoad.shaded')}
        description={t('editRoad.shadedDescription')}
        isOn={shaded}
        onChange={setShaded}
      />
      <Button label={t('common.save')} onPress={handleSave} />
      <TextButton
        label={t('editRoad.delete')}
        color="danger"
        onPress={() => setIsConfirmingDelete(true)}
      />
    </BottomSheet>
  );
}
