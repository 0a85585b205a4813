import {readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';

import Sqlite from 'better-sqlite3';

import {SERVER_DIRECTORY} from '../../paths';

test('a Card of schema version 6 migrates as not imported', () => {
  const directory = join(SERVER_DIRECTORY, 'migrations');
  const scripts = readdirSync(directory)
    .sort()
    .map(name => readFileSync(join(directory, name), 'utf8'));
  const connection = new Sqlite(':memory:');
  connection.pragma('foreign_keys = OFF');
  connection.exec(scripts.slice(0, 6).join('\n'));
  connection.exec(
    "INSERT INTO cards VALUES ('user', 1, 'card', 'phrase', 'recall', NULL, 1, NULL, 1)",
  );

  connection.exec(scripts.slice(6).join('\n'));

  expect(connection.prepare('SELECT * FROM cards').all()).toMatchObject([
    {is_suspended: 1, is_imported: 0},
  ]);
});
