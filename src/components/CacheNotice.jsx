import Clock from 'lucide-react-native/icons/clock';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {selectIsOnline, selectIsStale} from '../store';
import {Notice} from './Notice';

/** Explains why the scores of `destinationIds` are not current, if they are not. */
export function CacheNotice({destinationIds}) {
  const {t} = useTranslation();
  const isOnline = useSelector(selectIsOnline);
  const isAnyStale = useSelector(state => destinationIds.some(id => selectIsStale(state, id)));

  if (!isOnline) {
    return <Notice icon={WifiOff} message={t('forecast.offline')} />;
  }
  return isAnyStale ? <Notice icon={Clock} message={t('forecast.stale')} /> : null;
}
