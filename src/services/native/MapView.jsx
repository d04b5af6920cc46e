import {useEffect, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import NativeMapView, {Marker} from 'react-native-maps';
import {computeBoundingRegion} from './mapRegion';

const CENTER_ANCHOR = {x: 0.5, y: 0.5};

/** Map fitted to `pins`. Without `isInteractive` it is a dark thumbnail that ignores touches. */
export function MapView({pins, isInteractive, onPinPress, style}) {
  const mapRef = useRef(null);
  const [isMapReady, setIsMapReady] = useState(false);
  const [hasSize, setHasSize] = useState(false);

  const region = computeBoundingRegion(pins);
  const {latitude, longitude, latitudeDelta, longitudeDelta} = region ?? {};
  const canFit = isMapReady && hasSize && pins.length > 0;

  // Android drops the span of `initialRegion` if the map is ready before its layout. Depending on
  // the numbers, not on `pins`, keeps the user's camera position when only a score changes.
  useEffect(() => {
    if (canFit) {
      mapRef.current.animateToRegion({latitude, longitude, latitudeDelta, longitudeDelta}, 0);
    }
  }, [canFit, latitude, longitude, latitudeDelta, longitudeDelta]);

  function handleLayout({nativeEvent: {layout}}) {
    setHasSize(layout.width > 0 && layout.height > 0);
  }

  return (
    <View
      style={style}
      pointerEvents={isInteractive ? 'auto' : 'none'}
      aria-hidden={!isInteractive}
    >
      <NativeMapView
        ref={mapRef}
        style={StyleSheet.absoluteFill}
        initialRegion={region}
        userInterfaceStyle={isInteractive ? undefined : 'dark'}
        moveOnMarkerPress={false}
        pitchEnabled={false}
        rotateEnabled={false}
        toolbarEnabled={false}
        onLayout={handleLayout}
        onMapReady={() => setIsMapReady(true)}
      >
        {pins.map(pin => (
          <PinMarker key={pin.id} pin={pin} onPress={() => onPinPress?.(pin.id)} />
        ))}
      </NativeMapView>
    </View>
  );
}

function PinMarker({pin, onPress}) {
  const markerRef = useRef(null);

  // Android shows a bitmap of the children, and does not refresh it when their text or colour changes.
  useEffect(() => {
    markerRef.current.redraw();
  }, [pin.marker]);

  // Screen readers announce `title`: neither native map reads a marker's accessibility props.
  return (
    <Marker
      ref={markerRef}
      coordinate={{latitude: pin.lat, longitude: pin.lon}}
      anchor={CENTER_ANCHOR}
      title={pin.label}
      onPress={onPress}
      onCalloutPress={onPress}
    >
      <View collapsable={false}>{pin.marker}</View>
    </Marker>
  );
}
