import type {SqlRow, SqlValue} from '@phrasetrail/corpus';

import {createSerialQueue} from '@core/async';
import type {SqlConnection, Unsubscribe} from '@core/platform';

import {getAffectedTables, type TableName} from './tableNames';

/** Rows per transaction of an import or a pull. Fewer cost more commits, and more delay other queries. */
export const BULK_INSERT_ROW_COUNT = 400;

type SqlParameters = readonly SqlValue[];

export interface Queryable {
  selectAll<Row = SqlRow>(
    sql: string,
    parameters?: SqlParameters,
  ): Promise<Row[]>;
  selectOne<Row = SqlRow>(
    sql: string,
    parameters?: SqlParameters,
  ): Promise<Row | null>;
}

export interface Transaction extends Queryable {
  /** Runs a statement that modifies `tables` and resolves with its RETURNING rows. */
  modify<Row = SqlRow>(
    tables: TableName | TableName[],
    sql: string,
    parameters?: SqlParameters,
  ): Promise<Row[]>;
}

export type CommitListener = (changedTables: ReadonlySet<TableName>) => void;

export interface Database extends Queryable {
  /**
   * Runs `work` in a transaction, after all earlier reads and writes. `work`
   * must query through its `transaction`: a call on the Database would wait for
   * the transaction to end.
   */
  write<Result>(
    work: (transaction: Transaction) => Promise<Result>,
  ): Promise<Result>;
  subscribe(listener: CommitListener): Unsubscribe;
  close(): Promise<void>;
}

function createQueryable(execute: SqlConnection['execute']): Queryable {
  return {
    selectAll: async <Row>(sql: string, parameters?: SqlParameters) =>
      (await execute(sql, parameters)) as Row[],
    selectOne: async <Row>(sql: string, parameters?: SqlParameters) =>
      ((await execute(sql, parameters))[0] ?? null) as Row | null,
  };
}

/** Serializes all use of `connection`, so that no read sees an uncommitted write. */
export function createDatabase(connection: SqlConnection): Database {
  const listeners = new Set<CommitListener>();
  const enqueueTask = createSerialQueue();

  async function runTransaction<Result>(
    work: (transaction: Transaction) => Promise<Result>,
  ): Promise<Result> {
    const changedTables = new Set<TableName>();
    const queryable = createQueryable((sql, parameters) =>
      connection.execute(sql, parameters),
    );
    const transaction: Transaction = {
      ...queryable,
      modify(tables, sql, parameters) {
        [tables]
          .flat()
          .flatMap(getAffectedTables)
          .forEach(name => changedTables.add(name));
        return queryable.selectAll(sql, parameters);
      },
    };

    let result: Result;
    await connection.execute('BEGIN IMMEDIATE');
    try {
      result = await work(transaction);
      await connection.execute('COMMIT');
    } catch (error) {
      // ROLLBACK fails if SQLite has already rolled back, as it does on a full disk.
      await connection.execute('ROLLBACK').catch(() => undefined);
      throw error;
    }
    if (changedTables.size > 0) {
      listeners.forEach(listener => listener(changedTables));
    }
    return result;
  }

  return {
    ...createQueryable((sql, parameters) =>
      enqueueTask(() => connection.execute(sql, parameters)),
    ),
    write: work => enqueueTask(() => runTransaction(work)),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    close: () => enqueueTask(() => connection.close()),
  };
}
