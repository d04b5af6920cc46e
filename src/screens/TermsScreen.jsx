import {useTranslation} from 'react-i18next';
import {NavigationBar} from '../components/NavigationBar';
import {Screen} from '../components/Screen';
import {ScrollContent} from '../components/ScrollContent';
import {TextSections} from '../components/TextSections';

export function TermsScreen() {
  const {t} = useTranslation();
  return (
    <Screen>
      <NavigationBar title={t('terms.title')} />
      <ScrollContent>
        <TextSections sections={t('terms.sections', {returnObjects: true})} />
      </ScrollContent>
    </Screen>
  );
}
