import {readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';

import Sqlite from 'better-sqlite3';

import {SERVER_DIRECTORY} from '../paths';
import {createDatabase, type Database} from './database';
import {recountRowBytes, trackRowBytes} from './rowBytes';

const MIGRATIONS_DIRECTORY = join(SERVER_DIRECTORY, 'migrations');
/** A commit can scan the whole cache, so a larger one slows writes. */
const CACHE_SIZE_KIB = 32 * 1024;

function applyMigrations(connection: Sqlite.Database): void {
  const fileNames = readdirSync(MIGRATIONS_DIRECTORY)
    .filter(fileName => fileName.endsWith('.sql'))
    .sort();
  const storedVersion = Number(
    connection.pragma('user_version', {simple: true}),
  );
  if (storedVersion > fileNames.length) {
    throw new Error(
      `Database schema version ${storedVersion} is newer than the supported version ${fileNames.length}`,
    );
  }
  for (const [offset, fileName] of fileNames.slice(storedVersion).entries()) {
    connection.transaction(() => {
      connection.exec(
        readFileSync(join(MIGRATIONS_DIRECTORY, fileName), 'utf8'),
      );
      connection.pragma(`user_version = ${storedVersion + offset + 1}`);
      if (fileName === fileNames.at(-1)) {
        recountRowBytes(createDatabase(connection));
      }
    })();
  }
}

/** Opens the user database at `filePath` and applies the migrations that it lacks. */
export function openDatabase(filePath: string): Database {
  const connection = new Sqlite(filePath);
  connection.pragma('journal_mode = WAL');
  // FULL syncs the log on each commit, so an acknowledged change survives a power cut.
  connection.pragma('synchronous = FULL');
  connection.pragma('foreign_keys = ON');
  // Otherwise the text of deleted rows stays readable in the file's free pages.
  connection.pragma('secure_delete = ON');
  connection.pragma(`cache_size = -${CACHE_SIZE_KIB}`);
  applyMigrations(connection);
  // Otherwise a savepoint journals to a file. It follows the migrations, which sort whole tables.
  connection.pragma('temp_store = MEMORY');
  const database = createDatabase(connection);
  trackRowBytes(database);
  return database;
}
