import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import Svg, {Circle, G, Line, Polygon} from 'react-native-svg';
import {AppText} from '../../components/AppText';
import {useTheme} from '../../theme';

const RADIUS = 96;
const LABEL_RADIUS = 80;
const LABEL_SIZE = 24;
const ROAD_RADIUS = 48;
const DRAG_STEP_DEG = 5;
const COMPASS_POINTS_DEG = [0, 90, 180, 270];

/** Returns the bearing from the compass centre to a touch, in steps of DRAG_STEP_DEG. */
function computeTouchBearing({x, y}) {
  const angleDeg = (Math.atan2(x - RADIUS, RADIUS - y) * 180) / Math.PI;
  return (Math.round(angleDeg / DRAG_STEP_DEG) * DRAG_STEP_DEG + 360) % 360;
}

function computeLabelPosition(angleDeg) {
  const angle = (angleDeg * Math.PI) / 180;
  return {
    left: RADIUS + LABEL_RADIUS * Math.sin(angle) - LABEL_SIZE / 2,
    top: RADIUS - LABEL_RADIUS * Math.cos(angle) - LABEL_SIZE / 2,
  };
}

/** Draws the road at `bearingDeg` (nullable); a tap or drag turns it. */
export function BearingCompass({bearingDeg, onChange}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const handleTouch = touch => onChange(computeTouchBearing(touch));
  const gesture = useCompetingGestures(
    usePanGesture({testID: 'compass-drag', minDistance: 2, onUpdate: handleTouch}),
    useTapGesture({onActivate: handleTouch}),
  );

  const roadLine = {x1: 0, x2: 0, y1: ROAD_RADIUS, y2: -ROAD_RADIUS};

  return (
    <GestureDetector gesture={gesture}>
      {/* Screen readers use the text field, which holds the same value. */}
      <View aria-hidden collapsable={false} testID="bearing-compass" style={styles.compass}>
        <Svg width={2 * RADIUS} height={2 * RADIUS}>
          <G transform={`translate(${RADIUS} ${RADIUS}) rotate(${bearingDeg ?? 0})`}>
            <Circle r={RADIUS} fill={colors.control} />
            <Circle r={2 * LABEL_RADIUS - RADIUS} fill={colors.surface} />
            {bearingDeg === null ? (
              <Circle r={4} fill={colors.textSecondary} />
            ) : (
              <>
                <Line {...roadLine} stroke={colors.primary} strokeWidth={16} />
                <Line {...roadLine} stroke={colors.onPrimary} strokeWidth={2} strokeDasharray="8" />
                <Polygon points="-16,-44 16,-44 0,-62" fill={colors.primary} />
              </>
            )}
          </G>
        </Svg>
        {COMPASS_POINTS_DEG.map(angleDeg => (
          <View key={angleDeg} style={[styles.label, computeLabelPosition(angleDeg)]}>
            <AppText variant="captionStrong" maxFontSizeMultiplier={1.3}>
              {t(`bearing.compassPoints.${angleDeg}`)}
            </AppText>
          </View>
        ))}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  compass: {alignSelf: 'center'},
  label: {
    position: 'absolute',
    width: LABEL_SIZE,
    height: LABEL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
