import {createStore} from 'zustand/vanilla';

import {createSerialQueue} from '@core/async';
import {createErrorLogger} from '@core/diagnostics';
import type {AccountServices, AppServices} from '@core/services';
import type {SessionState} from '@core/session';

import {openAccountServices} from './openAccountServices';

export type AccountState =
  | {status: 'loading' | 'failed'}
  /** `account` is null while nobody is signed in. */
  | {status: 'ready'; sessionKey: string; account: AccountServices | null};

function getSessionKey(session: SessionState): string {
  return session.status === 'signedIn' ? session.user.id : session.status;
}

/** Keeps exactly the session's account open. */
export function createAccountManager(services: AppServices) {
  const {session, settings, accountDeletion} = services;
  const store = createStore<AccountState>(() => ({status: 'loading'}));
  const enqueueTask = createSerialQueue();
  let stopWatchingDeletions: (() => Promise<void>) | undefined;
  const logError = createErrorLogger(
    services.platform.crashReporter,
    'accountOpening',
  );

  /** Transitions run one at a time, because an account must close before the next opens. */
  function enqueueTransition(transition: () => Promise<void>): Promise<void> {
    return enqueueTask(transition).catch(error => {
      logError(error);
      store.setState({status: 'failed'}, true);
    });
  }

  async function closeAccount(): Promise<void> {
    const state = store.getState();
    store.setState({status: 'loading'}, true);
    await stopWatchingDeletions?.();
    if (state.status === 'ready') {
      await state.account?.close();
    }
  }

  async function openSessionAccount(): Promise<void> {
    const sessionState = session.store.getState();
    const sessionKey = getSessionKey(sessionState);
    const state = store.getState();
    if (state.status === 'ready' && state.sessionKey === sessionKey) {
      return;
    }
    await closeAccount();
    const user = sessionState.status === 'signedIn' ? sessionState.user : null;
    stopWatchingDeletions = accountDeletion.watchDeletions(user);
    const account =
      sessionState.status === 'signedOut'
        ? null
        : await openAccountServices(services, user);
    store.setState({status: 'ready', sessionKey, account}, true);
  }

  session.store.subscribe(() => enqueueTransition(openSessionAccount));
  return {
    store,
    /** Restores the settings and the session. Call it again after status `failed`. */
    start: () =>
      enqueueTransition(async () => {
        await settings.restore();
        await session.restore();
        await openSessionAccount();
      }),
    stop: () => enqueueTransition(closeAccount),
  };
}
