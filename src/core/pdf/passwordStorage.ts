import {createSerialQueue} from '@core/async';
import type {KeyValueStore} from '@core/platform';

type PasswordsBySourceId = Record<string, string>;

export function getPasswordsKey(userId: string | null): string {
  return `pdfPasswords.${userId ?? 'guest'}`;
}

/** Keeps one item for each account. The guest's item joins the first account that is read. */
export function createPasswordStorage(
  storage: KeyValueStore,
  userId: string | null,
) {
  const enqueueTask = createSerialQueue();
  const key = getPasswordsKey(userId);
  let cache: PasswordsBySourceId | null = null;

  async function writePasswords(passwords: PasswordsBySourceId) {
    await (Object.keys(passwords).length > 0
      ? storage.setItem(key, JSON.stringify(passwords))
      : storage.removeItem(key));
    cache = passwords;
  }

  async function loadPasswords(): Promise<PasswordsBySourceId> {
    const guestKey = getPasswordsKey(null);
    const passwords = JSON.parse((await storage.getItem(key)) ?? '{}');
    const guestJson = key === guestKey ? null : await storage.getItem(guestKey);
    if (guestJson) {
      await writePasswords(Object.assign(passwords, JSON.parse(guestJson)));
      await storage.removeItem(guestKey);
    }
    return passwords;
  }

  async function getPasswords() {
    cache ??= await loadPasswords();
    return cache;
  }

  return {
    readPasswords: () => enqueueTask(getPasswords),
    /** A `password` of null removes the entry. */
    writePassword: (sourceId: string, password: string | null) =>
      enqueueTask(async () => {
        const passwords = {...(await getPasswords())};
        if (password === null) {
          delete passwords[sourceId];
        } else {
          passwords[sourceId] = password;
        }
        await writePasswords(passwords);
      }),
  };
}
