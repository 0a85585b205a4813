import {NetworkError} from '@core/api';
import {deleteSource} from '@core/corpus';
import {seedSource} from '@dev/testing/corpus';
import {openTestDatabase} from '@dev/testing/database';
import {createTestPlatform} from '@dev/testing/platform';

import {createPdfPasswords} from '../passwords';

jest.useFakeTimers();

let platform;
let database;
let request;

beforeEach(async () => {
  platform = createTestPlatform();
  database = await openTestDatabase();
  request = jest.fn();
});

afterEach(() => jest.clearAllTimers());

function openPasswords(userId) {
  const api = {forUser: () => ({request})};
  return createPdfPasswords({
    platform,
    userId,
    api,
    database,
    syncEngine: {syncNow: jest.fn()},
  });
}

async function storePassword(userId, errorCode = 'passwordRequired') {
  const {source} = await seedSource(database, {
    type: 'pdf',
    sentences: [],
    status: 'failed',
    errorCode,
  });
  const passwords = openPasswords(userId);
  await passwords.setPassword(source.id, 'tide');
  await jest.advanceTimersByTimeAsync(0);
  return {passwords, id: source.id};
}

test('sends the password that the server waits for', async () => {
  const {id} = await storePassword('mei');
  expect(request).toHaveBeenCalledWith(
    'post',
    '/sources/{id}/password',
    expect.objectContaining({params: {id}, body: {password: 'tide'}}),
  );
});

test('does not repeat a password that the server has rejected', async () => {
  await storePassword('mei', 'passwordIncorrect');
  expect(request).not.toHaveBeenCalled();
});

test('sends the password again when the connection returns', async () => {
  request.mockRejectedValueOnce(new NetworkError('Offline'));
  await storePassword('mei');
  platform.connectivity.setConnected(true);
  await jest.advanceTimersByTimeAsync(0);
  expect(request).toHaveBeenCalledTimes(2);
});

test('removes the password from the keychain with its Source', async () => {
  const {id} = await storePassword('mei');
  await deleteSource(database, platform.files, id);
  await jest.runOnlyPendingTimersAsync();
  expect(await platform.secureStorage.getItem('pdfPasswords.mei')).toBeNull();
});

test("a guest's password joins only the first account", async () => {
  const {passwords, id} = await storePassword(null);
  await passwords.close();
  expect(await openPasswords('mei').getPassword(id)).toBe('tide');
  expect(await openPasswords('lan').getPassword(id)).toBeNull();
});
