import {createStore} from 'zustand/vanilla';

import type {TokenPair} from '@core/api';
import {createSerialQueue} from '@core/async';
import type {Platform} from '@core/platform';

import {createSessionStorage} from './sessionStorage';
import type {RestoredState, SessionState, User, UserReference} from './types';

const FIRST_START_STATE = {
  status: 'signedOut',
  isForced: false,
  lastEmail: null,
} satisfies RestoredState;

/** The session's state and its persisted transitions, which run one at a time. */
export function createSessionStore(
  platform: Pick<Platform, 'storage' | 'secureStorage'>,
) {
  const storage = createSessionStorage(platform);
  const store = createStore<SessionState>(() => ({status: 'loading'}));
  // Kept outside `store`, so that no screen or crash report sees them.
  let tokens: TokenPair | null = null;
  const runTransition = createSerialQueue();

  function getUser(): User | null {
    const state = store.getState();
    return state.status === 'signedIn' ? state.user : null;
  }

  function setSession(state: RestoredState, newTokens: TokenPair | null): void {
    tokens = newTokens;
    store.setState(state, true);
  }

  async function saveSession(
    state: RestoredState,
    newTokens: TokenPair | null,
  ): Promise<void> {
    await storage.saveState(state);
    setSession(state, newTokens);
  }

  async function clearSession(state: RestoredState): Promise<void> {
    // Set before it is saved, so that a full disk cannot keep the learner signed in.
    setSession(state, null);
    await storage.deleteTokens();
    await storage.saveState(state);
  }

  function endSession(isForced: boolean, user = getUser()): Promise<void> {
    const lastEmail = user?.email ?? null;
    return clearSession({status: 'signedOut', isForced, lastEmail});
  }

  async function resumeSession(user: User): Promise<void> {
    let storedTokens: TokenPair | null;
    try {
      storedTokens = await storage.loadTokens(user.id);
    } catch {
      // The keychain is locked. Local data needs no token, and `reloadTokens` retries.
      setSession({status: 'signedIn', user}, null);
      return;
    }
    if (storedTokens) {
      setSession({status: 'signedIn', user}, storedTokens);
    } else {
      // A backup restored on another phone has the state but not the keychain.
      await endSession(true, user);
    }
  }

  return {
    store,
    getTokens: () => tokens,
    getUserId: () => getUser()?.id ?? null,

    restore: () =>
      runTransition(async () => {
        if (store.getState().status !== 'loading') {
          return;
        }
        const state = (await storage.loadState()) ?? FIRST_START_STATE;
        if (state.status === 'signedIn') {
          await resumeSession(state.user);
        } else {
          setSession(state, null);
          await storage.deleteTokens();
        }
      }),

    reloadTokens: () =>
      runTransition(async () => {
        const user = getUser();
        if (user && !tokens) {
          await resumeSession(user);
        }
      }),

    signIn: (user: User, newTokens: TokenPair) =>
      runTransition(async () => {
        await storage.saveTokens({userId: user.id, tokens: newTokens});
        await saveSession({status: 'signedIn', user}, newTokens);
      }),

    continueAsGuest: () =>
      runTransition(async () => {
        if (!getUser()) {
          await saveSession({status: 'guest'}, null);
        }
      }),

    updateUser: (user: User) =>
      runTransition(async () => {
        const storedUser = getUser();
        // Every sync delivers the user, up to 10 times a second during a job.
        if (
          storedUser?.id === user.id &&
          JSON.stringify(storedUser) !== JSON.stringify(user)
        ) {
          await saveSession({status: 'signedIn', user}, tokens);
        }
      }),

    replaceTokens: (oldTokens: TokenPair, newTokens: TokenPair) =>
      runTransition(async () => {
        const user = getUser();
        if (!user || tokens !== oldTokens) {
          return;
        }
        try {
          await storage.saveTokens({userId: user.id, tokens: newTokens});
          tokens = newTokens;
        } catch {
          // Using the unsaved refresh token would invalidate the one in the keychain.
          tokens = {...oldTokens, accessToken: newTokens.accessToken};
        }
      }),

    forceSignOut: (refusedTokens: TokenPair) =>
      runTransition(async () => {
        if (tokens === refusedTokens) {
          await endSession(true);
        }
      }),

    signOut: () => runTransition(() => endSession(false)),

    removeStoredUser: ({id, email}: UserReference) =>
      runTransition(async () => {
        const state = store.getState();
        const isLastUser =
          state.status === 'signedOut' && state.lastEmail === email;
        if (isLastUser || getUser()?.id === id) {
          await clearSession({...FIRST_START_STATE, isAccountDeleted: true});
        }
      }),
  };
}
