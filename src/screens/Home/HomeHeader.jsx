import {useNavigation} from '@react-navigation/native';
import MapIcon from 'lucide-react-native/icons/map';
import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {IconButton} from '../../components/IconButton';
import {spacing, useIsCompactLayout} from '../../theme';

export function HomeHeader({onAddPress}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isCompactLayout = useIsCompactLayout();

  return (
    <View style={styles.header}>
      <AppText
        role="heading"
        variant={isCompactLayout ? 'title' : 'largeTitle'}
        maxFontSizeMultiplier={1}
        style={styles.title}
      >
        {t('home.title')}
      </AppText>
      <IconButton
        icon={MapIcon}
        label={t('map.title')}
        onPress={() => navigation.navigate('Map')}
      />
      <IconButton
        icon={Settings}
        label={t('settings.title')}
        onPress={() => navigation.navigate('Settings')}
      />
      <IconButton isProminent icon={Plus} label={t('home.addRoad')} onPress={onAddPress} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  title: {flex: 1},
});
