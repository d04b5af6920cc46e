// A screen puts CacheNotice above its scores and LastUpdatedLabel below them. Only one of the two
// shows: the notice while the phone is offline or a forecast is stale, otherwise the label.
import Clock from 'lucide-react-native/icons/clock';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {joinDetails} from '../i18n/descriptions';
import {selectIsOnline, selectIsStale, selectNowMs, selectOldestFetchedAtMs} from '../store';
import {AppText} from './AppText';
import {Notice} from './Notice';
import {useLocalization} from './useLocalization';

function useCacheStatus(destinationIds) {
  const {t, formatter} = useLocalization();
  const nowMs = useSelector(selectNowMs);
  const isOnline = useSelector(selectIsOnline);
  const isAnyStale = useSelector(state => destinationIds.some(id => selectIsStale(state, id)));
  const fetchedAtMs = useSelector(state => selectOldestFetchedAtMs(state, destinationIds));

  const text = joinDetails([
    !isOnline && t('forecast.offline'),
    fetchedAtMs && t('forecast.lastUpdated', {time: formatter.formatTimestamp(fetchedAtMs, nowMs)}),
    isAnyStale && t('forecast.stale'),
  ]);
  return {isOnline, isCurrent: isOnline && !isAnyStale, text};
}

export function CacheNotice({destinationIds}) {
  const {isOnline, isCurrent, text} = useCacheStatus(destinationIds);
  return isCurrent ? null : <Notice icon={isOnline ? Clock : WifiOff} message={text} />;
}

export function LastUpdatedLabel({destinationIds}) {
  const {isCurrent, text} = useCacheStatus(destinationIds);
  return isCurrent && text ? (
    <AppText variant="caption" color="textSecondary" style={styles.label}>
      {text}
    </AppText>
  ) : null;
}

const styles = StyleSheet.create({
  label: {textAlign: 'center'},
});
