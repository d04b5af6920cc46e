import Bell from 'lucide-react-native/icons/bell';
import {useTranslation} from 'react-i18next';
import {Linking} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {SwitchRow} from '../../components/SwitchRow';
import {TextButton} from '../../components/TextButton';
import {usePaywall} from '../../components/usePaywall';
import {selectPushPermission, setAlertsOn, showToast} from '../../store';

export function AlertToggle({destination}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const openPaywall = usePaywall();
  const permission = useSelector(selectPushPermission);

  async function handleChange(isOn) {
    const outcome = await dispatch(setAlertsOn(destination.id, isOn));
    if (outcome === 'limitReached') {
      openPaywall(() => handleChange(isOn));
    } else if (outcome === 'failed') {
      dispatch(showToast({code: 'permissionFailed'}));
    }
  }

  return (
    <>
      <SwitchRow
        icon={Bell}
        label={t('roadSettings.alerts')}
        description={permission === 'unavailable' ? t('toasts.alertsUnavailable') : null}
        isOn={destination.alertsOn}
        onChange={handleChange}
      />
      {permission === 'denied' ? (
        <TextButton
          role="link"
          label={t('roadSettings.alertsDenied')}
          onPress={() => Linking.openSettings()}
        />
      ) : null}
    </>
  );
}
