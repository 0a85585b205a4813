import Sqlite from 'better-sqlite3';

import {createDatabase, type Database} from '../../database/database';

/** Creates an SQLite file with `schema` and fills it in one transaction. */
export function writeSqliteFile(
  filePath: string,
  schema: string,
  insertRows: (database: Database) => void,
): void {
  const connection = new Sqlite(filePath);
  try {
    connection.exec(schema);
    const database = createDatabase(connection);
    database.write(() => insertRows(database));
  } finally {
    connection.close();
  }
}
