import RotateCw from 'lucide-react-native/icons/rotate-cw';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {AppText} from '../../components/AppText';
import {IconButton} from '../../components/IconButton';
import {ScoreGauge} from '../../components/ScoreGauge';
import {Touchable} from '../../components/Touchable';
import {joinLabelParts} from '../../i18n/descriptions';
import {refreshForecasts, selectForecastStatus} from '../../store';
import {spacing} from '../../theme';
import {rowStyles} from './rowStyles';

/** Row of a destination that has no cached forecast. */
export function PendingRowContent({destination, onPress}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const status = useSelector(state => selectForecastStatus(state, destination.id));
  const statusText = t(`forecast.${status}`);

  const handleRetry = () => dispatch(refreshForecasts({destinationIds: [destination.id]}));

  return (
    <View style={styles.container}>
      <Touchable
        aria-label={joinLabelParts([destination.name, statusText])}
        style={[rowStyles.row, styles.summary]}
        onPress={onPress}
      >
        <ScoreGauge aria-hidden />
        <View style={rowStyles.texts}>
          <AppText variant="subheading">{destination.name}</AppText>
          <AppText variant="caption" color="textSecondary">
            {statusText}
          </AppText>
        </View>
      </Touchable>
      {status === 'loading' ? (
        <ActivityIndicator aria-hidden />
      ) : (
        <IconButton icon={RotateCw} label={t('common.retry')} onPress={handleRetry} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flexDirection: 'row', alignItems: 'center', paddingRight: spacing.lg},
  summary: {flex: 1, paddingRight: spacing.sm},
});
