import {useIsFocused} from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import InfinityIcon from 'lucide-react-native/icons/infinity';
import X from 'lucide-react-native/icons/x';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {AppText} from '../components/AppText';
import {BenefitRow} from '../components/BenefitRow';
import {IconButton} from '../components/IconButton';
import {Screen} from '../components/Screen';
import {ScrollContent} from '../components/ScrollContent';
import {TextButton} from '../components/TextButton';
import {useRestorePurchase} from '../components/useRestorePurchase';
import {FORECAST_DAY_COUNT, FREE_LIMITS, selectIsPremium} from '../store';
import {spacing} from '../theme';
import {ProductOffer} from './Paywall/ProductOffer';

const ICON_BY_BENEFIT = {forecast: CalendarDays, roads: InfinityIcon, alerts: Bell};

export function PaywallScreen({navigation}) {
  const {t} = useTranslation();
  const isFocused = useIsFocused();
  const isPremium = useSelector(selectIsPremium);
  const {isRestoring, restorePurchase} = useRestorePurchase();

  useEffect(() => {
    if (isPremium && isFocused) {
      navigation.goBack();
    }
  }, [isPremium, isFocused, navigation]);

  return (
    <Screen>
      <View style={styles.header}>
        <AppText variant="overline" color="link" style={styles.overline}>
          {t('paywall.overline')}
        </AppText>
        <IconButton icon={X} label={t('common.close')} onPress={() => navigation.goBack()} />
      </View>
      <ScrollContent contentStyle={styles.content}>
        <AppText role="heading" variant="display" style={styles.title}>
          {t('paywall.title')}
        </AppText>
        {Object.entries(ICON_BY_BENEFIT).map(([benefit, icon]) => (
          <BenefitRow
            key={benefit}
            icon={icon}
            title={t(`paywall.${benefit}.title`, {dayCount: FORECAST_DAY_COUNT})}
            description={t(`paywall.${benefit}.description`, {...FREE_LIMITS})}
          />
        ))}
        <View style={styles.offer}>
          <ProductOffer />
        </View>
        <View style={styles.links}>
          <TextButton
            label={t('paywall.restore')}
            color="text"
            disabled={isRestoring}
            onPress={restorePurchase}
          />
          <TextButton
            label={t('paywall.terms')}
            color="text"
            onPress={() => navigation.navigate('Terms')}
          />
          <TextButton
            label={t('paywall.privacy')}
            color="text"
            onPress={() => navigation.navigate('About')}
          />
        </View>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.xxl,
    paddingRight: spacing.lg,
    paddingVertical: spacing.sm,
  },
  overline: {flex: 1},
  content: {paddingHorizontal: spacing.xxl},
  title: {marginBottom: spacing.md},
  offer: {flexGrow: 1, gap: spacing.md, marginTop: spacing.sm},
  links: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: spacing.xl},
});
