import '../../../jest/phoneModules';
import {render, screen} from '@testing-library/react-native';
import {Text} from 'react-native';
import NativeMapView, {Marker} from 'react-native-maps';
import {emitNativeEvent, getNativeView} from '../../../jest/nativeViews';
import {computeBoundingRegion} from './mapRegion';
import {MapView} from './MapView';

const animateToRegion = jest.spyOn(NativeMapView.prototype, 'animateToRegion').mockImplementation();
const redrawMarker = jest.spyOn(Marker.prototype, 'redraw').mockImplementation();

function buildPin({id = 'stelvio', lat = 46.53, score = 90} = {}) {
  return {id, lat, lon: 10.45, label: `${id}, ${score}`, marker: <Text>{score}</Text>};
}

function emitLayout() {
  emitNativeEvent('RNMapsMapView', 'onLayout', {layout: {width: 390, height: 600}});
}

function renderReadyMap(props) {
  render(<MapView pins={[buildPin()]} isInteractive {...props} />);
  emitLayout();
  emitNativeEvent('RNMapsMapView', 'onMapReady');
  jest.clearAllMocks();
}

beforeEach(() => jest.clearAllMocks());

test('a map that is ready before its layout is fitted only after the layout', () => {
  const pins = [buildPin()];
  render(<MapView pins={pins} isInteractive />);

  emitNativeEvent('RNMapsMapView', 'onMapReady');
  expect(animateToRegion).not.toHaveBeenCalled();

  emitLayout();
  expect(animateToRegion).toHaveBeenCalledWith(computeBoundingRegion(pins), 0);
});

test('a new pin fits the map again', () => {
  const pins = [buildPin(), buildPin({id: 'gavia', lat: 46.34})];
  renderReadyMap();

  screen.rerender(<MapView pins={pins} isInteractive />);

  expect(animateToRegion).toHaveBeenCalledWith(computeBoundingRegion(pins), 0);
});

test('a new score does not move the camera', () => {
  renderReadyMap();

  screen.rerender(<MapView pins={[buildPin({score: 55})]} isInteractive />);

  expect(animateToRegion).not.toHaveBeenCalled();
});

test('a new score redraws the marker', () => {
  renderReadyMap();

  screen.rerender(<MapView pins={[buildPin({score: 55})]} isInteractive />);

  expect(redrawMarker).toHaveBeenCalledTimes(1);
});

test("a marker has the pin's label as its title", () => {
  renderReadyMap();

  expect(getNativeView('RNMapsMarker')).toHaveProp('title', 'stelvio, 90');
});

test("a press on a marker reports the pin's ID", () => {
  const onPinPress = jest.fn();
  renderReadyMap({onPinPress});

  emitNativeEvent('RNMapsMarker', 'onPress');

  expect(onPinPress).toHaveBeenCalledWith('stelvio');
});

test('a thumbnail uses the dark map style', () => {
  renderReadyMap({isInteractive: false});

  expect(getNativeView('RNMapsMapView')).toHaveProp('userInterfaceStyle', 'dark');
});

test('a thumbnail leaves touches to its parent', () => {
  renderReadyMap({isInteractive: false});

  expect(screen.root).toHaveProp('pointerEvents', 'none');
});
