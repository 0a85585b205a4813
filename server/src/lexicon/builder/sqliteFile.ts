import Sqlite from 'better-sqlite3';

import {createDatabase, type Database} from '../../database/database';

/** Creates an SQLite file with `schema` and fills it in one transaction. */
export function writeSqliteFile<Result>(
  filePath: string,
  schema: string,
  insertRows: (database: Database) => Result,
): Result {
  const connection = new Sqlite(filePath);
  try {
    connection.exec(schema);
    const database = createDatabase(connection);
    const result = database.write(() => insertRows(database));
    connection.exec('VACUUM');
    return result;
  } finally {
    connection.close();
  }
}
