import MapIcon from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import {ActionRow} from '../../components/ActionRow';
import {GroupedList} from '../../components/GroupedList';
import {MessagePanel} from '../../components/MessagePanel';
import {useExternalLinks} from '../../components/useExternalLinks';
import {useLocalization} from '../../components/useLocalization';

/** Replaces the map in an Android build without a Maps key, where mounting one would crash. */
export function MapsAppList({destinations}) {
  const {t, formatter} = useLocalization();
  const {openInMapsApp} = useExternalLinks();

  return (
    <GroupedList
      data={destinations}
      renderRow={destination => (
        <ActionRow
          role="link"
          icon={MapPin}
          label={destination.name}
          description={formatter.formatCoordinates(destination)}
          onPress={() => openInMapsApp(destination)}
        />
      )}
      ListHeaderComponent={
        <MessagePanel
          icon={MapIcon}
          title={t('map.openInMapsApp')}
          message={t('map.externalMessage')}
        />
      }
    />
  );
}
