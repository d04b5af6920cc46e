import {useIsFocused} from '@react-navigation/native';
import {StatusBar, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createStyleHook, useTheme} from '../theme';

/** Root of a screen. Scrolling content clears the bottom inset itself, with useContentPadding. */
export function Screen({children}) {
  const styles = useStyles();
  const {top, left, right} = useSafeAreaInsets();
  return (
    <View style={[styles.screen, {paddingTop: top, paddingLeft: left, paddingRight: right}]}>
      <FocusedStatusBar />
      {children}
    </View>
  );
}

// Covered screens stay mounted, so only the focused one may set the status bar style.
function FocusedStatusBar() {
  const {statusBarStyle} = useTheme();
  return useIsFocused() ? <StatusBar barStyle={statusBarStyle} /> : null;
}

const useStyles = createStyleHook(({colors}) => ({
  screen: {flex: 1, backgroundColor: colors.background},
}));
