import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {View} from 'react-native';
import {createStyleHook, radii, spacing} from '../theme';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {useAnnouncement} from './useAnnouncement';

/** A message on a grey panel, or on an amber one when `isWarning`. */
export function Notice({icon = TriangleAlert, message, isWarning = false}) {
  const styles = useStyles();
  const color = isWarning ? 'warning' : 'text';
  return (
    <View style={[styles.notice, isWarning && styles.warning]}>
      <Icon glyph={icon} color={color} />
      <AppText variant={isWarning ? 'bodyStrong' : 'caption'} color={color} style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

/** Notice of an action that just failed; a screen reader speaks it at once. */
export function FailureNotice({message}) {
  useAnnouncement(message);
  return <Notice isWarning message={message} />;
}

const useStyles = createStyleHook(({colors}) => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.control,
  },
  warning: {backgroundColor: colors.warningTint},
  message: {flex: 1},
}));
