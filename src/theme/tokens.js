export const spacing = {xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32};

export const radii = {bar: 4, cell: 12, card: 16, hero: 32, full: 999};

export const MIN_TOUCH_TARGET_SIZE = 48;

export const typography = {
  display: {fontSize: 36, lineHeight: 40, fontWeight: '800', letterSpacing: -1},
  largeTitle: {fontSize: 30, lineHeight: 36, fontWeight: '800', letterSpacing: -0.8},
  title: {fontSize: 26, lineHeight: 32, fontWeight: '800', letterSpacing: -0.6},
  heading: {fontSize: 20, lineHeight: 26, fontWeight: '800', letterSpacing: -0.4},
  subheading: {fontSize: 17, lineHeight: 22, fontWeight: '700', letterSpacing: -0.3},
  bodyStrong: {fontSize: 15, lineHeight: 20, fontWeight: '600'},
  body: {fontSize: 15, lineHeight: 21},
  captionStrong: {fontSize: 13, lineHeight: 18, fontWeight: '700'},
  caption: {fontSize: 13, lineHeight: 18},
  footnote: {fontSize: 12, lineHeight: 16},
  overline: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '700',
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
};
