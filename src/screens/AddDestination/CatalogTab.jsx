import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import SearchX from 'lucide-react-native/icons/search-x';
import {memo, useEffect, useMemo, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {createRoadSearch} from '../../catalog';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {GroupedList} from '../../components/GroupedList';
import {MessagePanel} from '../../components/MessagePanel';
import {FailureNotice} from '../../components/Notice';
import {useLocalization} from '../../components/useLocalization';
import {COUNTRY_NAMES_BY_CODE} from '../../i18n/countryNames';
import {describeLocation, joinDetails} from '../../i18n/descriptions';
import {spacing} from '../../theme';
import {ResultRow} from './ResultRow';
import {useCurrentPosition} from './useCurrentPosition';

export function CatalogTab({query, onSelect, onSearchPlaces}) {
  const {t} = useTranslation();
  const listRef = useRef(null);
  const {position, isLocating, errorCode, requestPosition, clearPosition} = useCurrentPosition();
  const searchRoads = useMemo(() => createRoadSearch(COUNTRY_NAMES_BY_CODE), []);
  const results = useMemo(() => searchRoads(query, {position}), [searchRoads, query, position]);

  useEffect(() => {
    listRef.current.scrollToOffset({offset: 0, animated: false});
  }, [query]);

  const orderWithoutPosition = query.trim() ? 'catalog.orderByMatch' : 'catalog.orderByName';

  return (
    <GroupedList
      ref={listRef}
      data={results}
      keyExtractor={({road}) => road.id}
      renderRow={({road, distanceKm}) => (
        <CatalogRow road={road} distanceKm={distanceKm} onSelect={onSelect} />
      )}
      ListHeaderComponent={
        <View style={styles.header}>
          <View style={styles.sortRow}>
            <Button
              isSmall
              icon={LocateFixed}
              label={t('catalog.nearMe')}
              variant={position ? 'selected' : 'secondary'}
              aria-selected={position !== null}
              isBusy={isLocating}
              onPress={position ? clearPosition : requestPosition}
            />
            <AppText variant="caption" color="textSecondary">
              {t(position ? 'catalog.orderByDistance' : orderWithoutPosition)}
            </AppText>
          </View>
          {errorCode ? <FailureNotice message={t(`catalog.locationErrors.${errorCode}`)} /> : null}
        </View>
      }
      ListEmptyComponent={
        <MessagePanel
          icon={SearchX}
          title={t('catalog.emptyTitle')}
          message={t('catalog.emptyMessage')}
        >
          <Button label={t('catalog.searchPlaces')} onPress={onSearchPlaces} />
        </MessagePanel>
      }
    />
  );
}

const CatalogRow = memo(function CatalogRow({road, distanceKm, onSelect}) {
  const {t, formatter} = useLocalization();
  const details = joinDetails([
    describeLocation(road, {t, formatter}),
    distanceKm !== null && t('catalog.distance', {distance: formatter.formatDistance(distanceKm)}),
  ]);
  return (
    <ResultRow name={road.name} details={details} road={road} onPress={() => onSelect(road.id)} />
  );
});

const styles = StyleSheet.create({
  header: {gap: spacing.md, marginBottom: spacing.md},
  sortRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
