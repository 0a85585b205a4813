import type {StoreApi} from 'zustand/vanilla';

import type {ApiSchemas} from '@core/api';
import type {AppleCredential} from '@core/platform';

export type User = ApiSchemas['User'];
export type UserReference = Pick<User, 'id' | 'email'>;

export type SessionState =
  | {status: 'loading'}
  | {
      status: 'signedOut';
      /** True if the session ended without the learner asking for it. */
      isForced: boolean;
      lastEmail: string | null;
      isAccountDeleted?: boolean;
    }
  | {status: 'guest'}
  | {status: 'signedIn'; user: User};

export type RestoredState = Exclude<SessionState, {status: 'loading'}>;

export interface Session {
  store: Omit<StoreApi<SessionState>, 'setState'>;
  /** Loads the stored session, without the network. A repeat has no effect. */
  restore(): Promise<void>;
  requestCode(
    email: string,
    lang: 'zh' | 'en',
  ): Promise<{resendAfterSeconds: number; codeLength: number}>;
  verifyCode(email: string, code: string): Promise<void>;
  signInWithApple(credential: AppleCredential): Promise<void>;
  signInWithGoogle(credential: {identityToken: string}): Promise<void>;
  continueAsGuest(): Promise<void>;
  /** Stores a newer copy of the signed-in user. Any other user is ignored. */
  updateUser(user: User): Promise<void>;
  /** Works offline, and does not wait for the server to revoke the tokens. */
  signOut(): Promise<void>;
  /** Removes the tokens and the email of a deleted `user`, if theirs is the current or the last session. */
  removeStoredUser(user: UserReference): Promise<void>;
}
