import {Linking} from 'react-native';
import {useDispatch} from 'react-redux';
import {showToast} from '../store';

/** Returns functions that open another app, with a toast when none handles the link. */
export function useExternalLinks() {
  const dispatch = useDispatch();

  const openUrl = url =>
    Linking.openURL(url).catch(() => dispatch(showToast({code: 'linkFailed'})));

  return {
    openUrl,
    // geo: is Android's scheme; only an Android build can lack the embedded map.
    openInMapsApp: ({lat, lon}) => openUrl(`geo:${lat},${lon}?q=${lat},${lon}`),
  };
}
