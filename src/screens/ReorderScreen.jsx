import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {GroupedList} from '../components/GroupedList';
import {NavigationBar} from '../components/NavigationBar';
import {Screen} from '../components/Screen';
import {selectDestinations} from '../store';
import {ReorderRow} from './Reorder/ReorderRow';

export function ReorderScreen() {
  const {t} = useTranslation();
  const destinations = useSelector(selectDestinations);

  return (
    <Screen>
      <NavigationBar title={t('reorder.title')} />
      <GroupedList
        data={destinations}
        renderRow={destination => <ReorderRow destination={destination} />}
      />
    </Screen>
  );
}
