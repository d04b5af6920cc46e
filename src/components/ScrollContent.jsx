import {ScrollView, StyleSheet} from 'react-native';
import {spacing} from '../theme';
import {useContentPadding} from './useContentPadding';

export function ScrollContent({contentStyle, ...scrollViewProps}) {
  const contentPadding = useContentPadding();
  // With the default, a scroll view takes the first tap while the keyboard is open, even a tap
  // inside a BottomSheet that is its descendant.
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[contentPadding, styles.content, contentStyle]}
      {...scrollViewProps}
    />
  );
}

const styles = StyleSheet.create({
  content: {gap: spacing.md},
});
