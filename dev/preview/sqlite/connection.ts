import type {SqlRow, SqlValue} from '@phrasetrail/corpus';
import type {Database, PreparedStatement} from '@sqlite.org/sqlite-wasm';

const MAX_CACHED_STATEMENTS = 200;

export interface CachingConnection {
  execute(sql: string, parameters: readonly SqlValue[]): SqlRow[];
  close(): void;
}

function runStatement(
  statement: PreparedStatement,
  parameters: readonly SqlValue[],
): SqlRow[] {
  if (parameters.length > 0) {
    statement.bind(parameters);
  }
  const rows: SqlRow[] = [];
  let columnNames: string[] | undefined;
  while (statement.step()) {
    columnNames ??= statement.getColumnNames();
    const entries = columnNames.map((name, index) => [
      name,
      statement.get(index),
    ]);
    rows.push(Object.fromEntries(entries));
  }
  statement.reset(true);
  return rows;
}

/** Keeps the most recently used prepared statements of `database`. */
export function createCachingConnection(database: Database): CachingConnection {
  const statements = new Map<string, PreparedStatement>();

  function cacheStatement(sql: string, statement: PreparedStatement) {
    statements.set(sql, statement);
    const [oldestSql] = statements.keys();
    if (oldestSql && statements.size > MAX_CACHED_STATEMENTS) {
      statements.get(oldestSql)?.finalize();
      statements.delete(oldestSql);
    }
  }

  return {
    execute(sql, parameters) {
      const statement = statements.get(sql) ?? database.prepare(sql);
      statements.delete(sql);
      try {
        const rows = runStatement(statement, parameters);
        cacheStatement(sql, statement);
        return rows;
      } catch (error) {
        statement.finalize();
        throw error;
      }
    },
    close: () => database.close(),
  };
}
