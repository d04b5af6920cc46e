import Lock from 'lucide-react-native/icons/lock';
import {useRef} from 'react';
import {ScrollView, useWindowDimensions, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {playSelectionHaptic} from '../../components/haptics';
import {Icon} from '../../components/Icon';
import {ScoreBadge} from '../../components/ScoreBadge';
import {Touchable} from '../../components/Touchable';
import {useLocalization} from '../../components/useLocalization';
import {usePaywall} from '../../components/usePaywall';
import {describeScore, joinLabelParts} from '../../i18n/descriptions';
import {createStyleHook, radii, spacing} from '../../theme';

export function DayStrip({days, selectedDay, isStale, onSelect}) {
  const styles = useStyles();
  const openPaywall = usePaywall();
  const {width: windowWidth} = useWindowDimensions();
  const scrollViewRef = useRef(null);

  function handlePress(day) {
    if (day.isLocked) {
      openPaywall(() => onSelect(day));
    } else {
      playSelectionHaptic();
      onSelect(day);
    }
  }

  // Compare and a push can open the screen on a day beyond the visible part of the strip.
  function scrollToSelectedDay(contentWidth) {
    const dayCenter = (contentWidth * (selectedDay.dayIndex + 0.5)) / days.length;
    scrollViewRef.current?.scrollTo({x: Math.max(0, dayCenter - windowWidth / 2), animated: false});
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
      onContentSizeChange={scrollToSelectedDay}
    >
      {days.map(day => (
        <DayTab
          key={day.date}
          day={day}
          isSelected={day === selectedDay}
          isStale={isStale}
          onPress={() => handlePress(day)}
        />
      ))}
    </ScrollView>
  );
}

function DayTab({day, isSelected, isStale, onPress}) {
  const {t, formatter} = useLocalization();
  const styles = useStyles();

  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={joinLabelParts([
        formatter.formatDate(day.date, 'longDate'),
        describeScore(day, {t}),
      ])}
      style={[styles.tab, isSelected && styles.selectedTab]}
      onPress={onPress}
    >
      <AppText variant="captionStrong" color={isSelected ? 'background' : 'textSecondary'}>
        {day.dayIndex === 0 ? t('day.today') : formatter.formatDate(day.date, 'shortWeekday')}
      </AppText>
      <AppText variant="subheading" color={isSelected ? 'background' : 'text'}>
        {formatter.formatDate(day.date, 'dayOfMonth')}
      </AppText>
      <View style={styles.status}>
        {day.isLocked ? (
          <Icon glyph={Lock} color="textSecondary" size={16} />
        ) : (
          <ScoreBadge day={day} isStale={isStale} />
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  strip: {flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg},
  content: {gap: spacing.sm, paddingHorizontal: spacing.lg},
  tab: {
    alignItems: 'center',
    minWidth: 60,
    padding: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  selectedTab: {backgroundColor: colors.text},
  status: {flexGrow: 1, justifyContent: 'center', marginTop: spacing.xs},
}));
