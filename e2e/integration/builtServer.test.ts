import {once} from 'node:events';
import {rmSync} from 'node:fs';
import {request as createRequest} from 'node:http';

import {createDictionaryClient} from '../../server/dev/testing/dictionaryClient';
import {findPhrase, saveLemma} from './support/actions';
import {startBuiltServer} from './support/builtServer';
import {EMAIL} from './support/device';
import {createBookFile, createDevice} from './support/fileFixture';

async function addDevice(server) {
  const device = await createDevice(server);
  onTestFinished(() => device.account.close());
  await device.signIn();
  return device;
}

async function signIn(server) {
  const postJson = (path, body) =>
    fetch(server.url + path, {
      method: 'POST',
      headers: {'Content-Type': 'application/json'},
      body: JSON.stringify({email: EMAIL, ...body}),
    });
  await postJson('/auth/code/request', {});
  return (
    await postJson('/auth/code/verify', {code: server.readCode(EMAIL)})
  ).json();
}

function createBackup(server) {
  return server.runEntryPoint('backup', [server.backupDirectory]);
}

async function restoreAfterDiskLoss(server) {
  await server.stop('SIGKILL');
  rmSync(server.dataDirectory, {recursive: true});
  await server.runEntryPoint('restore', [server.backupDirectory]);
  await server.start();
}

async function importBook(phone, title) {
  const sourceId = await phone.importFile(createBookFile(title));
  await phone.syncFiles();
  return sourceId;
}

/** Lets `phone` recover, and returns a new device that has only what the server holds then. */
async function recoverToNewDevice(server, phone) {
  await phone.sync();
  await phone.signIn();
  await phone.syncFiles();
  const tablet = await addDevice(server);
  await tablet.syncFiles();
  return tablet;
}

async function downloadFile(device, sourceId) {
  await device.ensureFile(sourceId);
  return device.readFile(sourceId);
}

test('a phone restores the books and Phrases that the backup lacks', async () => {
  const server = await startBuiltServer();
  const phone = await addDevice(server);
  const earlierId = await importBook(phone, 'Earlier');
  await createBackup(server);
  await saveLemma(phone.account, 'hold on');
  const laterId = await importBook(phone, 'Later');

  await restoreAfterDiskLoss(server);

  const tablet = await recoverToNewDevice(server, phone);
  expect(await findPhrase(tablet.account, 'hold on')).toMatchObject({
    state: 'saved',
  });
  for (const id of [earlierId, laterId]) {
    expect(await downloadFile(tablet, id)).toEqual(await phone.readFile(id));
  }
});

test('a phone restores an account that was created after the backup', async () => {
  const server = await startBuiltServer();
  await createBackup(server);
  const phone = await addDevice(server);
  const id = await importBook(phone, 'Later');

  await restoreAfterDiskLoss(server);

  const tablet = await recoverToNewDevice(server, phone);
  expect(await downloadFile(tablet, id)).toEqual(await phone.readFile(id));
});

test('a backup holds converted dictionaries', async () => {
  const server = await startBuiltServer();
  const createClient = async () =>
    createDictionaryClient(server.url, (await signIn(server)).accessToken);
  const client = await createClient();
  await client.importFiles({'tides.csv': 'tide,潮'});
  await expect.poll(client.listDictionaries).toHaveLength(1);
  const expectedDictionaries = await client.listDictionaries();
  await createBackup(server);

  await restoreAfterDiskLoss(server);

  expect(await (await createClient()).listDictionaries()).toEqual(
    expectedDictionaries,
  );
});

test('a running server excludes a restore and a second server', async () => {
  const server = await startBuiltServer();
  await createBackup(server);
  for (const name of ['restore', 'main']) {
    await expect(
      server.runEntryPoint(name, [server.backupDirectory]),
    ).rejects.toThrow('is running on DATA_DIRECTORY');
  }
  expect((await fetch(`${server.url}/health`)).status).toBe(200);
});

test('the server does not start without a secret', async () => {
  const server = await startBuiltServer();
  await expect(
    server.runEntryPoint('main', [], {AUTH_SECRET: ''}),
  ).rejects.toThrow('AUTH_SECRET');
});

test('SIGTERM lets an active request finish', async () => {
  const server = await startBuiltServer();
  const request = createRequest(`${server.url}/auth/code/request`, {
    method: 'POST',
    headers: {'Content-Type': 'application/json', Expect: '100-continue'},
  });
  await once(request, 'continue');
  const exitCode = server.stop();
  await expect.poll(() => server.output).toContain('Shutting down');
  const [response] = await once(
    request.end(JSON.stringify({email: EMAIL})),
    'response',
  );
  expect(response.resume().statusCode).toBe(200);
  expect(await exitCode).toBe(0);
});

test('the output has no token, address or text, even of a failed job', async () => {
  const server = await startBuiltServer();
  const {accessToken, refreshToken} = await signIn(server);
  await fetch(`${server.url}/lexicon/confidential`, {
    headers: {Authorization: `Bearer ${accessToken}`},
  });
  await createDictionaryClient(server.url, accessToken).importFiles({
    'confidential.mdx': 'confidential',
  });
  await expect.poll(() => server.output).toContain('Dictionary not converted');
  await server.stop();
  for (const text of ['confidential', EMAIL, accessToken, refreshToken]) {
    expect(server.output).not.toContain(text);
  }
});
