const BLUE = '#2450DB';
const WHITE = '#FFFFFF';

const sharedColors = {
  primary: BLUE,
  onPrimary: WHITE,
  logoSun: '#FFC94D',
  outline: '#8A8F9C',
  backdrop: 'rgba(0, 0, 0, 0.55)',
};

// In a band, `fill` colours rings and bars, `text` is readable on cards, and `onBadge` on `badge`.
// `neutral` is for a missing or outdated score.
export const lightTheme = {
  isDark: false,
  statusBarStyle: 'dark-content',
  colors: {
    ...sharedColors,
    background: '#F5F5F7',
    surface: WHITE,
    surfaceInverse: '#191B20',
    control: '#E9EAEE',
    divider: '#E9EAEE',
    text: '#16181D',
    textSecondary: '#646873',
    link: BLUE,
    danger: '#B3261E',
    warning: '#855300',
    warningTint: '#FDF0D6',
    selected: '#191B20',
  },
  bands: {
    poor: createBand({fill: '#E5484D', tint: '#FCE5E5', text: '#B3261E'}),
    fair: createBand({fill: '#F2A116', tint: '#FDF0D6', text: '#855300'}),
    good: createBand({fill: '#12A56F', tint: '#DDF5EA', text: '#0A6B48'}),
    perfect: {fill: BLUE, text: '#1D41B5', badge: BLUE, onBadge: WHITE},
    neutral: createBand({fill: '#A3A7B2', tint: '#E9EAEE', text: '#646873'}),
  },
  shadows: {card: '0 2px 8px rgba(22, 24, 29, 0.05)', overlay: '0 6px 20px rgba(0, 0, 0, 0.25)'},
};

export const darkTheme = {
  isDark: true,
  statusBarStyle: 'light-content',
  colors: {
    ...sharedColors,
    background: '#0C0D10',
    surface: '#191B20',
    surfaceInverse: '#23262D',
    control: '#30333B',
    divider: '#30333B',
    text: WHITE,
    textSecondary: '#B4B8C2',
    link: '#7C9BFF',
    danger: '#FF8085',
    warning: '#F7B84B',
    warningTint: '#3D311E',
    selected: BLUE,
  },
  bands: {
    poor: createBand({fill: '#E5484D', tint: '#422429', text: '#FF8085'}),
    fair: createBand({fill: '#F2A116', tint: '#3D311E', text: '#F7B84B'}),
    good: createBand({fill: '#12A56F', tint: '#183730', text: '#3DD69B'}),
    perfect: {fill: '#7C9BFF', text: '#7C9BFF', badge: BLUE, onBadge: WHITE},
    neutral: createBand({fill: '#6B707C', tint: '#30333B', text: '#B4B8C2'}),
  },
  shadows: {card: undefined, overlay: '0 6px 20px rgba(0, 0, 0, 0.6)'},
};

function createBand({fill, tint, text}) {
  return {fill, text, badge: tint, onBadge: text};
}
