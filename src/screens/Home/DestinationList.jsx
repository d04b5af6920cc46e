import {useNavigation} from '@react-navigation/native';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {CacheNotice, LastUpdatedLabel} from '../../components/CacheStatus';
import {TextButton} from '../../components/TextButton';
import {useContentPadding} from '../../components/useContentPadding';
import {useForecastRefresh} from '../../components/useForecastRefresh';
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
      ListFooterComponent={<ListFooter destinationIds={destinationIds} />}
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

function ListFooter({destinationIds}) {
  const {t} = useTranslation();
  const navigation = useNavigation();

  return (
    <View style={styles.footer}>
      <LastUpdatedLabel destinationIds={destinationIds} />
      {destinationIds.length > 1 ? (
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
