import {mkdirSync, rmSync} from 'node:fs';
import {join} from 'node:path';

import type {SqlRow} from '@phrasetrail/corpus';
import Sqlite from 'better-sqlite3';

import type {DatabaseDriver, SqlConnection} from '@core/platform';

export function openNodeConnection(
  filePath: string,
  options?: Sqlite.Options,
): SqlConnection {
  const sqlite = new Sqlite(filePath, options);
  return {
    async execute(sql, parameters = []) {
      const statement = sqlite.prepare<unknown[], SqlRow>(sql);
      if (statement.reader) {
        return statement.all(parameters);
      }
      statement.run(parameters);
      return [];
    },
    async close() {
      sqlite.close();
    },
  };
}

/** Keeps databases under `documentDirectory`, beside the FileStore's files. */
export function createNodeDatabaseDriver(
  documentDirectory: string,
): DatabaseDriver {
  const databaseDirectory = join(documentDirectory, 'databases');
  return {
    async open(name) {
      mkdirSync(databaseDirectory, {recursive: true});
      return openNodeConnection(join(databaseDirectory, name));
    },
    async delete(name) {
      rmSync(join(databaseDirectory, name), {force: true});
    },
    async openReadOnly(path) {
      return openNodeConnection(join(documentDirectory, path), {
        readonly: true,
      });
    },
  };
}
