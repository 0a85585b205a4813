import {createContext, type PropsWithChildren, use, useMemo} from 'react';
import {create, type TailwindFn} from 'twrnc';

import type {ReadingTheme} from '@core/settings';

import {
  type Colors,
  type ColorScheme,
  createTailwindConfig,
  getColors,
} from './tailwindConfig';

export interface Theme {
  colorScheme: ColorScheme;
  colors: Colors;
  /** Resolves token classes such as `bg-surface` for the current color scheme. */
  tw: TailwindFn;
}

const ThemeContext = createContext<Theme | null>(null);

export function ThemeProvider({
  colorScheme,
  readingTheme = 'original',
  children,
}: PropsWithChildren<{colorScheme: ColorScheme; readingTheme?: ReadingTheme}>) {
  const theme = useMemo(() => {
    const colors = getColors(colorScheme, readingTheme);
    return {colorScheme, colors, tw: create(createTailwindConfig(colors))};
  }, [colorScheme, readingTheme]);
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  const theme = use(ThemeContext);
  if (!theme) {
    throw new Error('useTheme requires a ThemeProvider ancestor');
  }
  return theme;
}
