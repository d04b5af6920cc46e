import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {selectNowMs} from '../store';
import {AppText} from './AppText';
import {useLocalization} from './useLocalization';

export function LastUpdatedLabel({fetchedAtMs}) {
  const {t, formatter} = useLocalization();
  const nowMs = useSelector(selectNowMs);

  if (!fetchedAtMs) {
    return null;
  }
  return (
    <AppText variant="caption" color="textSecondary" style={styles.label}>
      {t('forecast.lastUpdated', {time: formatter.formatTimestamp(fetchedAtMs, nowMs)})}
    </AppText>
  );
}

const styles = StyleSheet.create({
  label: {textAlign: 'center'},
});
