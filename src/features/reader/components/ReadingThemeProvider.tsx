import type {PropsWithChildren} from 'react';

import {ThemeProvider, useTheme} from '@ui/theme';
import {useSetting} from '@core/services';

/** Gives the whole Reader, with its header and footer, the learner's page color. */
export function ReadingThemeProvider({children}: PropsWithChildren) {
  const {colorScheme} = useTheme();
  return (
    <ThemeProvider
      colorScheme={colorScheme}
      readingTheme={useSetting('readerTheme')}
    >
      {children}
    </ThemeProvider>
  );
}
