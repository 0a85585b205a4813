import type {SqlRow, SqlValue} from '@phrasetrail/corpus';
import type Sqlite from 'better-sqlite3';

type SqlParameters = readonly (SqlValue | Uint8Array)[];

export interface Database {
  selectAll<Row = SqlRow>(sql: string, parameters?: SqlParameters): Row[];
  selectOne<Row = SqlRow>(sql: string, parameters?: SqlParameters): Row | null;
  /** Runs one statement and returns the number of rows that it changed. */
  modify(sql: string, parameters?: SqlParameters): number;
  /** Runs `work` in a transaction, or in a savepoint inside another one. */
  write<Result>(work: () => Result): Result;
  close(): void;
}

/** Wraps `connection` with a cache of prepared statements. */
export function createDatabase(connection: Sqlite.Database): Database {
  const statements = new Map<string, Sqlite.Statement>();

  function getStatement(sql: string): Sqlite.Statement {
    const statement = statements.get(sql) ?? connection.prepare(sql);
    statements.set(sql, statement);
    return statement;
  }

  return {
    selectAll: <Row>(sql: string, parameters: SqlParameters = []) =>
      getStatement(sql).all(parameters) as Row[],
    selectOne: <Row>(sql: string, parameters: SqlParameters = []) =>
      (getStatement(sql).get(parameters) ?? null) as Row | null,
    modify: (sql, parameters = []) => getStatement(sql).run(parameters).changes,
    write: work => connection.transaction(work).immediate(),
    close: () => connection.close(),
  };
}
