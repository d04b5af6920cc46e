import {View} from 'react-native';
import {createStyleHook, radii, spacing} from '../theme';
import {AppText} from './AppText';
import {Icon} from './Icon';

export function BenefitRow({icon, title, description}) {
  const styles = useStyles();
  return (
    <View accessible style={styles.row}>
      <View style={styles.iconCircle}>
        <Icon glyph={icon} color="link" />
      </View>
      <View style={styles.texts}>
        <AppText variant="subheading">{title}</AppText>
        <AppText color="textSecondary">{description}</AppText>
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.lg, marginBottom: spacing.xs},
  iconCircle: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.surfaceInverse,
  },
  texts: {flex: 1},
}));
