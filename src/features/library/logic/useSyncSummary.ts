import {useStore} from 'zustand';

import {
  type ConnectionState,
  useAccount,
  useConnectionState,
} from '@core/services';

export interface SyncSummary {
  connection: ConnectionState;
  hasUnsentChanges: boolean;
  isFirstDownload: boolean;
}

export function useSyncSummary(): SyncSummary {
  const {store} = useAccount().syncEngine;
  return {
    connection: useConnectionState(),
    hasUnsentChanges: useStore(store, status => status.pendingChangeCount > 0),
    isFirstDownload: useStore(store, status => status.isFirstDownload),
  };
}
