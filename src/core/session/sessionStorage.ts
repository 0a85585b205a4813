import {DEFAULT_FREE_LIMITS} from '@phrasetrail/corpus';

import type {TokenPair} from '@core/api';
import type {KeyValueStore, Platform} from '@core/platform';

import type {RestoredState} from './types';

const STATE_KEY = 'session.state';
const TOKENS_KEY = 'session.tokens';

/** The fields that a user stored by an earlier version lacks until the next sync. */
const USER_DEFAULTS = {
  // Leaves the decision to `memberUntil`.
  isMember: true,
  subscription: null,
  freeLimits: DEFAULT_FREE_LIMITS,
};

type StoredTokens = {userId: string; tokens: TokenPair};

/** Resolves with null if the value is missing or corrupt. Rejects if `store` cannot be read. */
async function readJson<Value>(
  store: KeyValueStore,
  key: string,
): Promise<Value | null> {
  const json = await store.getItem(key);
  try {
    return json === null ? null : (JSON.parse(json) as Value);
  } catch {
    return null;
  }
}

/**
 * Keeps the state in `storage` and the tokens in `secureStorage`. The state
 * decides who is signed in, because iOS keeps the keychain after an uninstall.
 */
export function createSessionStorage({
  storage,
  secureStorage,
}: Pick<Platform, 'storage' | 'secureStorage'>) {
  return {
    async loadState(): Promise<RestoredState | null> {
      const state = await readJson<RestoredState>(storage, STATE_KEY);
      return state?.status === 'signedIn'
        ? {...state, user: {...USER_DEFAULTS, ...state.user}}
        : state;
    },
    async loadTokens(userId: string): Promise<TokenPair | null> {
      const stored = await readJson<StoredTokens>(secureStorage, TOKENS_KEY);
      return stored?.userId === userId ? stored.tokens : null;
    },
    saveState: (state: RestoredState) =>
      storage.setItem(STATE_KEY, JSON.stringify(state)),
    saveTokens: (stored: StoredTokens) =>
      secureStorage.setItem(TOKENS_KEY, JSON.stringify(stored)),
    /** Never rejects: leftover tokens are not used, and the next start deletes them. */
    deleteTokens: () =>
      secureStorage.removeItem(TOKENS_KEY).catch(() => undefined),
  };
}
