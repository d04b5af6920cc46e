import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {ActionRow} from '../../components/ActionRow';
import {RowGroup} from '../../components/RowGroup';
import {Section} from '../../components/Section';
import {useServices} from '../../services/ServicesContext';
import {selectProfile, updateProfile} from '../../store';
import {ThresholdSlider} from './ThresholdSlider';

export function AlertSettings() {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {TimePicker} = useServices();
  const profile = useSelector(selectProfile);
  const [editedField, setEditedField] = useState(null);

  function handleTimeConfirm(time) {
    dispatch(updateProfile({[editedField]: time}));
    setEditedField(null);
  }

  return (
    <Section title={t('settings.alerts')}>
      <RowGroup>
        <ThresholdSlider
          value={profile.alertThreshold}
          onChange={alertThreshold => dispatch(updateProfile({alertThreshold}))}
        />
        <ActionRow
          label={t('settings.quietStart')}
          value={profile.quietStart}
          onPress={() => setEditedField('quietStart')}
        />
        <ActionRow
          label={t('settings.quietEnd')}
          description={profile.quietStart === profile.quietEnd ? t('settings.noQuietHours') : null}
          value={profile.quietEnd}
          onPress={() => setEditedField('quietEnd')}
        />
      </RowGroup>
      {editedField ? (
        <TimePicker
          title={t(`settings.${editedField}`)}
          value={profile[editedField]}
          onConfirm={handleTimeConfirm}
          onCancel={() => setEditedField(null)}
        />
      ) : null}
    </Section>
  );
}
