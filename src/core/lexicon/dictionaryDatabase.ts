import type {SqlRow, SqlValue} from '@phrasetrail/corpus';

import type {DatabaseDriver, SqlConnection} from '@core/platform';

export type DictionaryDatabase = ReturnType<typeof createDictionaryDatabase>;

/** A read-only connection whose file can be replaced while queries run. */
export function createDictionaryDatabase(driver: DatabaseDriver) {
  let current: {path: string; connection: SqlConnection} | null = null;
  const pendingQueries = new Set<Promise<unknown>>();

  async function replaceConnection(next: typeof current): Promise<void> {
    const previous = current;
    current = next;
    await Promise.allSettled([...pendingQueries]);
    await previous?.connection.close();
  }

  return {
    getPath: () => current?.path ?? null,
    /** Rejects, and keeps the previous file open, if the file is unreadable. */
    async open(path: string): Promise<void> {
      const connection = await driver.openReadOnly(path);
      try {
        await connection.execute('SELECT 1 FROM entries LIMIT 1');
      } catch (error) {
        await connection.close();
        throw error;
      }
      await replaceConnection({path, connection});
    },
    /** Resolves with no rows while no file is open. */
    async selectRows(
      sql: string,
      parameters: readonly SqlValue[],
    ): Promise<SqlRow[]> {
      if (!current) {
        return [];
      }
      const query = current.connection.execute(sql, parameters);
      pendingQueries.add(query);
      return query.finally(() => pendingQueries.delete(query));
    },
    close: () => replaceConnection(null),
  };
}
