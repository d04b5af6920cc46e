import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {spacing} from '../theme';

/** Returns the content style of a screen's list or scroll view, clear of the home bar. */
export function useContentPadding() {
  const {bottom} = useSafeAreaInsets();
  return {flexGrow: 1, paddingHorizontal: spacing.lg, paddingBottom: bottom + spacing.lg};
}
