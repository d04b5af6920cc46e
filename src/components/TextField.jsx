import {TextInput, View} from 'react-native';
import {createStyleHook, radii, spacing, typography, useTheme} from '../theme';
import {AppText} from './AppText';
import {useAnnouncement} from './useAnnouncement';

export function TextField({label, errorMessage, ...inputProps}) {
  const styles = useStyles();
  const {colors} = useTheme();
  useAnnouncement(errorMessage);

  return (
    <View style={styles.field}>
      <AppText aria-hidden variant="overline" color="textSecondary">
        {label}
      </AppText>
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.textSecondary}
        style={[styles.input, errorMessage && styles.invalidInput]}
        {...inputProps}
      />
      {errorMessage ? (
        <AppText variant="captionStrong" color="danger">
          {errorMessage}
        </AppText>
      ) : null}
    </View>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  field: {gap: spacing.sm},
  input: {
    minHeight: 52,
    paddingHorizontal: spacing.lg,
    borderWidth: 2,
    borderColor: colors.divider,
    borderRadius: radii.card,
    backgroundColor: colors.background,
    color: colors.text,
    fontSize: typography.subheading.fontSize,
  },
  invalidInput: {borderColor: colors.danger},
}));
