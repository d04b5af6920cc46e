import {StyleSheet, View} from 'react-native';
import {radii, spacing} from '../theme';
import {AppText} from './AppText';
import {useBandColors} from './useBandColors';

/** Short label on the colour of `band`, or on grey without one. */
export function Tag({label, icon: Glyph, band, isStale}) {
  const {badge, onBadge} = useBandColors(band, isStale);
  return (
    <View style={[styles.tag, {backgroundColor: badge}]}>
      {Glyph ? <Glyph color={onBadge} size={12} strokeWidth={2.5} /> : null}
      <AppText variant="footnote" style={[styles.label, {color: onBadge}]}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.cell,
  },
  label: {flexShrink: 1, fontWeight: '700'},
});
