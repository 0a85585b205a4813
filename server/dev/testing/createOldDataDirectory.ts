import {mkdtempSync, readdirSync, readFileSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

import Sqlite from 'better-sqlite3';
import {onTestFinished} from 'vitest';

import {SERVER_DIRECTORY} from '../../src/paths';

/** Creates a data directory for the current test, with a database at `schemaVersion` on which `sql` has run. */
export function createOldDataDirectory(
  schemaVersion: number,
  sql: string,
): string {
  const dataDirectory = mkdtempSync(join(tmpdir(), 'phrasetrail-migration-'));
  onTestFinished(() => rmSync(dataDirectory, {recursive: true}));
  const connection = new Sqlite(join(dataDirectory, 'phrasetrail.sqlite'));
  const directory = join(SERVER_DIRECTORY, 'migrations');
  for (const name of readdirSync(directory).sort().slice(0, schemaVersion)) {
    connection.exec(readFileSync(join(directory, name), 'utf8'));
  }
  connection.pragma(`user_version = ${schemaVersion}`);
  connection.exec(sql);
  connection.close();
  return dataDirectory;
}
