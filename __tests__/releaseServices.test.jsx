// The App with the services of a release build. Only the native modules are mocked.
import {geolocationModule, mockPosition, nativeEnvironment} from '../jest/phoneModules';
import {render, screen} from '@testing-library/react-native';
import {AppRegistry, Platform} from 'react-native';
import {setUpAppTests} from '../jest/appDriver';
import {emitNativeEvent, getNativeView, listNativeViews} from '../jest/nativeViews';
import {findScoredRow, openRoad, pressButton, toggleAlerts} from '../jest/userActions';
import {findRoad} from '../src/catalog';
import {createReleaseServices} from '../src/services/native';

const STELVIO = findRoad('stelvio-pass');

const {devServer, launchApp} = setUpAppTests();

function launchReleaseApp(services = createReleaseServices()) {
  return launchApp({
    scenario: 'overcast',
    roads: [STELVIO.id],
    prepare(fakes) {
      fakes.services = services;
    },
  });
}

beforeEach(() => {
  nativeEnvironment.DRYLINE_API_URL = devServer.url;
});

test('the release entry point registers an app that starts with onboarding', async () => {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  require('../index');
  const [, getComponent] = registerComponent.mock.lastCall;
  const ReleaseApp = getComponent();

  render(<ReleaseApp />);

  expect(await screen.findByRole('button', {name: 'Continue'})).toBeVisible();
});

describe('without providers', () => {
  beforeEach(() => launchReleaseApp());

  test('the alert toggle stays off and says that alerts are unavailable', async () => {
    await openRoad(STELVIO.name);

    await toggleAlerts();

    expect(await screen.findAllByText(/^Alerts aren't available/)).not.toHaveLength(0);
    expect(screen.getByRole('switch', {name: /^Ride day alerts/})).not.toBeChecked();
  });

  test('the paywall says that purchases are unavailable and offers none', async () => {
    await pressButton('Settings');

    await pressButton('Get Premium');

    expect(await screen.findByText(/^Purchases aren't available/)).toBeVisible();
    expect(screen.queryByRole('button', {name: 'Subscribe'})).toBeNull();
  });
});

describe('the map', () => {
  beforeEach(async () => {
    await launchReleaseApp();
    await findScoredRow(STELVIO.name);
  });

  test("shows today's score at the road's position in the thumbnail", async () => {
    await openRoad(STELVIO.name);

    emitNativeEvent('RNMapsMapView', 'onMapReady');

    const marker = getNativeView('RNMapsMarker');
    expect(marker).toHaveTextContent('82');
    expect(marker).toHaveProp('coordinate', {latitude: STELVIO.lat, longitude: STELVIO.lon});
  });

  test('opens the road whose marker is pressed', async () => {
    await pressButton('Map');
    emitNativeEvent('RNMapsMapView', 'onMapReady');

    emitNativeEvent('RNMapsMarker', 'onPress');

    expect(await screen.findByRole('heading', {name: STELVIO.name})).toBeVisible();
  });
});

test('Android without a Maps key links to the maps app and mounts no map', async () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  const services = createReleaseServices();
  platform.restore();
  await launchReleaseApp(services);

  await openRoad(STELVIO.name);

  expect(screen.getByRole('link', {name: /^Open in maps app/})).toBeVisible();
  expect(listNativeViews('RNMapsMapView')).toHaveLength(0);
});

describe('the webcam', () => {
  beforeEach(async () => {
    await launchReleaseApp();
    await openRoad(STELVIO.name);
    await pressButton('Webcam');
  });

  test("replaces the spinner with the road's page", () => {
    emitNativeEvent('RNCWebView', 'onLoadingFinish');

    expect(getNativeView('RNCWebView')).toHaveProp('newSource', {uri: STELVIO.webcamUrl});
    expect(screen.queryByRole('progressbar')).toBeNull();
  });

  test('says "Webcam unavailable" after an HTTP error', () => {
    emitNativeEvent('RNCWebView', 'onHttpError', {statusCode: 503});

    expect(screen.getByText('Webcam unavailable')).toBeVisible();
  });
});

describe('the iOS time picker', () => {
  beforeEach(async () => {
    await launchReleaseApp();
    await pressButton('Settings');
    await pressButton(/^Quiet from/);
    emitNativeEvent('RNDateTimePicker', 'onChange', {timestamp: Date.parse('2026-07-04T21:30Z')});
  });

  test('saves the selected time on "Done"', async () => {
    await pressButton('Done');

    expect(screen.getByRole('button', {name: /^Quiet from/})).toHaveTextContent(/21:30/);
  });

  test('keeps the previous time when it is closed', async () => {
    await pressButton('Close');

    expect(screen.getByRole('button', {name: /^Quiet from/})).toHaveTextContent(/22:00/);
  });
});

describe('the catalogue', () => {
  beforeEach(async () => {
    mockPosition(STELVIO);
    await launchReleaseApp();
    await pressButton('Add a road');
  });

  test('does not request the position before "Near me" is pressed', () => {
    expect(geolocationModule.getCurrentPosition).not.toHaveBeenCalled();
  });

  test('lists the nearest road first after "Near me"', async () => {
    await pressButton('Near me');

    const [firstRow] = await screen.findAllByRole('button', {name: /km away/});
    expect(firstRow).toHaveTextContent(/^Stelvio Pass/);
  });
});
