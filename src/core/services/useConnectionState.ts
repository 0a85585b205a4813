import {useEffect, useState} from 'react';

import type {SyncStatus} from '@core/sync';

import {useAccount, useSessionState} from './hooks';

/** The outcome of the last sync, or `guest` if there is no account to sync with. */
export type ConnectionState =
  'online' | 'offline' | 'storageFull' | 'failed' | 'guest';

export function useConnectionState(): ConnectionState {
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

  return isGuest ? 'guest' : connection;
}
