import {View} from 'react-native';
import {createStyleHook, radii, spacing} from '../theme';
import {AppText} from './AppText';
import {Icon} from './Icon';

/** Empty or error state. `children` is the button that says what to do next. */
export function MessagePanel({icon, title, message, children}) {
  const styles = useStyles();
  return (
    <View style={styles.panel}>
      <View style={styles.iconCircle}>
        <Icon glyph={icon} color="link" size={32} />
      </View>
      <AppText role="heading" variant="heading" style={styles.text}>
        {title}
      </AppText>
      {message ? (
        <AppText color="textSecondary" style={styles.text}>
          {message}
        </AppText>
      ) : null}
      {children ? <View style={styles.action}>{children}</View> : null}
    </View>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  panel: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xxxl,
  },
  iconCircle: {
    marginBottom: spacing.sm,
    padding: spacing.xl,
    borderRadius: radii.full,
    backgroundColor: colors.control,
  },
  text: {maxWidth: '100%', textAlign: 'center'},
  action: {minWidth: 180, maxWidth: '100%', marginTop: spacing.md},
}));
