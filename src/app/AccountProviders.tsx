import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {QueryClientProvider} from '@tanstack/react-query';
import {type PropsWithChildren, useEffect, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {OverlayHost, showSnackbar} from '@ui/overlays';
import {useTheme} from '@ui/theme';
import {
  createQueryClient,
  invalidateQueriesOnCommit,
  subscribeToUnhandledErrors,
} from '@core/query';
import {
  AccountContext,
  type AccountServices,
  useServices,
} from '@core/services';

/** The state that must not outlive an account: cached queries, navigation and overlays. */
export function AccountProviders({
  account,
  children,
}: PropsWithChildren<{account: AccountServices | null}>) {
  const {colors, colorScheme} = useTheme();
  const {t} = useTranslation();
  const {crashReporter} = useServices().platform;
  const [queryClient] = useState(() => createQueryClient(crashReporter));
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: colorScheme === 'dark',
      colors: {...DefaultTheme.colors, background: colors.background},
    }),
    [colors, colorScheme],
  );

  useEffect(() => {
    if (account) {
      return invalidateQueriesOnCommit(account.database, queryClient);
    }
  }, [account, queryClient]);

  useEffect(
    () =>
      subscribeToUnhandledErrors(queryClient, () =>
        showSnackbar({message: t('saveFailed')}),
      ),
    [queryClient, t],
  );

  return (
    <AccountContext value={account}>
      <QueryClientProvider client={queryClient}>
        <NavigationContainer theme={navigationTheme}>
          <OverlayHost>{children}</OverlayHost>
        </NavigationContainer>
      </QueryClientProvider>
    </AccountContext>
  );
}
