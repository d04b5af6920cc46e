import {Pressable, StyleSheet} from 'react-native';
import {MIN_TOUCH_TARGET_SIZE} from '../theme';

/** Base of every control: a glove-sized target that dims when pressed or disabled. */
export function Touchable({role = 'button', disabled = false, style, ...pressableProps}) {
  return (
    <Pressable
      role={role}
      disabled={disabled}
      style={({pressed}) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: {minHeight: MIN_TOUCH_TARGET_SIZE, minWidth: MIN_TOUCH_TARGET_SIZE},
  pressed: {opacity: 0.65},
  disabled: {opacity: 0.45},
});
