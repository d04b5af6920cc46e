import {View} from 'react-native';
import {createStyleHook, radii} from '../theme';

export function Card({style, ...viewProps}) {
  const styles = useStyles();
  return <View style={[styles.card, style]} {...viewProps} />;
}

const useStyles = createStyleHook(({colors, shadows}) => ({
  card: {borderRadius: radii.card, backgroundColor: colors.surface, boxShadow: shadows.card},
}));
