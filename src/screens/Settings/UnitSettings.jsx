import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {Section} from '../../components/Section';
import {SegmentedControl} from '../../components/SegmentedControl';
import {TemperatureUnitControl} from '../../components/TemperatureUnitControl';
import {selectProfile, updateProfile} from '../../store';
import {spacing, useIsCompactLayout} from '../../theme';

export function UnitSettings() {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const profile = useSelector(selectProfile);
  const controlStyle = useIsCompactLayout() ? styles.fullWidth : styles.halfWidth;

  return (
    <Section title={t('settings.units')}>
      <View style={styles.controls}>
        <View style={controlStyle}>
          <TemperatureUnitControl />
        </View>
        <View style={controlStyle}>
          <SegmentedControl
            label={t('settings.distanceUnit')}
            options={[
              {value: 'km', label: t('units.km')},
              {value: 'mi', label: t('settings.miles')},
            ]}
            value={profile.distanceUnit}
            onChange={distanceUnit => dispatch(updateProfile({distanceUnit}))}
          />
        </View>
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  controls: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  halfWidth: {flex: 1},
  fullWidth: {width: '100%'},
});
