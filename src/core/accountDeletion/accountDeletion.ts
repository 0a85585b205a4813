import type {ApiClient} from '@core/api';
import type {Platform} from '@core/platform';
import type {Session, UserReference} from '@core/session';
import {createTaskLoop} from '@core/sync';

import {eraseAccount, eraseTemporaryFiles} from './eraseAccount';
import {createStoredAccounts} from './storedAccounts';

export interface AccountDeletion {
  /** Deletes the account on the server and signs out. The next watcher erases its data. */
  deleteAccount(user: UserReference): Promise<void>;
  /**
   * Erases each closed account that any device has deleted, until the returned
   * function is called. `openUser` is null for the guest and while signed out.
   */
  watchDeletions(openUser: UserReference | null): () => Promise<void>;
}

interface Dependencies {
  platform: Platform;
  api: ApiClient;
  session: Session;
  onError(error: unknown): void;
}

export function createAccountDeletion({
  platform,
  api,
  session,
  onError,
}: Dependencies): AccountDeletion {
  const {listAccounts, addAccount, markDeleted, removeAccount} =
    createStoredAccounts(platform.storage);

  async function recordDeletion(user: UserReference): Promise<void> {
    // On a full disk, the watcher learns of the deletion from the server.
    await markDeleted(user.id).catch(onError);
    await session.removeStoredUser(user).catch(onError);
  }

  async function eraseStoredAccount(userId: string): Promise<void> {
    try {
      if (session.store.getState().status === 'signedOut') {
        await eraseTemporaryFiles(platform);
      }
      await eraseAccount(platform, userId);
      await removeAccount(userId);
    } catch (error) {
      onError(error);
      throw error;
    }
  }

  async function eraseDeletedAccounts(
    openUserId: string | undefined,
    signal: AbortSignal,
  ) {
    async function applyDeletion(user: UserReference): Promise<void> {
      await recordDeletion(user);
      if (user.id !== openUserId) {
        await eraseStoredAccount(user.id);
      }
    }

    const accounts = await listAccounts();
    for (const account of accounts.filter(({isDeleted}) => isDeleted)) {
      await applyDeletion(account);
    }
    // The open account needs no request: its deletion forces a sign-out.
    const signedOutAccounts = accounts.filter(
      ({id, isDeleted}) => !isDeleted && id !== openUserId,
    );
    for (const account of signedOutAccounts) {
      const status = await api.requestPublic('post', '/auth/deletion-status', {
        body: {userId: account.id},
        signal,
      });
      if (status.isDeleted) {
        await applyDeletion(account);
      }
    }
  }

  return {
    async deleteAccount(user) {
      await api.forUser(user.id).request('delete', '/me');
      await recordDeletion(user);
    },
    watchDeletions(openUser) {
      if (openUser) {
        addAccount(openUser).catch(onError);
      }
      const loop = createTaskLoop(signal =>
        eraseDeletedAccounts(openUser?.id, signal),
      );
      loop.start();
      // The listener is also called at once, which starts the first run.
      const unsubscribe = platform.connectivity.subscribe(loop.resume);
      return () => {
        unsubscribe();
        return loop.stop();
      };
    },
  };
}
