import {useEffect, useState} from 'react';
import {useStore} from 'zustand';

import {QueryFallback, Screen} from '@ui/components';
import type {Platform} from '@core/platform';

import {AccountProviders} from './AccountProviders';
import {AppProviders} from './AppProviders';
import {RootNavigator} from './navigation/RootNavigator';
import {createAccountManager} from './services/accountManager';
import {createAppServices} from './services/createAppServices';
import {useBackgroundSync} from './services/useBackgroundSync';

export function App({platform}: {platform: Platform}) {
  const [services] = useState(() => createAppServices(platform));
  const [accountManager] = useState(() => createAccountManager(services));
  const state = useStore(accountManager.store);
  useBackgroundSync(state.status === 'ready' ? state.account : null);

  useEffect(() => {
    void accountManager.start();
    services.coreLexicon.start();
    return () => {
      void accountManager.stop();
      void services.coreLexicon.close();
    };
  }, [accountManager, services]);

  return (
    <AppProviders services={services}>
      {state.status === 'ready' ? (
        <AccountProviders key={state.sessionKey} account={state.account}>
          <RootNavigator hasAccount={state.account !== null} />
        </AccountProviders>
      ) : (
        <Screen testID="startup-screen">
          <QueryFallback
            query={{
              isError: state.status === 'failed',
              refetch: accountManager.start,
            }}
          />
        </Screen>
      )}
    </AppProviders>
  );
}
