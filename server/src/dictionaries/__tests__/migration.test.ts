import {mkdtempSync, readdirSync, readFileSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

import Sqlite from 'better-sqlite3';

import {SERVER_DIRECTORY} from '../../paths';
import {startDictionaryServer} from './dictionaryFixture';

test('a user of schema version 6 can import a dictionary', async () => {
  const dataDirectory = mkdtempSync(join(tmpdir(), 'phrasetrail-migration-'));
  onTestFinished(() => rmSync(dataDirectory, {recursive: true}));
  const connection = new Sqlite(join(dataDirectory, 'phrasetrail.sqlite'));
  const directory = join(SERVER_DIRECTORY, 'migrations');
  for (const name of readdirSync(directory).sort().slice(0, 6)) {
    connection.exec(readFileSync(join(directory, name), 'utf8'));
  }
  connection.exec(`
    PRAGMA user_version = 6;
    INSERT INTO users (id, email, explanation_lang, auto_pronounce, voice, daily_new_limit, created_at)
    VALUES ('mei', 'mei@example.com', 'zh', 1, 'en-US', 20, 0);
  `);
  connection.close();

  const server = await startDictionaryServer({config: {dataDirectory}});
  await server.importFiles({'harbor.csv': 'tide,潮'});
  expect(
    server.dependencies.database.selectAll('SELECT * FROM dictionaries'),
  ).toMatchObject([{user_id: 'mei', state: 'converting'}]);
});
