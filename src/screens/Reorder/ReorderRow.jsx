import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {playSelectionHaptic} from '../../components/haptics';
import {IconButton} from '../../components/IconButton';
import {ListRow} from '../../components/ListRow';
import {moveDestination, selectCanMoveDestination, selectIsReadOnly} from '../../store';

// Buttons instead of dragging: they work in gloves and with a screen reader.
export const ReorderRow = memo(function ReorderRow({destination}) {
  const {t} = useTranslation();
  const {id, name} = destination;
  const isReadOnly = useSelector(state => selectIsReadOnly(state, id));

  return (
    <ListRow label={name} description={isReadOnly ? t('reorder.readOnly') : null}>
      <MoveButton
        destinationId={id}
        offset={-1}
        icon={ChevronUp}
        label={t('reorder.moveUp', {name})}
      />
      <MoveButton
        destinationId={id}
        offset={1}
        icon={ChevronDown}
        label={t('reorder.moveDown', {name})}
      />
    </ListRow>
  );
});

function MoveButton({destinationId, offset, icon, label}) {
  const dispatch = useDispatch();
  const canMove = useSelector(state => selectCanMoveDestination(state, destinationId, offset));

  function handlePress() {
    playSelectionHaptic();
    dispatch(moveDestination(destinationId, offset));
  }

  return <IconButton icon={icon} label={label} disabled={!canMove} onPress={handlePress} />;
}
