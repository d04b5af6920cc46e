import {ActivityIndicator, StyleSheet} from 'react-native';
import {radii, spacing, useTheme} from '../theme';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

const COLORS_BY_VARIANT = {
  primary: {background: 'primary', foreground: 'onPrimary'},
  secondary: {background: 'control', foreground: 'text'},
  selected: {background: 'selected', foreground: 'onPrimary'},
  danger: {background: 'danger', foreground: 'surface'},
};

/** Pill button. While `isBusy` it shows a spinner and ignores presses. */
export function Button({
  label,
  icon,
  variant = 'primary',
  isSmall = false,
  isBusy = false,
  ...touchableProps
}) {
  const {colors} = useTheme();
  const {background, foreground} = COLORS_BY_VARIANT[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isBusy}
      style={[styles.button, !isSmall && styles.large, {backgroundColor: colors[background]}]}
      {...touchableProps}
    >
      {isBusy ? <ActivityIndicator color={colors[foreground]} /> : null}
      {icon && !isBusy ? <Icon glyph={icon} color={foreground} size={18} /> : null}
      <AppText variant="bodyStrong" color={foreground} style={styles.label}>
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
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.full,
  },
  large: {minHeight: 56, paddingHorizontal: spacing.xxl},
  label: {flexShrink: 1, textAlign: 'center'},
});
