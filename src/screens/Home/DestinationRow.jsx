import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {Card} from '../../components/Card';
import {selectDays, selectDestination} from '../../store';
import {spacing} from '../../theme';
import {PendingRowContent} from './PendingRowContent';
import {ScoredRowContent} from './ScoredRowContent';

export const DestinationRow = memo(function DestinationRow({destinationId}) {
  const navigation = useNavigation();
  const destination = useSelector(state => selectDestination(state, destinationId));
  const days = useSelector(state => selectDays(state, destinationId));

  const handlePress = () => navigation.navigate('DestinationDetail', {destinationId});

  return (
    <Card style={styles.card}>
      {days ? (
        <ScoredRowContent destination={destination} days={days} onPress={handlePress} />
      ) : (
        <PendingRowContent destination={destination} onPress={handlePress} />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {marginBottom: spacing.sm},
});
