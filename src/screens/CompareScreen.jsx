import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Animated, FlatList, StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSelector} from 'react-redux';
import {CacheNotice} from '../components/CacheStatus';
import {Card} from '../components/Card';
import {NavigationBar} from '../components/NavigationBar';
import {Screen} from '../components/Screen';
import {useContentPadding} from '../components/useContentPadding';
import {useForecastRefresh} from '../components/useForecastRefresh';
import {selectComparisonDates, selectDestinationIds} from '../store';
import {spacing} from '../theme';
import {DateHeader} from './Compare/DateHeader';
import {ScoreRow} from './Compare/ScoreRow';
import {useOpenDay} from './Compare/useOpenDay';

const BASE_CELL_WIDTH = 52;

export function CompareScreen() {
  const {t} = useTranslation();
  const contentPadding = useContentPadding();
  const {width: windowWidth, fontScale} = useWindowDimensions();
  const destinationIds = useSelector(selectDestinationIds);
  const dates = useSelector(selectComparisonDates);
  const openDay = useOpenDay();
  const [scrollX] = useState(() => new Animated.Value(0));
  useForecastRefresh();

  const cellWidth = BASE_CELL_WIDTH * Math.max(1, fontScale);
  // The screen and the card each have a margin on both sides.
  const nameWidth = windowWidth - 4 * spacing.lg;

  const handleScroll = Animated.event([{nativeEvent: {contentOffset: {x: scrollX}}}], {
    useNativeDriver: true,
  });

  return (
    <Screen>
      <NavigationBar title={t('compare.title')} />
      <View style={[contentPadding, styles.container]}>
        <CacheNotice destinationIds={destinationIds} />
        <Card style={styles.card}>
          <Animated.ScrollView horizontal scrollEventThrottle={16} onScroll={handleScroll}>
            <View>
              <DateHeader dates={dates} cellWidth={cellWidth} />
              <FlatList
                data={destinationIds}
                keyExtractor={destinationId => destinationId}
                renderItem={({item}) => (
                  <ScoreRow
                    destinationId={item}
                    dates={dates}
                    cellWidth={cellWidth}
                    nameWidth={nameWidth}
                    scrollX={scrollX}
                    onDayPress={openDay}
                  />
                )}
                initialNumToRender={8}
                windowSize={5}
                contentContainerStyle={styles.rows}
              />
            </View>
          </Animated.ScrollView>
        </Card>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  container: {flex: 1, gap: spacing.sm},
  card: {flexShrink: 1, overflow: 'hidden'},
  rows: {paddingHorizontal: spacing.lg},
});
