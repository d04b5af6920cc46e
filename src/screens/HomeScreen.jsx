import Mountain from 'lucide-react-native/icons/mountain';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {Button} from '../components/Button';
import {MessagePanel} from '../components/MessagePanel';
import {Screen} from '../components/Screen';
import {ScrollContent} from '../components/ScrollContent';
import {useOpenAddDestination} from '../components/useOpenAddDestination';
import {selectDestinationIds} from '../store';
import {DestinationList} from './Home/DestinationList';
import {HomeHeader} from './Home/HomeHeader';

export function HomeScreen() {
  const {t} = useTranslation();
  const destinationIds = useSelector(selectDestinationIds);
  const openAddDestination = useOpenAddDestination();

  return (
    <Screen>
      <HomeHeader onAddPress={openAddDestination} />
      {destinationIds.length > 0 ? (
        <DestinationList destinationIds={destinationIds} />
      ) : (
        <ScrollContent>
          <MessagePanel icon={Mountain} title={t('home.empty')}>
            <Button label={t('home.addFirstRoad')} onPress={openAddDestination} />
          </MessagePanel>
        </ScrollContent>
      )}
    </Screen>
  );
}
