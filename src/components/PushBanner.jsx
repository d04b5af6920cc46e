import BellRing from 'lucide-react-native/icons/bell-ring';
import X from 'lucide-react-native/icons/x';
import {useTranslation} from 'react-i18next';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useDispatch, useSelector} from 'react-redux';
import {joinLabelParts} from '../i18n/descriptions';
import {dismissPushBanner, openPushBanner, selectPushBanner} from '../store';
import {createStyleHook, spacing} from '../theme';
import {Card} from './Card';
import {IconButton} from './IconButton';
import {ListRow} from './ListRow';
import {Touchable} from './Touchable';
import {useAnnouncement} from './useAnnouncement';

/** Shows a push received in the foreground. It has no timeout, since each alert is sent once. */
export function PushBanner() {
  const {t} = useTranslation();
  const styles = useStyles();
  const dispatch = useDispatch();
  const insets = useSafeAreaInsets();
  const banner = useSelector(selectPushBanner);
  useAnnouncement(banner && joinLabelParts([banner.title, banner.body]));

  if (!banner) {
    return null;
  }
  return (
    <Card testID="push-banner" style={[styles.banner, {top: insets.top + spacing.sm}]}>
      <Touchable style={styles.message} onPress={() => dispatch(openPushBanner())}>
        <ListRow icon={BellRing} label={banner.title} description={banner.body} />
      </Touchable>
      <IconButton
        icon={X}
        label={t('pushBanner.dismiss')}
        onPress={() => dispatch(dismissPushBanner())}
      />
    </Card>
  );
}

const useStyles = createStyleHook(({colors, shadows}) => ({
  banner: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderWidth: 2,
    borderColor: colors.link,
    boxShadow: shadows.overlay,
  },
  message: {flex: 1},
}));
