import {createContext, useContext} from 'react';
import {StyleSheet, useColorScheme} from 'react-native';
import {darkTheme, lightTheme} from './palettes';

const ThemeContext = createContext(lightTheme);

/** Provides the theme of the system's light or dark appearance. */
export function SystemThemeProvider({children}) {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

/** Provides the dark theme to a screen or card that is dark in both appearances. */
export function DarkThemeProvider({children}) {
  return <ThemeContext value={darkTheme}>{children}</ThemeContext>;
}

export function useTheme() {
  return useContext(ThemeContext);
}

/** Returns a hook that gives the style sheet of `buildStyles(theme)` for the current theme. */
export function createStyleHook(buildStyles) {
  const lightStyles = StyleSheet.create(buildStyles(lightTheme));
  const darkStyles = StyleSheet.create(buildStyles(darkTheme));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
