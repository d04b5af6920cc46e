import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import {createStyleHook, radii, spacing} from '../theme';
import {playSelectionHaptic} from './haptics';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

/** A large radio button that lays its children out in a row. */
export function OptionCard({isSelected, onSelect, children}) {
  const styles = useStyles();

  function handlePress() {
    playSelectionHaptic();
    onSelect();
  }

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      style={[styles.card, isSelected && styles.selected]}
      onPress={handlePress}
    >
      {children}
      <Icon
        glyph={isSelected ? CircleCheck : Circle}
        color={isSelected ? 'link' : 'textSecondary'}
        size={24}
      />
    </Touchable>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    minHeight: 64,
    padding: spacing.lg,
    borderWidth: 2,
    borderColor: colors.surfaceInverse,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  selected: {borderColor: colors.link},
}));
