import type {TwConfig} from 'twrnc';

import type {ReadingTheme} from '@core/settings';

/** Colors that are the same in both themes. */
const FIXED_COLORS = {
  transparent: 'transparent',
  accent: '#2dd4bf',
  'on-accent': '#00413a',
  coral: '#fe7488',
  yellow: '#ffe24c',
  /** Text and icons on `coral` and `yellow`. */
  ink: '#1c1c10',
  brand: '#006b5f',
  'on-brand': '#ffffff',
  'on-brand-muted': '#a7f3e4',
  danger: '#ba1a1a',
  'on-danger': '#ffffff',
  scrim: '#000000',
};

const LIGHT_COLORS = {
  ...FIXED_COLORS,
  background: '#fcfae6',
  surface: '#ffffff',
  'surface-muted': '#f0efdb',
  outline: '#1c1c10',
  divider: '#e2e0cb',
  text: '#1c1c10',
  'text-secondary': '#3c4a46',
  'text-muted': '#5a6965',
  primary: '#006b5f',
  'on-primary': '#ffffff',
  'accent-soft': '#ddf8f5',
  'coral-soft': '#ffdfe4',
  'coral-text': '#8f1f36',
  'yellow-soft': '#fff4bd',
  'yellow-text': '#594c00',
  highlight: '#ffe24c',
  'chart-main': '#006b5f',
  'chart-new': '#2dd4bf',
  'chart-saved': '#f2c418',
  google: '#ffffff',
  'google-outline': '#747775',
  'on-google': '#1f1f1f',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

const DARK_COLORS: Colors = {
  ...FIXED_COLORS,
  background: '#0b1120',
  surface: '#1e293b',
  'surface-muted': '#273449',
  outline: '#52627a',
  divider: '#334155',
  text: '#f8fafc',
  'text-secondary': '#cbd5e1',
  'text-muted': '#a3b1c5',
  primary: '#5eead4',
  'on-primary': '#04312c',
  'accent-soft': '#133f45',
  'coral-soft': '#4a2432',
  'coral-text': '#fda4af',
  'yellow-soft': '#433b1c',
  'yellow-text': '#fde68a',
  highlight: '#6b5a12',
  'chart-main': '#14a394',
  'chart-new': '#99f6e4',
  'chart-saved': '#fde68a',
  google: '#131314',
  'google-outline': '#8e918f',
  'on-google': '#e3e3e3',
};

const COLORS = {light: LIGHT_COLORS, dark: DARK_COLORS};
export type ColorScheme = keyof typeof COLORS;

const READING_COLORS: Record<
  ReadingTheme,
  Record<ColorScheme, Partial<Colors>>
> = {
  original: {light: {}, dark: {}},
  plain: {
    light: {background: '#ffffff', 'surface-muted': '#eff0f0'},
    dark: {background: '#000000', 'surface-muted': '#262626', text: '#e0e0e0'},
  },
  sepia: {
    light: {
      background: '#f4e8cf',
      'surface-muted': '#e7d8b8',
      text: '#3b2e1c',
      'text-muted': '#665741',
    },
    dark: {background: '#211a12', 'surface-muted': '#3a2f22', text: '#eee0c8'},
  },
  green: {
    light: {
      background: '#dcecd9',
      'surface-muted': '#c9dec6',
      text: '#1b2b1e',
      'text-muted': '#4b5e50',
    },
    dark: {background: '#101d17', 'surface-muted': '#21362c', text: '#d9e9db'},
  },
};

export function getColors(
  colorScheme: ColorScheme,
  readingTheme: ReadingTheme,
): Colors {
  return {...COLORS[colorScheme], ...READING_COLORS[readingTheme][colorScheme]};
}

/** Spacing is Tailwind's default scale: one step is 4 pt. */
export function createTailwindConfig(colors: Colors): TwConfig {
  return {
    theme: {
      colors,
      borderRadius: {
        none: '0px',
        sm: '8px',
        tile: '12px',
        md: '18px',
        lg: '24px',
        xl: '32px',
        full: '9999px',
      },
      fontFamily: {
        display: ['Lexend-SemiBold'],
        study: ['Literata-Regular'],
        'study-strong': ['Literata-SemiBold'],
      },
      fontSize: {
        title: ['28px', '36px'],
        heading: ['22px', '30px'],
        subheading: ['16px', '22px'],
        body: ['15px', '22px'],
        caption: ['13px', '18px'],
        tag: ['12px', '16px'],
        study: ['17px', '27px'],
        'study-large': ['22px', '36px'],
      },
    },
  };
}
