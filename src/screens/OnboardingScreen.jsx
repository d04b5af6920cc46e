import Gauge from 'lucide-react-native/icons/gauge';
import Mountain from 'lucide-react-native/icons/mountain';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {AppText} from '../components/AppText';
import {Button} from '../components/Button';
import {Icon} from '../components/Icon';
import {IntroLayout} from '../components/IntroLayout';
import {OptionCard} from '../components/OptionCard';
import {Section} from '../components/Section';
import {TemperatureUnitControl} from '../components/TemperatureUnitControl';
import {selectProfile, updateProfile} from '../store';

const ICON_BY_RIDING_STYLE = {touring: Mountain, sport: Gauge};

export function OnboardingScreen({navigation}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const profile = useSelector(selectProfile);

  return (
    <IntroLayout
      title={t('onboarding.title')}
      message={t('onboarding.message')}
      actions={
        <Button
          label={t('onboarding.continue')}
          onPress={() => navigation.navigate('NotificationOptIn')}
        />
      }
    >
      {Object.entries(ICON_BY_RIDING_STYLE).map(([ridingStyle, icon]) => (
        <OptionCard
          key={ridingStyle}
          isSelected={ridingStyle === profile.ridingStyle}
          onSelect={() => dispatch(updateProfile({ridingStyle}))}
        >
          <Icon glyph={icon} size={32} />
          <View style={styles.texts}>
            <AppText variant="subheading">{t(`ridingStyles.${ridingStyle}.name`)}</AppText>
            <AppText color="textSecondary">{t(`ridingStyles.${ridingStyle}.description`)}</AppText>
          </View>
        </OptionCard>
      ))}
      <Section title={t('onboarding.temperature')}>
        <TemperatureUnitControl />
      </Section>
    </IntroLayout>
  );
}

const styles = StyleSheet.create({
  texts: {flex: 1},
});
