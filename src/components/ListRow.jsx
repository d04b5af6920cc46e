import {StyleSheet, View} from 'react-native';
import {spacing, useIsCompactLayout} from '../theme';
import {AppText} from './AppText';
import {Icon} from './Icon';

/** Layout of a row: icon, label over description, then `children` at the trailing edge. */
export function ListRow({icon, label, labelColor, description, children}) {
  const isCompactLayout = useIsCompactLayout();
  return (
    <View style={styles.row}>
      {icon && !isCompactLayout ? <Icon glyph={icon} color="textSecondary" /> : null}
      <View style={styles.texts}>
        <AppText variant="bodyStrong" color={labelColor}>
          {label}
        </AppText>
        {description ? (
          <AppText variant="caption" color="textSecondary">
            {description}
          </AppText>
        ) : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 52,
    paddingVertical: spacing.sm,
  },
  texts: {flex: 1},
});
