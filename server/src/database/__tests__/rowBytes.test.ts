import {createOldDataDirectory} from '../../../dev/testing/createOldDataDirectory';
import {createSeededAccount} from '../../../dev/testing/seededAccount';
import {startTestServer} from '../../../dev/testing/startTestServer';
import {storeCompletion} from '../../languageModel/repository';
import {recountRowBytes} from '../rowBytes';

async function startServer(config = {}) {
  const server = await startTestServer({startJobs: false, config});
  onTestFinished(server.close);
  const {database} = server.dependencies;
  const readRowBytes = () =>
    database.selectOne('SELECT row_bytes FROM users').row_bytes;
  return {server, database, readRowBytes};
}

test('the running count equals a recount after inserts, updates and cascading deletes', async () => {
  const {server, database, readRowBytes} = await startServer();
  const {records, syncChanges} = await createSeededAccount(
    server,
    '潮汐',
    Buffer.from('audio'),
  );
  await syncChanges([
    {
      operation: 'update',
      entity: 'folder',
      id: records.folder.id,
      fields: {name: 'A longer name'},
    },
    {operation: 'delete', entity: 'phrase', ids: [records.phrase.id]},
    {operation: 'delete', entity: 'source', ids: [records.source.id]},
  ]);
  const rowBytes = readRowBytes();
  recountRowBytes(database);
  expect(rowBytes).toBe(readRowBytes());
});

test('a replaced completion counts once, in UTF-8 bytes', async () => {
  const {server, database, readRowBytes} = await startServer();
  const {user} = await server.signIn('mei@example.com');
  const scope = {database, userId: user.id};
  storeCompletion(scope, 'prompt', '');
  const previousBytes = readRowBytes();
  storeCompletion(scope, 'prompt', '潮汐');
  expect(readRowBytes()).toBe(previousBytes + 6);
});

test('the rows of a database at schema version 6 are counted', async () => {
  const dataDirectory = createOldDataDirectory(
    6,
    `INSERT INTO users VALUES ('u', 'mei@example.com', 'zh', 0, 'en-US', 20, 'local', NULL, NULL, 0);
     INSERT INTO folders VALUES ('u', 1, 'f', 'Tides', 'name', 0);`,
  );
  const {readRowBytes} = await startServer({dataDirectory});
  expect(readRowBytes()).toBe('ufTidesname'.length + 2 * 8);
});
