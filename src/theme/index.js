export {createStyleHook, DarkThemeProvider, SystemThemeProvider, useTheme} from './ThemeProvider';
export {MIN_TOUCH_TARGET_SIZE, radii, spacing, typography} from './tokens';
export {useIsCompactLayout} from './useIsCompactLayout';
export {useIsMotionReduced} from './useIsMotionReduced';
