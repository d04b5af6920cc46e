import {useNavigation} from '@react-navigation/native';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {AppText} from '../../components/AppText';
import {CacheNotice} from '../../components/CacheNotice';
import {LastUpdatedLabel} from '../../components/LastUpdatedLabel';
import {TextButton} from '../../components/TextButton';
import {useContentPadding} from '../../components/useContentPadding';
import {useForecastRefresh} from '../../components/useForecastRefresh';
import {selectOldestFetchedAtMs} from '../../store';
import {spacing} from '../../theme';
import {BestRideCard} from './BestRideCard';
import {DestinationRow} from './DestinationRow';

function renderRow({item}) {
  return <DestinationRow destinationId={item} />;
}

export function DestinationList({destinationIds}) {
  const contentPadding = useContentPadding();
  const {isRefreshing, forceRefresh} = useForecastRefresh();

  return (
    <FlatList
      testID="destination-list"
      data={destinationIds}
      keyExtractor={destinationId => destinationId}
      renderItem={renderRow}
      ListHeaderComponent={<ListHeader destinationIds={destinationIds} />}
      ListFooterComponent={<ListFooter canReorder={destinationIds.length > 1} />}
      refreshing={isRefreshing}
      onRefresh={forceRefresh}
      windowSize={7}
      contentContainerStyle={contentPadding}
    />
  );
}

function ListHeader({destinationIds}) {
  const {t} = useTranslation();
  const navigation = useNavigation();

  return (
    <View style={styles.header}>
      <CacheNotice destinationIds={destinationIds} />
      <BestRideCard />
      <View style={styles.titleRow}>
        <AppText role="heading" variant="overline" color="textSecondary">
          {t('home.savedRoads')}
        </AppText>
        <TextButton
          icon={LayoutGrid}
          label={t('compare.title')}
          onPress={() => navigation.navigate('Compare')}
        />
      </View>
    </View>
  );
}

function ListFooter({canReorder}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const oldestFetchedAtMs = useSelector(selectOldestFetchedAtMs);

  return (
    <View style={styles.footer}>
      <LastUpdatedLabel fetchedAtMs={oldestFetchedAtMs} />
      {canReorder ? (
        <TextButton
          icon={ArrowUpDown}
          label={t('reorder.title')}
          onPress={() => navigation.navigate('Reorder')}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {gap: spacing.sm},
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  footer: {alignItems: 'center', paddingTop: spacing.xs},
});
