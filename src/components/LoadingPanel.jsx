import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {spacing, useTheme} from '../theme';
import {AppText} from './AppText';

export function LoadingPanel({label, style}) {
  const {colors} = useTheme();
  return (
    <View accessible role="progressbar" aria-label={label} style={[styles.panel, style]}>
      <ActivityIndicator aria-hidden size="large" color={colors.link} />
      <AppText color="textSecondary" style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.xxxl,
  },
  label: {textAlign: 'center'},
});
