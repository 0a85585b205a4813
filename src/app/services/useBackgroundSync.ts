import {focusManager} from '@tanstack/react-query';
import {useEffect} from 'react';
import {AppState, type AppStateStatus} from 'react-native';

import type {AccountServices} from '@core/services';

/** Tells the sync engine, billing and react-query whether the app is in the foreground. */
export function useBackgroundSync(account: AccountServices | null): void {
  useEffect(() => {
    function handleChange(status: AppStateStatus): void {
      const isActive = status !== 'background';
      account?.syncEngine.setActive(isActive);
      focusManager.setFocused(isActive);
      if (isActive) {
        void account?.billing.resumePurchases();
      }
    }
    handleChange(AppState.currentState);
    const subscription = AppState.addEventListener('change', handleChange);
    return () => subscription.remove();
  }, [account]);
}
