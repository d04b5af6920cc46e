import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import Video from 'lucide-react-native/icons/video';
import moment from 'moment';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {isUsuallyClosed} from '../../catalog';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {Tag} from '../../components/Tag';
import {Touchable} from '../../components/Touchable';
import {joinLabelParts} from '../../i18n/descriptions';
import {selectNowMs, selectSavedCatalogIds} from '../../store';
import {spacing, useIsCompactLayout} from '../../theme';

/** A catalogue road or a search result. `road` is its catalogue entry, if it has one. */
export function ResultRow({name, details, road, onPress}) {
  const {t} = useTranslation();
  const isCompactLayout = useIsCompactLayout();
  const nowMs = useSelector(selectNowMs);
  const isSaved = useSelector(state => selectSavedCatalogIds(state).includes(road?.id));

  const isClosed = Boolean(road) && isUsuallyClosed(road, moment(nowMs).format('YYYY-MM-DD'));
  const label = joinLabelParts([
    name,
    details,
    road?.webcamUrl && t('detail.webcam'),
    isClosed && t('day.usuallyClosed'),
    isSaved && t('addDestination.saved'),
  ]);

  return (
    <Touchable aria-label={label} style={styles.row} onPress={onPress}>
      <View style={styles.texts}>
        <View style={styles.line}>
          <AppText variant="subheading" style={styles.name}>
            {name}
          </AppText>
          {road?.webcamUrl ? <Icon glyph={Video} color="textSecondary" size={16} /> : null}
        </View>
        <AppText variant="caption" color="textSecondary">
          {details}
        </AppText>
        {isClosed ? <Tag label={t('day.usuallyClosed')} /> : null}
      </View>
      {isSaved ? (
        <Icon glyph={Check} color="textSecondary" size={16} />
      ) : (
        <Icon glyph={Plus} color="link" size={24} />
      )}
      {isSaved && !isCompactLayout ? (
        <AppText variant="caption" color="textSecondary">
          {t('addDestination.saved')}
        </AppText>
      ) : null}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.md},
  texts: {flex: 1, gap: spacing.xs, marginRight: spacing.xs},
  line: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  name: {flexShrink: 1},
});
