import MapIcon from 'lucide-react-native/icons/map';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {Button} from '../components/Button';
import {MessagePanel} from '../components/MessagePanel';
import {NavigationBar} from '../components/NavigationBar';
import {Screen} from '../components/Screen';
import {ScrollContent} from '../components/ScrollContent';
import {useForecastRefresh} from '../components/useForecastRefresh';
import {useOpenAddDestination} from '../components/useOpenAddDestination';
import {useServices} from '../services/ServicesContext';
import {selectDestinations} from '../store';
import {DestinationMap} from './Map/DestinationMap';
import {MapsAppList} from './Map/MapsAppList';

export function MapScreen() {
  const {t} = useTranslation();
  const {configuration} = useServices();
  const destinations = useSelector(selectDestinations);
  const openAddDestination = useOpenAddDestination();
  useForecastRefresh();

  const MapContent = configuration.isMapAvailable ? DestinationMap : MapsAppList;

  return (
    <Screen>
      <NavigationBar title={t('map.title')} />
      {destinations.length > 0 ? (
        <MapContent destinations={destinations} />
      ) : (
        <ScrollContent>
          <MessagePanel icon={MapIcon} title={t('map.emptyTitle')} message={t('map.emptyMessage')}>
            <Button label={t('home.addFirstRoad')} onPress={openAddDestination} />
          </MessagePanel>
        </ScrollContent>
      )}
    </Screen>
  );
}
