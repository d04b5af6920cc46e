import {useNavigation} from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import {useMemo} from 'react';
import {StyleSheet} from 'react-native';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {createScorePin} from '../../components/ScorePin';
import {Touchable} from '../../components/Touchable';
import {useExternalLinks} from '../../components/useExternalLinks';
import {useLocalization} from '../../components/useLocalization';
import {useServices} from '../../services/ServicesContext';
import {createStyleHook, spacing} from '../../theme';

export function MapThumbnail({destination, day, isStale}) {
  const {t, formatter} = useLocalization();
  const styles = useStyles();
  const navigation = useNavigation();
  const {MapView, configuration} = useServices();
  const {openInMapsApp} = useExternalLinks();
  const pins = useMemo(
    () => [createScorePin({destination, day, isStale}, {t})],
    [destination, day, isStale, t],
  );

  if (!configuration.isMapAvailable) {
    return (
      <Touchable role="link" style={styles.thumbnail} onPress={() => openInMapsApp(destination)}>
        <Icon glyph={MapPin} size={28} />
        <AppText variant="bodyStrong" style={styles.text}>
          {t('map.openInMapsApp')}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {formatter.formatCoordinates(destination)}
        </AppText>
      </Touchable>
    );
  }
  return (
    <Touchable
      aria-label={t('detail.openMap')}
      style={styles.thumbnail}
      onPress={() => navigation.navigate('Map')}
    >
      <MapView pins={pins} isInteractive={false} style={StyleSheet.absoluteFill} />
    </Touchable>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  thumbnail: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: 104,
    padding: spacing.md,
    backgroundColor: colors.control,
  },
  text: {textAlign: 'center'},
}));
