import {Text} from 'react-native';
import {typography, useTheme} from '../theme';

// Large sizes grow less than body text, as in both systems' own type scales.
const MAX_SCALED_FONT_SIZE = 40;

/** Text in a `variant` of the typography tokens and a `color` of the colour tokens. */
export function AppText({variant = 'body', color = 'text', style, ...textProps}) {
  const {colors} = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_SCALED_FONT_SIZE / typography[variant].fontSize}
      style={[typography[variant], {color: colors[color]}, style]}
      {...textProps}
    />
  );
}
