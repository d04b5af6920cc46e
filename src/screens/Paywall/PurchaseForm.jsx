import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useDispatch} from 'react-redux';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {playSuccessHaptic} from '../../components/haptics';
import {FailureNotice} from '../../components/Notice';
import {OptionCard} from '../../components/OptionCard';
import {purchasePremium, showToast} from '../../store';
import {spacing} from '../../theme';

const NOTICE_KEY_BY_STATUS = {
  failed: 'paywall.purchaseFailed',
  pending: 'paywall.purchasePending',
  unavailable: 'toasts.billingUnavailable',
};

export function PurchaseForm({products}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const [productId, setProductId] = useState(products[0].id);
  const [status, setStatus] = useState('idle');

  const noticeKey = NOTICE_KEY_BY_STATUS[status];

  async function handleSubscribe() {
    setStatus('purchasing');
    const outcome = await dispatch(purchasePremium(productId));
    setStatus(outcome);
    if (outcome === 'purchased') {
      playSuccessHaptic();
      dispatch(showToast({code: 'premiumActive'}));
    }
  }

  return (
    <>
      {products.map(({id, period, priceText}) => (
        <OptionCard key={id} isSelected={id === productId} onSelect={() => setProductId(id)}>
          <View style={styles.product}>
            <AppText variant="subheading">{t(`paywall.periods.${period}.name`)}</AppText>
            <AppText variant="bodyStrong" style={styles.price}>
              {t(`paywall.periods.${period}.price`, {priceText})}
            </AppText>
          </View>
        </OptionCard>
      ))}
      <View style={styles.footer}>
        {noticeKey ? <FailureNotice message={t(noticeKey)} /> : null}
        <Button
          label={t('paywall.subscribe')}
          isBusy={status === 'purchasing'}
          onPress={handleSubscribe}
        />
        <AppText variant="footnote" color="textSecondary" style={styles.renewal}>
          {t('paywall.renewal')}
        </AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  product: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  price: {flexShrink: 1},
  footer: {flexGrow: 1, justifyContent: 'flex-end', gap: spacing.md, marginTop: spacing.sm},
  renewal: {textAlign: 'center'},
});
