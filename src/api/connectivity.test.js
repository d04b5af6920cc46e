import NetInfo from '@react-native-community/netinfo';
import {watchConnectivity} from './connectivity';

function startWatching() {
  const onChange = jest.fn();
  watchConnectivity('https://api.test/', onChange);
  const [configuration] = NetInfo.configure.mock.lastCall;
  const [emitState] = NetInfo.addEventListener.mock.lastCall;
  return {onChange, configuration, emitState};
}

test("probes the server's own /health route", () => {
  expect(startWatching().configuration.reachabilityUrl).toBe('https://api.test/health');
});

test.each([
  ['application/json', true],
  ['text/html', false],
])('reads a 200 with %s as reachable: %s', async (contentType, expected) => {
  const response = new Response('', {headers: {'Content-Type': contentType}});

  expect(await startWatching().configuration.reachabilityTest(response)).toBe(expected);
});

test.each([
  [{isConnected: true, isInternetReachable: true}, true],
  [{isConnected: true, isInternetReachable: false}, false],
  [{isConnected: false, isInternetReachable: null}, false],
])('reports %j as online: %s', (netInfoState, expected) => {
  const {onChange, emitState} = startWatching();

  emitState(netInfoState);

  expect(onChange.mock.calls).toEqual([[expected]]);
});

test('reports nothing while reachability is unknown', () => {
  const {onChange, emitState} = startWatching();

  emitState({isConnected: true, isInternetReachable: null});

  expect(onChange).not.toHaveBeenCalled();
});
