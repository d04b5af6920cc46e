import Compass from 'lucide-react-native/icons/compass';
import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {ActionRow} from '../../components/ActionRow';
import {BottomSheet} from '../../components/BottomSheet';
import {Notice} from '../../components/Notice';
import {RowGroup} from '../../components/RowGroup';
import {Section} from '../../components/Section';
import {usePaywall} from '../../components/usePaywall';
import {FREE_LIMITS, selectIsReadOnly} from '../../store';
import {AlertToggle} from './AlertToggle';
import {BearingSheet} from './BearingSheet';
import {DeleteConfirmation} from './DeleteConfirmation';
import {EditSheet} from './EditSheet';

export function RoadSettings({destination}) {
  const {t} = useTranslation();
  const openPaywall = usePaywall();
  const isReadOnly = useSelector(state => selectIsReadOnly(state, destination.id));
  const [activeSheet, setActiveSheet] = useState(null);

  const bearingText =
    destination.bearingDeg === null
      ? t('bearing.notSet')
      : t('formats.degrees', {value: destination.bearingDeg});

  const closeSheet = () => setActiveSheet(null);

  return (
    <Section title={t('roadSettings.title')}>
      {isReadOnly ? (
        <>
          <Notice icon={Lock} message={t('notices.readOnly', {...FREE_LIMITS})} />
          <RowGroup>
            <ActionRow icon={Lock} label={t('roadSettings.renew')} onPress={() => openPaywall()} />
            <ActionRow
              icon={Trash}
              label={t('editRoad.delete')}
              labelColor="danger"
              onPress={() => setActiveSheet('delete')}
            />
          </RowGroup>
        </>
      ) : (
        <RowGroup>
          <AlertToggle destination={destination} />
          <ActionRow
            icon={Compass}
            label={t('bearing.title')}
            value={bearingText}
            onPress={() => setActiveSheet('bearing')}
          />
          <ActionRow
            icon={Pencil}
            label={t('roadSettings.edit')}
            onPress={() => setActiveSheet('edit')}
          />
        </RowGroup>
      )}
      {activeSheet === 'bearing' ? (
        <BearingSheet destination={destination} onClose={closeSheet} />
      ) : null}
      {activeSheet === 'edit' ? <EditSheet destination={destination} onClose={closeSheet} /> : null}
      {activeSheet === 'delete' ? (
        <BottomSheet title={t('editRoad.deleteTitle')} onClose={closeSheet}>
          <DeleteConfirmation destination={destination} onCancel={closeSheet} />
        </BottomSheet>
      ) : null}
    </Section>
  );
}
