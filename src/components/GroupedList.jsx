import {FlatList, View} from 'react-native';
import {createStyleHook, radii, spacing} from '../theme';
import {useContentPadding} from './useContentPadding';

/** Virtualized counterpart of RowGroup: `renderRow(item)` for each item of `data`, as one card. */
export function GroupedList({data, renderRow, ...listProps}) {
  const styles = useStyles();
  const contentPadding = useContentPadding();

  function renderItem({item, index}) {
    const isFirst = index === 0;
    const isLast = index === data.length - 1;
    return (
      <View style={[styles.cell, isFirst && styles.firstCell, isLast && styles.lastCell]}>
        {isFirst ? null : <View style={styles.divider} />}
        {renderRow(item)}
      </View>
    );
  }

  return (
    <FlatList
      data={data}
      renderItem={renderItem}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      windowSize={7}
      contentContainerStyle={contentPadding}
      {...listProps}
    />
  );
}

const useStyles = createStyleHook(({colors}) => ({
  cell: {paddingHorizontal: spacing.lg, backgroundColor: colors.surface},
  firstCell: {borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card},
  lastCell: {borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card},
  divider: {height: 1, backgroundColor: colors.divider},
}));
