import {View} from 'react-native';
import {createStyleHook, DarkThemeProvider, radii, spacing} from '../theme';

/** The near-black card that leads a screen. Its children get the dark theme. */
export function InverseCard({style, children, ...viewProps}) {
  const styles = useStyles();
  return (
    <View style={[styles.card, style]} {...viewProps}>
      <DarkThemeProvider>{children}</DarkThemeProvider>
    </View>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  card: {
    marginHorizontal: -spacing.sm,
    borderRadius: radii.hero,
    backgroundColor: colors.surfaceInverse,
    overflow: 'hidden',
  },
}));
