import {createSerialQueue} from '@core/async';
import type {KeyValueStore} from '@core/platform';
import type {UserReference} from '@core/session';

const STORAGE_KEY = 'storedAccounts';

interface StoredAccount extends UserReference {
  /** True from the server's confirmation until the data is erased. */
  isDeleted: boolean;
}

/** The accounts that have data on this phone, signed in or not. */
export function createStoredAccounts(storage: KeyValueStore) {
  const enqueueTask = createSerialQueue();

  async function loadAccounts(): Promise<StoredAccount[]> {
    return JSON.parse((await storage.getItem(STORAGE_KEY)) ?? '[]');
  }

  function updateAccounts(
    update: (accounts: StoredAccount[]) => StoredAccount[],
  ) {
    return enqueueTask(async () =>
      storage.setItem(
        STORAGE_KEY,
        JSON.stringify(update(await loadAccounts())),
      ),
    );
  }

  return {
    listAccounts: () => enqueueTask(loadAccounts),
    addAccount: ({id, email}: UserReference) =>
      updateAccounts(accounts =>
        accounts.some(account => account.id === id)
          ? accounts
          : [...accounts, {id, email, isDeleted: false}],
      ),
    markDeleted: (id: string) =>
      updateAccounts(accounts =>
        accounts.map(account =>
          account.id === id ? {...account, isDeleted: true} : account,
        ),
      ),
    removeAccount: (id: string) =>
      updateAccounts(accounts => accounts.filter(account => account.id !== id)),
  };
}
