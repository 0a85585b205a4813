import {READING_THEMES} from '@core/settings';

import {getColors} from '../tailwindConfig';
import {TONES} from '../tones';

const SURFACES = ['background', 'surface', 'surface-muted'];
const TEXT_COLORS = [
  'text',
  'text-secondary',
  'text-muted',
  'primary',
  'coral-text',
];
const COLOR_PAIRS = [
  ...SURFACES.flatMap(surface => TEXT_COLORS.map(text => [text, surface])),
  ...Object.values(TONES)
    .filter(tone => tone.background !== 'transparent')
    .map(tone => [tone.foreground, tone.background]),
  ['text', 'highlight'],
  ['on-accent', 'accent'],
  ['on-brand-muted', 'brand'],
  ['on-danger', 'danger'],
  ['ink', 'coral'],
];

function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map(hex => {
    const value = parseInt(hex, 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const THEMES = ['light', 'dark'].flatMap(colorScheme =>
  READING_THEMES.map(readingTheme => [colorScheme, readingTheme]),
);

describe.each(THEMES)('the %s %s theme', (colorScheme, readingTheme) => {
  const colors = getColors(colorScheme, readingTheme);

  test.each(COLOR_PAIRS)('%s on %s meets WCAG AA', (text, background) => {
    expect(
      getContrastRatio(colors[text], colors[background]),
    ).toBeGreaterThanOrEqual(4.5);
  });
});
