import {readdirSync} from 'node:fs';

import {createAccountManager} from '@app/services/accountManager';
import {createAppServices} from '@app/services/createAppServices';
import {NetworkError, SignInRequiredError} from '@core/api';
import {createTestPlatform} from '@dev/testing/platform';

import {FAKE_IDENTITY_PROVIDERS} from '../../server/dev/fakes/identityProviders';
import {startTestServer} from '../../server/dev/testing/startTestServer';
import {createMdxFile, waitUntil} from './support/dictionaryFixture';

let server;
beforeAll(async () => {
  server = await startTestServer({identityProviders: FAKE_IDENTITY_PROVIDERS});
});
afterAll(() => server.close());

const createEmail = () => `${crypto.randomUUID()}@example.com`;

async function launchApp(
  platform = createTestPlatform({apiBaseUrl: server.url}),
) {
  const stores = [platform.storage, platform.secureStorage];
  stores.forEach(store => vi.spyOn(store, 'setItem'));
  const services = createAppServices(platform);
  const manager = createAccountManager(services);
  const {session} = services;
  await manager.start();
  onTestFinished(manager.stop);
  const waitForSession = key =>
    waitUntil(() => manager.store.getState().sessionKey === key);

  /** Returns every stored key with its value. */
  async function readStorage() {
    const items = {};
    for (const store of stores) {
      for (const [key] of store.setItem.mock.calls) {
        items[key] = (await store.getItem(key)) ?? undefined;
      }
    }
    return JSON.stringify(items);
  }

  return {
    ...services,
    readStorage,
    stop: manager.stop,
    getAccount: () => manager.store.getState().account,
    listFiles: () =>
      readdirSync(platform.documentDirectory, {
        recursive: true,
        withFileTypes: true,
      })
        .filter(entry => entry.isFile())
        .map(({name}) => name),
    async signIn(email = createEmail()) {
      await session.signInWithGoogle({identityToken: email});
      const {user} = session.store.getState();
      await waitForSession(user.id);
      return user;
    },
    async signOut() {
      await session.signOut();
      await waitForSession('signedOut');
    },
    waitUntilErased: ({id}) =>
      waitUntil(
        async () =>
          !(await platform.storage.getItem('storedAccounts')).includes(id),
      ),
  };
}

async function importText(phone) {
  const {importer} = phone.getAccount();
  const sourceId = await importer.importSource({
    input: 'The ferry set off at dawn.',
  });
  await importer.waitUntilIdle();
  await phone.platform.files.writeText(
    `sources/${sourceId}/cover.jpg`,
    'image',
  );
  return sourceId;
}

async function deleteOnOtherPhone({email}) {
  const otherPhone = await launchApp();
  await otherPhone.accountDeletion.deleteAccount(
    await otherPhone.signIn(email),
  );
}

test('deletion leaves no file and no stored value of the account', async () => {
  const phone = await launchApp();
  const user = await phone.signIn();
  const {database, dictionaries, pdfPasswords, requestQueue} =
    phone.getAccount();
  const {filePicker, files} = phone.platform;
  await pdfPasswords.setPassword(await importText(phone), 'secret');
  await requestQueue.enqueue('updateUser', {voice: 'en-GB'});
  filePicker.setFile(createMdxFile('Harbors'));
  dictionaries.importFiles(await filePicker.pickFiles());
  await waitUntil(
    () => dictionaries.store.getState().dictionaries[0]?.isOnPhone,
  );
  await files.writeText('links/partial', 'page');
  await files.writeText('podcasts/artwork.jpg', 'image');
  await database.write(transaction =>
    transaction.modify(
      'episode_lists',
      `INSERT INTO episode_lists (url_key, refreshed_at, episode_count, artwork_path, episodes)
       VALUES ('feed', 0, 0, 'podcasts/artwork.jpg', '[]')`,
    ),
  );

  await phone.accountDeletion.deleteAccount(user);
  await phone.waitUntilErased(user);

  expect(phone.listFiles()).toEqual([]);
  expect(await phone.readStorage()).not.toMatch(
    new RegExp(`${user.id}|${user.email}`),
  );
});

test('deletion removes the last export', async () => {
  const phone = await launchApp();
  const deleteSharedFiles = vi.spyOn(phone.platform, 'deleteSharedFiles');
  const user = await phone.signIn();
  await phone.accountDeletion.deleteAccount(user);
  await phone.waitUntilErased(user);
  expect(deleteSharedFiles).toHaveBeenCalled();
});

test('another account on the phone keeps its files', async () => {
  const phone = await launchApp();
  await phone.signIn();
  await importText(phone);
  await phone.signOut();
  const expectedFiles = phone.listFiles();
  const user = await phone.signIn();
  await importText(phone);

  await phone.accountDeletion.deleteAccount(user);
  await phone.waitUntilErased(user);

  expect(phone.listFiles()).toEqual(expectedFiles);
});

test('a signed-in phone erases the account at its next sync', async () => {
  const phone = await launchApp();
  const user = await phone.signIn();
  const {syncEngine} = phone.getAccount();
  await deleteOnOtherPhone(user);

  await syncEngine.syncNow();
  await phone.waitUntilErased(user);

  expect(phone.listFiles()).toEqual([]);
  expect(phone.session.store.getState().isAccountDeleted).toBe(true);
});

test('a phone that missed a deletion sends nothing to the new account of that email', async () => {
  const phone = await launchApp();
  const user = await phone.signIn();
  await importText(phone);
  await phone.stop();
  await deleteOnOtherPhone(user);
  await (await launchApp()).signIn(user.email);

  const relaunchedPhone = await launchApp(phone.platform);
  await expect(relaunchedPhone.api.request('get', '/me')).rejects.toThrow(
    SignInRequiredError,
  );
  await relaunchedPhone.signIn(user.email);
  const {database, syncEngine} = relaunchedPhone.getAccount();
  await syncEngine.syncNow();

  expect(await database.selectAll('SELECT id FROM sources')).toEqual([]);
  await relaunchedPhone.waitUntilErased(user);
});

test('a signed-out phone erases the account when it reconnects', async () => {
  const phone = await launchApp();
  const user = await phone.signIn();
  await phone.signOut();
  await deleteOnOtherPhone(user);

  phone.platform.connectivity.setConnected(true);
  await phone.waitUntilErased(user);

  expect(phone.listFiles()).toEqual([]);
});

test('the next start completes an interrupted erasure without a connection', async () => {
  const phone = await launchApp();
  const user = await phone.signIn();
  const logError = vi.spyOn(console, 'error').mockImplementation(() => {});
  const deleteDatabase = vi
    .spyOn(phone.platform.databases, 'delete')
    .mockRejectedValue(new Error('I/O error'));
  await phone.accountDeletion.deleteAccount(user);
  await waitUntil(() => deleteDatabase.mock.calls.length > 0);
  await phone.stop();
  deleteDatabase.mockRestore();
  logError.mockRestore();

  await launchApp({...phone.platform, apiBaseUrl: 'unreachable://api'});
  await phone.waitUntilErased(user);

  expect(phone.listFiles()).toEqual([]);
});

test('without a connection, deletion fails and the learner stays signed in', async () => {
  const phone = await launchApp();
  const user = await phone.signIn();
  await phone.stop();
  const {accountDeletion, session} = await launchApp({
    ...phone.platform,
    apiBaseUrl: 'unreachable://api',
  });

  await expect(accountDeletion.deleteAccount(user)).rejects.toThrow(
    NetworkError,
  );
  expect(session.store.getState().status).toBe('signedIn');
});

test('a late answer of a provider does not replace the signed-in account', async () => {
  const {session, signIn} = await launchApp();
  const {id} = await signIn();
  await session.signInWithGoogle({identityToken: createEmail()});
  expect(session.store.getState().user.id).toBe(id);
});
