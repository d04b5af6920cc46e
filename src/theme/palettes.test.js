import {darkTheme, lightTheme} from './palettes';

const MIN_TEXT_CONTRAST = 4.5;

/** Relative luminance of a #RRGGBB colour, as WCAG 2 defines it. */
function computeLuminance(color) {
  const [red, green, blue] = color
    .match(/\w\w/g)
    .map(hex => parseInt(hex, 16) / 255)
    .map(value => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(...colors) {
  const luminances = colors.map(color => computeLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

describe.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('the %s theme', (_name, {colors, bands}) => {
  test.each([
    ['text', 'control'],
    ['textSecondary', 'background'],
    ['textSecondary', 'surface'],
    ['textSecondary', 'control'],
    ['link', 'background'],
    ['link', 'surface'],
    ['danger', 'surface'],
    ['warning', 'warningTint'],
    ['onPrimary', 'primary'],
    ['onPrimary', 'selected'],
  ])('has readable %s on %s', (foreground, background) => {
    expect(computeContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });

  test.each(Object.entries(bands))('has readable %s text on a card', (_band, {text}) => {
    expect(computeContrast(text, colors.surface)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test.each(Object.entries(bands))('has a readable %s badge', (_band, {badge, onBadge}) => {
    expect(computeContrast(onBadge, badge)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });
});
