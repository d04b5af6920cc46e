import CircleCheck from 'lucide-react-native/icons/circle-check';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {ActionRow} from '../../components/ActionRow';
import {Icon} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {RowGroup} from '../../components/RowGroup';
import {Section} from '../../components/Section';
import {useExternalLinks} from '../../components/useExternalLinks';
import {usePaywall} from '../../components/usePaywall';
import {useRestorePurchase} from '../../components/useRestorePurchase';
import {useServices} from '../../services/ServicesContext';
import {selectIsPremium} from '../../store';

export function PremiumSettings() {
  const {t} = useTranslation();
  const {configuration} = useServices();
  const isPremium = useSelector(selectIsPremium);
  const openPaywall = usePaywall();
  const {openUrl} = useExternalLinks();
  const {isRestoring, restorePurchase} = useRestorePurchase();

  return (
    <Section title={t('settings.premium')}>
      <RowGroup>
        {isPremium ? (
          <ListRow label={t('settings.premiumActive')}>
            <Icon glyph={CircleCheck} color="link" />
          </ListRow>
        ) : (
          <ActionRow
            label={t('settings.getPremium')}
            labelColor="link"
            onPress={() => openPaywall()}
          />
        )}
        <ActionRow
          role="link"
          label={t('settings.manageSubscription')}
          onPress={() => openUrl(configuration.subscriptionsUrl)}
        />
        <ActionRow label={t('paywall.restore')} isBusy={isRestoring} onPress={restorePurchase} />
      </RowGroup>
    </Section>
  );
}
