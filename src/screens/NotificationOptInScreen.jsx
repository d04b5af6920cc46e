import BellRing from 'lucide-react-native/icons/bell-ring';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Moon from 'lucide-react-native/icons/moon';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {BenefitRow} from '../components/BenefitRow';
import {Button} from '../components/Button';
import {IntroLayout} from '../components/IntroLayout';
import {TextButton} from '../components/TextButton';
import {completeOnboarding, requestPushPermission, selectProfile, showToast} from '../store';

const ICON_BY_BENEFIT = {advance: CalendarDays, once: BellRing, quiet: Moon};

export function NotificationOptInScreen() {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {quietStart, quietEnd} = useSelector(selectProfile);
  const [isRequesting, setIsRequesting] = useState(false);

  async function handleAllow() {
    setIsRequesting(true);
    const permission = await dispatch(requestPushPermission());
    if (permission === 'unavailable') {
      dispatch(showToast({code: 'alertsUnavailable'}));
    }
    dispatch(completeOnboarding());
  }

  return (
    <IntroLayout
      title={t('notificationOptIn.title')}
      message={t('notificationOptIn.message')}
      actions={
        <>
          <Button
            label={t('notificationOptIn.allow')}
            isBusy={isRequesting}
            onPress={handleAllow}
          />
          <TextButton
            label={t('notificationOptIn.later')}
            color="text"
            onPress={() => dispatch(completeOnboarding())}
          />
        </>
      }
    >
      {Object.entries(ICON_BY_BENEFIT).map(([benefit, icon]) => (
        <BenefitRow
          key={benefit}
          icon={icon}
          title={t(`notificationOptIn.${benefit}.title`)}
          description={t(`notificationOptIn.${benefit}.description`, {quietStart, quietEnd})}
        />
      ))}
    </IntroLayout>
  );
}
