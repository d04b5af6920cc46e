import {View} from 'react-native';
import {createStyleHook, radii, spacing} from '../theme';
import {AppText} from './AppText';
import {playSelectionHaptic} from './haptics';
import {Touchable} from './Touchable';

/** Single choice among `options`, each `{value, label}`. `label` names the group. */
export function SegmentedControl({label, options, value, onChange}) {
  const styles = useStyles();

  function handlePress(option) {
    playSelectionHaptic();
    onChange(option.value);
  }

  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            style={styles.segment}
            onPress={() => handlePress(option)}
          >
            <View style={[styles.pill, isSelected && styles.selectedPill]}>
              <AppText
                variant="bodyStrong"
                color={isSelected ? 'onPrimary' : 'textSecondary'}
                maxFontSizeMultiplier={1.6}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  track: {flexDirection: 'row', borderRadius: radii.full, backgroundColor: colors.control},
  segment: {flex: 1, padding: spacing.xs},
  pill: {flexGrow: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.full},
  selectedPill: {backgroundColor: colors.selected},
}));
