import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {KeyboardAvoidingView, StyleSheet, View} from 'react-native';
import {NavigationBar} from '../components/NavigationBar';
import {Screen} from '../components/Screen';
import {SegmentedControl} from '../components/SegmentedControl';
import {spacing} from '../theme';
import {CatalogTab} from './AddDestination/CatalogTab';
import {PlaceSearchTab} from './AddDestination/PlaceSearchTab';
import {SearchField} from './AddDestination/SearchField';
import {useSaveDestination} from './AddDestination/useSaveDestination';

export function AddDestinationScreen() {
  const {t} = useTranslation();
  const [tab, setTab] = useState('catalog');
  const [query, setQuery] = useState('');
  const {saveCatalogRoad, savePlace} = useSaveDestination();

  return (
    <Screen>
      <KeyboardAvoidingView behavior="padding" style={styles.container}>
        <NavigationBar title={t('addDestination.title')} />
        <View style={styles.controls}>
          <SegmentedControl
            label={t('addDestination.source')}
            options={[
              {value: 'catalog', label: t('addDestination.catalogTab')},
              {value: 'placeSearch', label: t('addDestination.searchTab')},
            ]}
            value={tab}
            onChange={setTab}
          />
          <SearchField label={t(`${tab}.placeholder`)} value={query} onChangeText={setQuery} />
        </View>
        {tab === 'catalog' ? (
          <CatalogTab
            query={query}
            onSelect={saveCatalogRoad}
            onSearchPlaces={() => setTab('placeSearch')}
          />
        ) : (
          <PlaceSearchTab query={query} onSelect={savePlace} />
        )}
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  container: {flex: 1},
  controls: {gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.md},
});
