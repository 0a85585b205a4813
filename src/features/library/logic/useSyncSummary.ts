import {useEffect, useState} from 'react';
import {useStore} from 'zustand';

import {useAccount, useSessionState} from '@core/services';
import type {SyncStatus} from '@core/sync';

import type {ConnectionState} from './displayStatus';

export interface SyncSummary {
  connection: ConnectionState;
  hasUnsentChanges: boolean;
  isFirstDownload: boolean;
}

export function useSyncSummary(): SyncSummary {
  const {store} = useAccount().syncEngine;
  const isGuest = useSessionState().status === 'guest';
  const [connection, setConnection] = useState<ConnectionState>('online');

  useEffect(() => {
    function updateConnection({phase}: SyncStatus) {
      // Each retry passes through `syncing`, which would make a notice flicker.
      if (phase !== 'syncing') {
        setConnection(phase === 'idle' ? 'online' : phase);
      }
    }
    updateConnection(store.getState());
    return store.subscribe(updateConnection);
  }, [store]);

  return {
    connection: isGuest ? 'guest' : connection,
    hasUnsentChanges: useStore(store, status => status.pendingChangeCount > 0),
    isFirstDownload: useStore(store, status => status.isFirstDownload),
  };
}
