import type {SqlRow, SqlValue} from '@phrasetrail/corpus';
import type Sqlite from 'better-sqlite3';

import {createGroupWriter} from './groupCommit';

type SqlParameters = readonly (SqlValue | Uint8Array)[];

export interface Database {
  selectAll<Row = SqlRow>(sql: string, parameters?: SqlParameters): Row[];
  selectOne<Row = SqlRow>(sql: string, parameters?: SqlParameters): Row | null;
  /** Runs one statement and returns the number of rows that it changed. */
  modify(sql: string, parameters?: SqlParameters): number;
  /** Runs `work` in a transaction, or in a savepoint inside another one. */
  write<Result>(work: () => Result): Result;
  /** Runs `work` in a transaction that concurrent calls share, and resolves after its commit. */
  writeInGroup<Result>(work: () => Result): Promise<Result>;
  close(): void;
}

/** Wraps `connection` with a cache of prepared statements. */
export function createDatabase(connection: Sqlite.Database): Database {
  const statements = new Map<string, Sqlite.Statement>();
  const transaction = connection.transaction((work: () => unknown) => work());

  function getStatement(sql: string): Sqlite.Statement {
    let statement = statements.get(sql);
    if (!statement) {
      statement = connection.prepare(sql);
      statements.set(sql, statement);
    }
    return statement;
  }

  function write<Result>(work: () => Result): Result {
    return transaction.immediate(work) as Result;
  }

  return {
    selectAll: <Row>(sql: string, parameters: SqlParameters = []) =>
      getStatement(sql).all(parameters) as Row[],
    selectOne: <Row>(sql: string, parameters: SqlParameters = []) =>
      (getStatement(sql).get(parameters) ?? null) as Row | null,
    modify: (sql, parameters = []) => getStatement(sql).run(parameters).changes,
    write,
    writeInGroup: createGroupWriter(connection, write),
    close: () => connection.close(),
  };
}
