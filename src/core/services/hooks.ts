import {createContext, use} from 'react';
import {useStore} from 'zustand';

import type {SettingValues} from '@core/settings';

import type {AccountServices, AppServices} from './types';

export const AppServicesContext = createContext<AppServices | null>(null);
export const AccountContext = createContext<AccountServices | null>(null);

export function useServices(): AppServices {
  const services = use(AppServicesContext);
  if (!services) {
    throw new Error('useServices requires an AppServicesContext ancestor');
  }
  return services;
}

export function useAccount(): AccountServices {
  const account = use(AccountContext);
  if (!account) {
    throw new Error('useAccount requires a signed-in user or a guest');
  }
  return account;
}

export function useSessionState() {
  return useStore(useServices().session.store);
}

export function useRequireMembership() {
  return useServices().membershipGate.requireMembership;
}

export function useIsStorageFull(): boolean {
  return useStore(
    useAccount().syncEngine.store,
    status => status.isStorageFull,
  );
}

export function useSharedFiles(filesHandle: number | undefined) {
  return useServices().platform.shareInbox.findFiles(filesHandle);
}

export function useSetting<Name extends keyof SettingValues>(
  name: Name,
): SettingValues[Name] {
  return useStore(useServices().settings.store, values => values[name]);
}
