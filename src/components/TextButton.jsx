import {StyleSheet} from 'react-native';
import {spacing} from '../theme';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

export function TextButton({label, icon, color = 'link', ...touchableProps}) {
  return (
    <Touchable style={styles.button} {...touchableProps}>
      {icon ? <Icon glyph={icon} color={color} size={16} /> : null}
      <AppText variant="bodyStrong" color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
  },
  label: {flexShrink: 1, textAlign: 'center'},
});
