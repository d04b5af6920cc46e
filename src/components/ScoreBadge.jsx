import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {radii, spacing} from '../theme';
import {AppText} from './AppText';
import {HazardMarker} from './HazardMarker';
import {useBandColors} from './useBandColors';

/** A day's score on its band's colour, with the hazard marker. `day` may be missing. */
export function ScoreBadge({
  day,
  isStale,
  textVariant = 'captionStrong',
  maxFontSizeMultiplier = 2,
  style,
}) {
  const {t} = useTranslation();
  const {badge, onBadge} = useBandColors(day?.band, isStale);

  return (
    <View style={[styles.badge, {backgroundColor: badge}, style]}>
      <AppText
        variant={textVariant}
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        style={[styles.numeral, {color: onBadge}]}
      >
        {day?.score ?? t('day.noScoreSymbol')}
      </AppText>
      {day ? <HazardMarker day={day} color={onBadge} size={12} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    minWidth: 32,
    minHeight: 24,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.full,
  },
  numeral: {fontWeight: '800'},
});
