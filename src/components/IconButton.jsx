import {createStyleHook, radii} from '../theme';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

/** Round button whose `label` is for screen readers only. */
export function IconButton({icon, label, isProminent = false, ...touchableProps}) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, isProminent && styles.prominent]}
      {...touchableProps}
    >
      <Icon glyph={icon} color={isProminent ? 'onPrimary' : 'text'} />
    </Touchable>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.control,
  },
  prominent: {backgroundColor: colors.selected},
}));
