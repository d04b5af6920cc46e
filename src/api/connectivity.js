import NetInfo from '@react-native-community/netinfo';
import axios from 'axios';

/** A captive portal also answers 200, but with HTML. */
async function isHealthResponse(response) {
  return response.ok && /^application\/json/.test(response.headers.get('Content-Type'));
}

/** Calls `onChange(isOnline)` with each known connection state. Returns the unsubscribe function. */
export function watchConnectivity(apiUrl, onChange) {
  // Without this configuration NetInfo probes a Google address.
  NetInfo.configure({
    reachabilityUrl: axios.getUri({baseURL: apiUrl, url: '/health'}),
    reachabilityMethod: 'GET',
    reachabilityTest: isHealthResponse,
  });

  return NetInfo.addEventListener(({isConnected, isInternetReachable}) => {
    // Both fields are null while NetInfo does not know them yet.
    if (isConnected === false || isInternetReachable === false) {
      onChange(false);
    } else if (isInternetReachable) {
      onChange(true);
    }
  });
}
