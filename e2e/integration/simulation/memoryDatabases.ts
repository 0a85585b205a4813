import Sqlite from 'better-sqlite3';

import {openDatabase} from '@core/db';

/** `close` keeps the data and the prepared statements for the next `open`. */
function createConnection(sqlite) {
  const statements = new Map();
  return {
    async execute(sql, parameters = []) {
      const statement = statements.get(sql) ?? sqlite.prepare(sql);
      statements.set(sql, statement);
      if (statement.reader) {
        return statement.all(parameters);
      }
      statement.run(parameters);
      return [];
    },
    async close() {},
  };
}

/** Returns the bytes of an empty, migrated database. Migrating takes longer than a whole sequence. */
export async function createDatabaseTemplate() {
  const sqlite = new Sqlite(':memory:');
  await openDatabase({open: async () => createConnection(sqlite)}, 'template');
  const template = sqlite.serialize();
  sqlite.close();
  return template;
}

/** Creates the DatabaseDriver of one device, whose databases start as copies of `template`. */
export function createMemoryDriver(template) {
  const databases = new Map();
  return {
    async open(name) {
      if (!databases.has(name)) {
        const sqlite = new Sqlite(template);
        databases.set(name, {sqlite, connection: createConnection(sqlite)});
      }
      return databases.get(name).connection;
    },
    async delete(name) {
      databases.get(name)?.sqlite.close();
      databases.delete(name);
    },
    closeAll: () => databases.forEach(({sqlite}) => sqlite.close()),
  };
}
