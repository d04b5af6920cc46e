// Drives the whole App on React Native's renderer, with the dev fakes, against a real dev server.
import {clearAllMockStorages} from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import {act, configure, render, screen} from '@testing-library/react-native';
import {createElement} from 'react';
import {View} from 'react-native';
import {getLocales} from 'react-native-localize';
import {createDevServices} from '../dev/devServices';
import {createPreviewServices} from '../dev/preview/previewServices';
import {App} from '../src/App';
import {findRoad} from '../src/catalog';
import {decodeRecord} from '../src/store/persistence/storageFormat';
import {setUpDevServer} from './devServer';
import {
  buildCachedForecast,
  buildDestination,
  getStorage,
  NOW_MS,
  seedStorage,
  setAppState,
  setOnline,
} from './storeBuilders';

const STORAGE_WRITE_DELAY_MS = 20;
const readRealTime = Date.now;

configure({asyncUtilTimeout: 15000});

/** Exposes the screen's `url`, `onLoad` and `onError` to the test. */
export const TestWebView = props => createElement(View, {testID: 'web-view', ...props});

/** Builds the saved destination of a catalogue road. */
export function buildSavedRoad(catalogId, overrides) {
  const {id, ...road} = findRoad(catalogId);
  return buildDestination({...road, catalogId: id, ...overrides});
}

export function setPhoneLanguage(languageCode) {
  getLocales.mockReturnValue([{languageCode}]);
}

const waitForStorageWrites = () =>
  act(() => new Promise(resolve => setTimeout(resolve, STORAGE_WRITE_DELAY_MS)));

/** Like setUpDevServer, for tests in which a mounted App shares the server. */
function setUpAppServer() {
  const devServer = setUpDevServer();
  const previousDeviceIds = new Set();

  // A test's last write can reach the server after the next test has reset it.
  afterEach(async () => {
    previousDeviceIds.add(decodeRecord(await getStorage().getItem('deviceId'), 'deviceId'));
  });

  return {
    get url() {
      return devServer.url;
    },
    async listDevices() {
      const devices = await devServer.listDevices();
      return devices.filter(({id}) => !previousDeviceIds.has(id));
    },
    // The App keeps rendering, from timers and responses, while a test awaits one of these calls.
    setState: async changes => act(() => devServer.setState(changes)),
    runAlertJob: async () => act(devServer.runAlertJob),
    listPushes: async () => act(devServer.listPushes),
  };
}

/**
 * Gives each test of the calling file a fresh install, with the clocks of phone and server at
 * 08:00 on Saturday 4 July 2026 in the Alps. Call it at the file's top level.
 */
export function setUpAppTests() {
  const devServer = setUpAppServer();

  beforeEach(async () => {
    clearAllMockStorages();
    jest.clearAllMocks();
    setPhoneLanguage('en');
    await setClock(NOW_MS);
  });

  /** Renders App on the current storage. `prepare({services, controls})` runs first. */
  async function startApp({prepare} = {}) {
    const fakes = createDevServices({
      platformServices: {...createPreviewServices({apiUrl: devServer.url}), WebView: TestWebView},
      devServerUrl: devServer.url,
    });
    await prepare?.(fakes);
    render(createElement(App, {services: fakes.services}));
    await screen.findAllByRole('heading');
    return fakes;
  }

  /** Starts on Home after onboarding. Each of `roads` is a catalogue ID or a destination. */
  async function launchApp({scenario, roads = [], isPremium = false, prepare, ...stored} = {}) {
    await devServer.setState({scenario});
    const destinations = roads.map((road, sortIndex) => ({
      ...(typeof road === 'string' ? buildSavedRoad(road) : road),
      sortIndex,
    }));
    return startApp({
      async prepare(fakes) {
        const purchase = isPremium && {
          entitlement: await fakes.services.billing.purchase('premium.yearly'),
        };
        const profile = {tempUnit: 'C', distanceUnit: 'km', ...stored.profile};
        await seedStorage({...stored, ...purchase, profile, destinations});
        await prepare?.(fakes);
      },
    });
  }

  async function stopApp() {
    await waitForStorageWrites();
    screen.unmount();
  }

  /** Sets the clocks of phone and server to `time`, from which they keep running. */
  async function setClock(time) {
    const offsetMs = new Date(time) - readRealTime();
    Date.now = () => readRealTime() + offsetMs;
    await devServer.setState({now: new Date(time).toISOString()});
  }

  /** Starts with Stelvio Pass and a fresh cache. `forecastOptions` are those of buildForecast. */
  async function launchWithWeather(forecastOptions, launchOptions) {
    const road = buildSavedRoad('stelvio-pass');
    const forecasts = [buildCachedForecast(road, forecastOptions)];
    return launchApp({roads: [road], forecasts, ...launchOptions});
  }

  /** Airplane mode: NetInfo reports it, and every request fails. */
  async function setAirplaneMode(isOn) {
    await devServer.setState({isFailing: isOn});
    await act(async () => setOnline(!isOn));
  }

  /** Starts with no connection from the first frame, and a server that fails every request. */
  async function startInAirplaneMode() {
    await devServer.setState({isFailing: true});
    NetInfo.addEventListener.mockImplementationOnce(listener => {
      listener({isConnected: false, isInternetReachable: false});
      return jest.fn();
    });
    return startApp();
  }

  return {
    devServer,
    startApp,
    startInAirplaneMode,
    launchApp,
    launchWithWeather,
    stopApp,
    setClock,
    setAirplaneMode,
  };
}

export const returnToForeground = () => act(async () => setAppState('active'));
