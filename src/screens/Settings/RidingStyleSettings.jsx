import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {Section} from '../../components/Section';
import {SegmentedControl} from '../../components/SegmentedControl';
import {selectProfile, updateProfile} from '../../store';

export function RidingStyleSettings() {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const profile = useSelector(selectProfile);

  return (
    <Section title={t('settings.ridingStyle')}>
      <SegmentedControl
        label={t('settings.ridingStyle')}
        options={[
          {value: 'touring', label: t('ridingStyles.touring.name')},
          {value: 'sport', label: t('ridingStyles.sport.name')},
        ]}
        value={profile.ridingStyle}
        onChange={ridingStyle => dispatch(updateProfile({ridingStyle}))}
      />
    </Section>
  );
}
