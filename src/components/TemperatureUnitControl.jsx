import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {selectProfile, updateProfile} from '../store';
import {SegmentedControl} from './SegmentedControl';

export function TemperatureUnitControl() {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const profile = useSelector(selectProfile);

  return (
    <SegmentedControl
      label={t('settings.temperatureUnit')}
      options={[
        {value: 'C', label: t('units.C')},
        {value: 'F', label: t('units.F')},
      ]}
      value={profile.tempUnit}
      onChange={tempUnit => dispatch(updateProfile({tempUnit}))}
    />
  );
}
