import X from 'lucide-react-native/icons/x';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useDispatch, useSelector} from 'react-redux';
import {dismissToast, selectToast} from '../store';
import {createStyleHook, radii, spacing} from '../theme';
import {AppText} from './AppText';
import {IconButton} from './IconButton';
import {useAnnouncement} from './useAnnouncement';

const TOAST_DURATION_MS = 4500;

export function ToastHost() {
  const toast = useSelector(selectToast);
  return toast ? <Toast key={toast.id} toast={toast} /> : null;
}

function Toast({toast}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const dispatch = useDispatch();
  const insets = useSafeAreaInsets();
  const message = t(`toasts.${toast.code}`, {...toast.values});
  useAnnouncement(message);

  useEffect(() => {
    if (toast.isPersistent) {
      return undefined;
    }
    const timeout = setTimeout(() => dispatch(dismissToast(toast.id)), TOAST_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [dispatch, toast]);

  return (
    <View
      style={[
        styles.toast,
        !toast.isPersistent && styles.transientToast,
        {bottom: insets.bottom + spacing.lg},
      ]}
    >
      <AppText variant="bodyStrong" color="background" style={styles.message}>
        {message}
      </AppText>
      {toast.isPersistent ? (
        <IconButton
          icon={X}
          label={t('toasts.dismiss')}
          onPress={() => dispatch(dismissToast(toast.id))}
        />
      ) : null}
    </View>
  );
}

const useStyles = createStyleHook(({colors, shadows}) => ({
  toast: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.text,
    boxShadow: shadows.overlay,
  },
  transientToast: {pointerEvents: 'none'},
  message: {flex: 1},
}));
