import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {ActionRow} from '../components/ActionRow';
import {AppText} from '../components/AppText';
import {InverseCard} from '../components/InverseCard';
import {NavigationBar} from '../components/NavigationBar';
import {RowGroup} from '../components/RowGroup';
import {Screen} from '../components/Screen';
import {ScrollContent} from '../components/ScrollContent';
import {TextSections} from '../components/TextSections';
import {Wordmark} from '../components/Wordmark';
import {useServices} from '../services/ServicesContext';
import {spacing} from '../theme';

export function AboutScreen({navigation}) {
  const {t} = useTranslation();
  const {configuration} = useServices();

  return (
    <Screen>
      <NavigationBar title={t('about.title')} />
      <ScrollContent>
        <InverseCard style={styles.card}>
          <Wordmark />
          <AppText color="textSecondary">
            {t('about.version', {version: configuration.appVersion})}
          </AppText>
        </InverseCard>
        <TextSections sections={t('about.sections', {returnObjects: true})} />
        <RowGroup>
          <ActionRow label={t('terms.title')} onPress={() => navigation.navigate('Terms')} />
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
    padding: spacing.xxl,
  },
});
