import CircleAlert from 'lucide-react-native/icons/circle-alert';
import MapPin from 'lucide-react-native/icons/map-pin';
import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import {useTranslation} from 'react-i18next';
import {findRoad} from '../../catalog';
import {Button} from '../../components/Button';
import {GroupedList} from '../../components/GroupedList';
import {LoadingPanel} from '../../components/LoadingPanel';
import {MessagePanel} from '../../components/MessagePanel';
import {ScrollContent} from '../../components/ScrollContent';
import {useLocalization} from '../../components/useLocalization';
import {describeLocation, joinDetails} from '../../i18n/descriptions';
import {MAX_QUERY_LENGTH} from '../../store';
import {ResultRow} from './ResultRow';
import {usePlaceSearch} from './usePlaceSearch';

const ICON_BY_STATUS = {
  idle: MapPin,
  empty: SearchX,
  offline: WifiOff,
  failed: CircleAlert,
  outOfRange: CircleAlert,
  tooLong: CircleAlert,
};

export function PlaceSearchTab({query, onSelect}) {
  const trimmedQuery = query.trim();
  return trimmedQuery ? (
    <SearchResults query={trimmedQuery} onSelect={onSelect} />
  ) : (
    <StatusMessage status="idle" />
  );
}

function SearchResults({query, onSelect}) {
  const {t} = useTranslation();
  const {result, retrySearch} = usePlaceSearch(query);

  if (!result) {
    return <LoadingPanel label={t('placeSearch.loading')} />;
  }
  if (result.status === 'failed') {
    return (
      <StatusMessage status="failed">
        <Button label={t('common.retry')} onPress={retrySearch} />
      </StatusMessage>
    );
  }
  if (result.status !== 'found') {
    return <StatusMessage status={result.status} />;
  }
  if (result.places.length === 0) {
    return <StatusMessage status="empty" />;
  }
  return (
    <GroupedList
      data={result.places}
      renderRow={place => <PlaceRow place={place} onPress={() => onSelect(place)} />}
    />
  );
}

function PlaceRow({place, onPress}) {
  const {t, formatter} = useLocalization();
  const location = joinDetails([place.region, describeLocation(place, {t, formatter})]);
  return (
    <ResultRow
      name={place.name}
      details={`${location}\n${formatter.formatCoordinates(place)}`}
      road={findRoad(place.catalogId)}
      onPress={onPress}
    />
  );
}

function StatusMessage({status, children}) {
  const {t} = useTranslation();
  return (
    <ScrollContent>
      <MessagePanel
        icon={ICON_BY_STATUS[status]}
        title={t(`placeSearch.${status}.title`)}
        message={t(`placeSearch.${status}.message`, {maxLength: MAX_QUERY_LENGTH})}
      >
        {children}
      </MessagePanel>
    </ScrollContent>
  );
}
