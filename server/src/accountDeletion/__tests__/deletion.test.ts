import {randomUUID} from 'node:crypto';
import {setImmediate} from 'node:timers/promises';

import supertest from 'supertest';

import {createOldDataDirectory} from '../../../dev/testing/createOldDataDirectory';
import {startTestServer} from '../../../dev/testing/startTestServer';
import {startFileFixture} from '../../files/__tests__/fileFixture';
import {startTranscriptionFixture} from '../../transcription/__tests__/transcriptionFixture';
import {listUserTables, markUserDeleted, PURGE_BATCH_SIZE} from '../repository';

const EMAIL = 'mei@example.com';
/** These outlive an account, and then hold neither its id nor its email. */
const RETAINED_TABLES = [
  'apple_revocations',
  'deleted_users',
  'subscription_transactions',
  'subscriptions',
  'sync_epoch',
  'user_id_key',
];

async function startFixture(config = {}) {
  const server = await startTestServer({startJobs: false, config});
  onTestFinished(server.close);
  const credentials = await server.signIn(EMAIL);
  const client = supertest
    .agent(server.url)
    .auth(credentials.accessToken, {type: 'bearer'});
  return {
    ...credentials,
    ...server.dependencies,
    server,
    client,
    async deleteAccount() {
      await client.delete('/me').expect(200);
      await server.dependencies.accountCleaner.runCleanup();
    },
  };
}

function listTables(database) {
  return database
    .selectAll(
      "SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT LIKE 'sqlite%' ORDER BY rowid",
    )
    .map(({name}) => name)
    .filter(name => !RETAINED_TABLES.includes(name));
}

function readTables(database, tableNames = listTables(database)) {
  return Object.fromEntries(
    tableNames.map(name => [name, database.selectAll(`SELECT * FROM ${name}`)]),
  );
}

/** Gives `user` a row in every table, future ones included. Every key is their id, so foreign keys hold. */
function fillTables(database, user) {
  database.modify('PRAGMA ignore_check_constraints = ON');
  for (const tableName of listTables(database).filter(
    name => name !== 'users',
  )) {
    const columns = database.selectAll(
      `SELECT name, type FROM pragma_table_info(?) WHERE "notnull" OR (pk AND type = 'TEXT') OR name = 'user_id'`,
      [tableName],
    );
    database.modify(
      `INSERT INTO ${tableName} (${columns.map(({name}) => name)}) VALUES (${columns.map(() => '?')})`,
      columns.map(({name, type}) =>
        type === 'TEXT' ? (user[name] ?? user.id) : Date.now(),
      ),
    );
  }
}

function insertSentences(database, userId, rowCount) {
  database.modify(
    `WITH RECURSIVE numbers (n) AS (SELECT 1 UNION ALL SELECT n + 1 FROM numbers WHERE n < ?)
     INSERT INTO sentences (user_id, revision, id, source_id, sentence_index, paragraph_index, is_heading, text)
     SELECT ?, n, n, 'source', n, 0, 0, 'The tide came in.' FROM numbers`,
    [rowCount, userId],
  );
}

test('every table loses the rows of the user and keeps those of others', async () => {
  const {accountCleaner, database, server, user} = await startFixture();
  fillTables(database, user);
  const expectedTables = readTables(database);
  const otherAccount = await server.signIn('lin@example.com');
  fillTables(database, otherAccount.user);

  await supertest(server.url)
    .delete('/me')
    .auth(otherAccount.accessToken, {type: 'bearer'});
  await accountCleaner.runCleanup();

  expect(readTables(database)).toEqual(expectedTables);
});

test('the retained rows do not name the user', async () => {
  const {database, user, deleteAccount} = await startFixture();
  database.modify(
    "INSERT INTO subscriptions (store, id, user_id) VALUES ('apple', '1', ?)",
    [user.id],
  );
  await deleteAccount();
  expect(JSON.stringify(readTables(database, RETAINED_TABLES))).not.toMatch(
    new RegExp(`${user.id}|${EMAIL}`),
  );
});

test('a table is purged before the tables that it refers to', async () => {
  const {database} = await startFixture();
  const tableNames = listUserTables(database);
  const earlierParents = tableNames.flatMap((name, index) =>
    database
      .selectAll('SELECT "table" FROM pragma_foreign_key_list(?)', [name])
      .filter(({table}) => tableNames.slice(0, index).includes(table)),
  );
  expect(earlierParents).toEqual([]);
});

test('both tokens stop working before the purge', async () => {
  const {client, database, refreshToken, user} = await startFixture();
  markUserDeleted({database, userId: user.id});
  expect((await client.get('/me')).status).toBe(401);
  expect((await client.post('/auth/refresh').send({refreshToken})).status).toBe(
    401,
  );
});

test('the email can start a new account before the purge', async () => {
  const {database, server, user} = await startFixture();
  markUserDeleted({database, userId: user.id});
  expect((await server.signIn(EMAIL)).user.id).not.toBe(user.id);
});

test('a large account is purged one batch for each turn of the event loop', async () => {
  const {accountCleaner, database, user} = await startFixture();
  insertSentences(database, user.id, 3 * PURGE_BATCH_SIZE);
  markUserDeleted({database, userId: user.id});

  void accountCleaner.runCleanup();
  const remainingBatchCounts = new Set();
  while (!remainingBatchCounts.has(0)) {
    remainingBatchCounts.add(
      database.selectAll('SELECT 1 FROM sentences').length / PURGE_BATCH_SIZE,
    );
    await setImmediate();
  }

  expect([...remainingBatchCounts]).toEqual([3, 2, 1, 0]);
});

test('a restart completes the interrupted deletion of an account from schema version 6', async () => {
  const dataDirectory = createOldDataDirectory(
    6,
    `INSERT INTO users (id, email, explanation_lang, auto_pronounce, voice, daily_new_limit, created_at)
     VALUES ('lin', 'lin@example.com', 'zh', 0, 'en-US', 20, 1)`,
  );
  const firstServer = await startTestServer({
    startJobs: false,
    config: {dataDirectory},
  });
  insertSentences(firstServer.dependencies.database, 'lin', 10);
  markUserDeleted({...firstServer.dependencies, userId: 'lin'});
  await firstServer.close();

  const {database} = await startFixture({dataDirectory});

  await expect
    .poll(() => readTables(database))
    .toMatchObject({users: [{email: EMAIL}], sentences: []});
});

test('only a deleted user has the deletion status', async () => {
  const {client, user, deleteAccount} = await startFixture();
  const isDeleted = async userId =>
    (await client.post('/auth/deletion-status').send({userId})).body.isDeleted;
  expect(await isDeleted(user.id)).toBe(false);
  await deleteAccount();
  expect(await isDeleted(user.id)).toBe(true);
  // A user that a restored backup lacks must keep the data on their phone.
  expect(await isDeleted(randomUUID())).toBe(false);
});

test('stored files are deleted', async () => {
  const {listFiles, sendRequest, server, uploadFile} = await startFileFixture();
  await uploadFile();
  expect(listFiles()).toHaveLength(1);
  await sendRequest('DELETE', '/me');
  await server.dependencies.accountCleaner.runCleanup();
  expect(listFiles()).toEqual([]);
});

test('an upload in progress leaves no file', async () => {
  const fixture = await startFileFixture({logLevel: 'silent'});
  fixture.beginUpload();
  await fixture.waitForPartialFile();
  await fixture.sendRequest('DELETE', '/me');
  await expect.poll(fixture.listFiles).toEqual([]);
});

test('a running job is aborted and not repeated', async () => {
  const {selectAll, startPausedJob, transcriber, deleteAccount} =
    await startTranscriptionFixture();
  const transcribeFile = vi.spyOn(transcriber, 'transcribeFile');
  await startPausedJob();
  await deleteAccount();
  await expect.poll(() => selectAll('SELECT * FROM users')).toEqual([]);
  expect(transcriber.runs).toHaveLength(1);
  expect(transcribeFile.mock.calls[0][1].signal.aborted).toBe(true);
});
