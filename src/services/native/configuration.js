import {Platform} from 'react-native';
import Config from 'react-native-config';
import {version as appVersion} from '../../../package.json';

const SUBSCRIPTIONS_URLS = {
  ios: 'https://apps.apple.com/account/subscriptions',
  android: 'https://play.google.com/store/account/subscriptions',
};

/** Reads the values that the native build copied from `.env`. */
export function readConfiguration(defaultApiUrl) {
  const apiUrl = Config.DRYLINE_API_URL || defaultApiUrl;
  if (!apiUrl) {
    throw new Error('DRYLINE_API_URL is not set. Set it in .env and rebuild the native app.');
  }
  return {
    apiUrl: apiUrl.replace(/\/+$/, ''),
    platform: Platform.OS,
    appVersion,
    // Google Maps crashes on mount without a key. iOS uses Apple Maps, which needs none.
    isMapAvailable: Platform.OS === 'ios' || Boolean(Config.GOOGLE_MAPS_API_KEY),
    subscriptionsUrl: SUBSCRIPTIONS_URLS[Platform.OS],
  };
}
