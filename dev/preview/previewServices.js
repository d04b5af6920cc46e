import {version as appVersion} from '../../package.json';
import {PreviewMapView} from './PreviewMapView';
import {PreviewTimePicker} from './PreviewTimePicker';
import {PreviewWebView} from './PreviewWebView';

const BORMIO_POSITION = {lat: 46.468, lon: 10.372};

/** Returns stand-ins for the services that exist only on a phone. */
export function createPreviewServices({apiUrl}) {
  return {
    configuration: {
      apiUrl,
      platform: 'ios',
      appVersion,
      isMapAvailable: true,
      subscriptionsUrl: 'https://example.com/subscriptions',
    },
    location: {getCurrentPosition: async () => BORMIO_POSITION},
    MapView: PreviewMapView,
    WebView: PreviewWebView,
    TimePicker: PreviewTimePicker,
  };
}
