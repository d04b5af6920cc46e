import {StyleSheet} from 'react-native';
import {describeScore, joinLabelParts} from '../i18n/descriptions';
import {MIN_TOUCH_TARGET_SIZE} from '../theme';
import {ScoreBadge} from './ScoreBadge';
import {useBandColors} from './useBandColors';

/** Returns the MapView pin of `destination`. `day` is missing until a forecast is cached. */
export function createScorePin({destination, day, isStale}, {t}) {
  const {id, name, lat, lon} = destination;
  const score = day ? describeScore(day, {t}) : t('day.noScore');
  return {
    id,
    lat,
    lon,
    label: joinLabelParts([name, score]),
    marker: <ScorePin day={day} isStale={isStale} />,
  };
}

function ScorePin({day, isStale}) {
  const {fill} = useBandColors(day?.band, isStale);
  return (
    <ScoreBadge
      day={day}
      isStale={isStale}
      textVariant="bodyStrong"
      maxFontSizeMultiplier={1.2}
      style={[styles.pin, {borderColor: fill}]}
    />
  );
}

const styles = StyleSheet.create({
  // Android draws a marker into a bitmap, which needs a fixed size.
  pin: {
    flexDirection: 'column',
    gap: 0,
    width: MIN_TOUCH_TARGET_SIZE,
    height: MIN_TOUCH_TARGET_SIZE,
    paddingHorizontal: 0,
    borderWidth: 3,
  },
});
