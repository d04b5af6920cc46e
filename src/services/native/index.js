import {Platform} from 'react-native';
import {AndroidTimePicker} from './AndroidTimePicker';
import {readConfiguration} from './configuration';
import {IosTimePicker} from './IosTimePicker';
import {getCurrentPosition} from './location';
import {MapView} from './MapView';
import {unavailableBilling, unavailablePush} from './unavailableProviders';
import {WebView} from './WebView';

/**
 * Builds App's `services` prop for a phone.
 * @param {{defaultApiUrl?: string}} [options] `defaultApiUrl` applies when DRYLINE_API_URL is unset.
 */
export function createReleaseServices({defaultApiUrl} = {}) {
  return {
    configuration: readConfiguration(defaultApiUrl),
    push: unavailablePush,
    billing: unavailableBilling,
    location: {getCurrentPosition},
    MapView,
    WebView,
    TimePicker: Platform.OS === 'ios' ? IosTimePicker : AndroidTimePicker,
  };
}
