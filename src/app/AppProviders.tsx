import {type PropsWithChildren, useEffect, useMemo} from 'react';
import {I18nextProvider} from 'react-i18next';
import {Appearance, StatusBar, useColorScheme} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {useStore} from 'zustand';

import {ThemeProvider} from '@ui/theme';
import {createI18n, resolveLanguage} from '@core/i18n';
import {type AppServices, AppServicesContext} from '@core/services';

import {CrashBoundary} from './CrashBoundary';
import {PlaybackHost} from './PlaybackHost';

export function AppProviders({
  services,
  children,
}: PropsWithChildren<{services: AppServices}>) {
  const {platform, settings} = services;
  const theme = useStore(settings.store, values => values.theme);
  const language = useStore(settings.store, values => values.interfaceLanguage);
  const i18n = useMemo(
    () => createI18n(resolveLanguage(language, platform.getLanguageTags())),
    [language, platform],
  );
  const systemColorScheme = useColorScheme();
  const isDark = (theme === 'system' ? systemColorScheme : theme) === 'dark';

  // Native views such as the keyboard and the file picker follow this setting.
  useEffect(() => {
    Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
  }, [theme]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <AppServicesContext value={services}>
          <I18nextProvider i18n={i18n}>
            <ThemeProvider colorScheme={isDark ? 'dark' : 'light'}>
              <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
              <CrashBoundary>
                <PlaybackHost />
                {children}
              </CrashBoundary>
            </ThemeProvider>
          </I18nextProvider>
        </AppServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
