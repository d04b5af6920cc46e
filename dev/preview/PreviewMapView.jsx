import {Fragment, useState} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';
import Svg, {Line, Text} from 'react-native-svg';

const PIN_RADIUS = 24;
const EDGE_PADDING = 40;
const MIN_SPAN_DEG = 0.1;
const MIN_GRID_SPACING = 60;
const GRID_STEPS_DEG = [0.02, 0.05, 0.1, 0.25, 0.5, 1, 2, 5, 10, 30, 90];
const LINE_PROPS = {stroke: '#24484D'};
const LABEL_PROPS = {fill: '#8FB3B8', fontSize: 10, fontFamily: 'system-ui'};

function computeExtent(values) {
  const [min, max] = [Math.min(...values), Math.max(...values)];
  return {center: (min + max) / 2, span: Math.max(max - min, MIN_SPAN_DEG)};
}

/** Maps degrees to pixels along an axis of `length` pixels, and lists its grid lines. */
function createAxis({center, length, pixelsPerDegree}) {
  const step = GRID_STEPS_DEG.find(degrees => degrees * pixelsPerDegree >= MIN_GRID_SPACING);
  const firstLineIndex = Math.ceil((center - length / 2 / pixelsPerDegree) / step);
  const lineCount = Math.ceil(length / pixelsPerDegree / step);
  return {
    project: degrees => length / 2 + (degrees - center) * pixelsPerDegree,
    gridLines: Array.from({length: lineCount}, (_, index) =>
      Number(((firstLineIndex + index) * step).toFixed(2)),
    ),
  };
}

/** Returns the equirectangular axes that fit `pins` into `width` × `height`. */
function fitAxes(pins, {width, height}) {
  const lat = computeExtent(pins.map(pin => pin.lat));
  const lon = computeExtent(pins.map(pin => pin.lon));
  const lonScale = Math.cos((lat.center * Math.PI) / 180);
  const pixelsPerDegree = Math.min(
    (height - 2 * EDGE_PADDING) / lat.span,
    (width - 2 * EDGE_PADDING) / (lon.span * lonScale),
  );
  return {
    latAxis: createAxis({center: lat.center, length: height, pixelsPerDegree}),
    lonAxis: createAxis({
      center: lon.center,
      length: width,
      pixelsPerDegree: pixelsPerDegree * lonScale,
    }),
  };
}

export function PreviewMapView({pins, isInteractive, onPinPress, style}) {
  const [size, setSize] = useState({width: 390, height: 390});
  const {latAxis, lonAxis} = fitAxes(pins, size);
  const projectLon = lonAxis.project;
  const projectLat = lat => size.height - latAxis.project(lat);

  return (
    <View
      aria-hidden={!isInteractive}
      style={[styles.panel, !isInteractive && styles.thumbnail, style]}
      // A covered screen is laid out at zero size in the browser.
      onLayout={({nativeEvent: {layout}}) => layout.width > 0 && setSize(layout)}
    >
      <Svg style={StyleSheet.absoluteFill} width={size.width} height={size.height}>
        {latAxis.gridLines.map(lat => (
          <Fragment key={lat}>
            <Line {...LINE_PROPS} x2={size.width} y1={projectLat(lat)} y2={projectLat(lat)} />
            <Text {...LABEL_PROPS} x={16} y={projectLat(lat) - 4}>{`${lat}°`}</Text>
          </Fragment>
        ))}
        {lonAxis.gridLines.map(lon => (
          <Fragment key={lon}>
            <Line {...LINE_PROPS} y2={size.height} x1={projectLon(lon)} x2={projectLon(lon)} />
            <Text {...LABEL_PROPS} x={projectLon(lon) + 4} y={size.height - 4}>{`${lon}°`}</Text>
          </Fragment>
        ))}
      </Svg>
      {pins.map(({id, lat, lon, label, marker}) => (
        <Pressable
          key={id}
          aria-label={label}
          disabled={!isInteractive}
          style={[
            styles.pin,
            {left: projectLon(lon) - PIN_RADIUS, top: projectLat(lat) - PIN_RADIUS},
          ]}
          onPress={() => onPinPress(id)}
        >
          {marker}
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {backgroundColor: '#143236', overflow: 'hidden'},
  thumbnail: {pointerEvents: 'none'},
  pin: {position: 'absolute'},
});
