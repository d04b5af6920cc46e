import X from 'lucide-react-native/icons/x';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Animated, View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import {createStyleHook, radii, spacing} from '../theme';
import {AppText} from './AppText';
import {IconButton} from './IconButton';
import {ScrollContent} from './ScrollContent';

const DRAG_START_DISTANCE = 10;
const DRAG_CLOSE_DISTANCE = 80;

/** The visible part of a BottomSheet: a draggable title bar over scrolling content. */
export function SheetPanel({title, onCloseRequest, children}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const [dragOffset] = useState(() => new Animated.Value(0));
  const dragGesture = usePanGesture({
    activeOffsetY: DRAG_START_DISTANCE,
    onUpdate: ({translationY}) => dragOffset.setValue(Math.max(0, translationY)),
    onDeactivate: ({translationY}) => {
      dragOffset.setValue(0);
      if (translationY > DRAG_CLOSE_DISTANCE) {
        onCloseRequest();
      }
    },
  });

  return (
    <Animated.View
      style={[styles.panel, {transform: [{translateY: dragOffset}]}]}
      onAccessibilityEscape={onCloseRequest}
    >
      <GestureDetector gesture={dragGesture}>
        <View collapsable={false} style={styles.header}>
          <View style={styles.handle} />
          <View style={styles.titleRow}>
            <AppText
              role="heading"
              variant="heading"
              maxFontSizeMultiplier={1.3}
              style={styles.title}
            >
              {title}
            </AppText>
            <IconButton icon={X} label={t('common.close')} onPress={onCloseRequest} />
          </View>
        </View>
      </GestureDetector>
      <ScrollContent bounces={false} contentStyle={styles.content}>
        {children}
      </ScrollContent>
    </Animated.View>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radii.hero,
    borderTopRightRadius: radii.hero,
    backgroundColor: colors.surface,
  },
  header: {gap: spacing.xs, paddingHorizontal: spacing.xl, paddingVertical: spacing.sm},
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    borderRadius: radii.full,
    backgroundColor: colors.control,
  },
  titleRow: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  title: {flex: 1},
  content: {paddingHorizontal: spacing.xl},
}));
