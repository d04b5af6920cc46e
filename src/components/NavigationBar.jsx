import {useNavigation} from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {MIN_TOUCH_TARGET_SIZE, spacing} from '../theme';
import {AppText} from './AppText';
import {IconButton} from './IconButton';

// The native header cannot draw the round 48-point buttons on both platforms.
export function NavigationBar({title, action}) {
  const {t} = useTranslation();
  const navigation = useNavigation();

  return (
    <View style={styles.bar}>
      <IconButton icon={ChevronLeft} label={t('common.back')} onPress={() => navigation.goBack()} />
      {title ? (
        <AppText
          role="heading"
          variant="subheading"
          numberOfLines={2}
          maxFontSizeMultiplier={1.1}
          style={styles.title}
        >
          {title}
        </AppText>
      ) : null}
      <View style={styles.action}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  title: {flex: 1, textAlign: 'center'},
  action: {width: MIN_TOUCH_TARGET_SIZE},
});
