import {View} from 'react-native';
import {useTheme} from '../theme';

/** Draws a Lucide `glyph` in a colour token. Decorative: its control carries the label. */
export function Icon({glyph: Glyph, color = 'text', size = 20}) {
  const {colors} = useTheme();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} />
    </View>
  );
}
