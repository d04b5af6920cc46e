import {useNavigation} from '@react-navigation/native';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {shallowEqual, useSelector} from 'react-redux';
import {createScorePin} from '../../components/ScorePin';
import {useServices} from '../../services/ServicesContext';
import {selectDays, selectIsStale} from '../../store';

export function DestinationMap({destinations}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {MapView} = useServices();
  const todayScores = useSelector(
    state => destinations.map(({id}) => selectDays(state, id)?.[0]),
    shallowEqual,
  );
  const staleFlags = useSelector(
    state => destinations.map(({id}) => selectIsStale(state, id)),
    shallowEqual,
  );
  const pins = useMemo(
    () =>
      destinations.map((destination, index) =>
        createScorePin({destination, day: todayScores[index], isStale: staleFlags[index]}, {t}),
      ),
    [destinations, todayScores, staleFlags, t],
  );

  return (
    <MapView
      isInteractive
      pins={pins}
      style={styles.map}
      onPinPress={destinationId => navigation.navigate('DestinationDetail', {destinationId})}
    />
  );
}

const styles = StyleSheet.create({
  map: {flex: 1},
});
