import {useState} from 'react';
import {RefreshControl} from 'react-native';
import {useSelector} from 'react-redux';
import {CacheNotice, LastUpdatedLabel} from '../components/CacheStatus';
import {NavigationBar} from '../components/NavigationBar';
import {Screen} from '../components/Screen';
import {ScrollContent} from '../components/ScrollContent';
import {useForecastRefresh} from '../components/useForecastRefresh';
import {selectDays, selectDestination, selectIsStale} from '../store';
import {DayNotices} from './DestinationDetail/DayNotices';
import {DayStrip} from './DestinationDetail/DayStrip';
import {DaySummary} from './DestinationDetail/DaySummary';
import {DestinationCard} from './DestinationDetail/DestinationCard';
import {FactorList} from './DestinationDetail/FactorList';
import {GearList} from './DestinationDetail/GearList';
import {MissingForecast} from './DestinationDetail/MissingForecast';
import {RoadSettings} from './DestinationDetail/RoadSettings';
import {ShareButton} from './DestinationDetail/ShareButton';

// Scroll offset at which the name in the DestinationCard has left the screen.
const TITLE_SCROLL_OFFSET = 150;

export function DestinationDetailScreen({navigation, route}) {
  const {destinationId, date} = route.params;
  const destination = useSelector(state => selectDestination(state, destinationId));
  const days = useSelector(state => selectDays(state, destinationId));
  const isStale = useSelector(state => selectIsStale(state, destinationId));
  const {isRefreshing, forceRefresh} = useForecastRefresh(destinationId);
  const [isTitleVisible, setIsTitleVisible] = useState(false);

  // `date` can pass at midnight, or become locked when premium lapses.
  const selectedDay = days?.find(day => day.date === date && !day.isLocked) ?? days?.[0];

  const handleScroll = ({nativeEvent}) =>
    setIsTitleVisible(nativeEvent.contentOffset.y > TITLE_SCROLL_OFFSET);

  // A deleted destination's screen stays mounted until its closing transition ends.
  if (!destination) {
    return <Screen />;
  }
  return (
    <Screen>
      <NavigationBar
        title={isTitleVisible ? destination.name : null}
        action={
          selectedDay?.band ? <ShareButton destination={destination} day={selectedDay} /> : null
        }
      />
      <ScrollContent
        refreshControl={<RefreshControl refreshing={isRefreshing} onRefresh={forceRefresh} />}
        scrollEventThrottle={50}
        onScroll={handleScroll}
      >
        <DestinationCard destination={destination} day={selectedDay} isStale={isStale} />
        {days ? (
          <>
            <CacheNotice destinationIds={[destinationId]} />
            <DayStrip
              days={days}
              selectedDay={selectedDay}
              isStale={isStale}
              onSelect={day => navigation.setParams({date: day.date})}
            />
            <DaySummary destination={destination} day={selectedDay} isStale={isStale} />
            <DayNotices destination={destination} day={selectedDay} />
            {selectedDay.factors ? <FactorList day={selectedDay} /> : null}
            {selectedDay.gear ? <GearList gear={selectedDay.gear} /> : null}
          </>
        ) : (
          <MissingForecast destinationId={destinationId} />
        )}
        <RoadSettings destination={destination} />
        <LastUpdatedLabel destinationIds={[destinationId]} />
      </ScrollContent>
    </Screen>
  );
}
