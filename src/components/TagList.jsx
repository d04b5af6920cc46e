import {StyleSheet, View} from 'react-native';
import {spacing} from '../theme';
import {Tag} from './Tag';

export function TagList({labels}) {
  if (labels.length === 0) {
    return null;
  }
  return (
    <View style={styles.tags}>
      {labels.map(label => (
        <Tag key={label} label={label} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tags: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginVertical: 2},
});
