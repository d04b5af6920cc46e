import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActionRow} from '../components/ActionRow';
import {NavigationBar} from '../components/NavigationBar';
import {RowGroup} from '../components/RowGroup';
import {Screen} from '../components/Screen';
import {ScrollContent} from '../components/ScrollContent';
import {AlertSettings} from './Settings/AlertSettings';
import {DeleteDataSheet} from './Settings/DeleteDataSheet';
import {PremiumSettings} from './Settings/PremiumSettings';
import {RidingStyleSettings} from './Settings/RidingStyleSettings';
import {UnitSettings} from './Settings/UnitSettings';

export function SettingsScreen({navigation}) {
  const {t} = useTranslation();
  const [isDeleteSheetOpen, setIsDeleteSheetOpen] = useState(false);

  return (
    <Screen>
      <NavigationBar title={t('settings.title')} />
      <ScrollContent>
        <RidingStyleSettings />
        <UnitSettings />
        <AlertSettings />
        <PremiumSettings />
        <RowGroup>
          <ActionRow label={t('about.title')} onPress={() => navigation.navigate('About')} />
          <ActionRow
            label={t('deleteData.action')}
            labelColor="danger"
            onPress={() => setIsDeleteSheetOpen(true)}
          />
        </RowGroup>
      </ScrollContent>
      {isDeleteSheetOpen ? <DeleteDataSheet onClose={() => setIsDeleteSheetOpen(false)} /> : null}
    </Screen>
  );
}
