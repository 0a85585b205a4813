import {createContext, type PropsWithChildren, use, useMemo} from 'react';
import {create, type TailwindFn} from 'twrnc';

import {
  COLORS,
  type Colors,
  type ColorScheme,
  createTailwindConfig,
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
  children,
}: PropsWithChildren<{colorScheme: ColorScheme}>) {
  const theme = useMemo(
    () => ({
      colorScheme,
      colors: COLORS[colorScheme],
      tw: create(createTailwindConfig(colorScheme)),
    }),
    [colorScheme],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  const theme = use(ThemeContext);
  if (!theme) {
    throw new Error('useTheme requires a ThemeProvider ancestor');
  }
  return theme;
}
