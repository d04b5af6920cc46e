import {Children} from 'react';
import {View} from 'react-native';
import {createStyleHook, spacing} from '../theme';
import {Card} from './Card';

/** A card of rows with a divider between each two. */
export function RowGroup({children}) {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      {Children.toArray(children).map((row, index) => (
        <View key={row.key} style={index > 0 ? styles.divided : null}>
          {row}
        </View>
      ))}
    </Card>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  card: {paddingHorizontal: spacing.lg},
  divided: {borderTopWidth: 1, borderTopColor: colors.divider},
}));
