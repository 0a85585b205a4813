import type {QueryClient, QueryFilters} from '@tanstack/react-query';

import type {Database, TableName} from '@core/db';
import type {Unsubscribe} from '@core/platform';

/** A bulk write commits many times a second, and refetching after each commit would slow it. */
const THROTTLE_INTERVAL_MS = 150;

/** Refetches the queries that read a table whenever a commit changes it. */
export function invalidateQueriesOnCommit(
  database: Database,
  queryClient: QueryClient,
): Unsubscribe {
  let pendingTables = new Set<TableName>();
  let isRunning = false;

  async function invalidatePendingTables(): Promise<void> {
    isRunning = true;
    while (pendingTables.size > 0) {
      const changedTables = pendingTables;
      pendingTables = new Set();
      const filters: QueryFilters = {
        predicate: query =>
          query.meta?.tables?.some(table => changedTables.has(table)) ?? false,
      };
      // A fetch that began before the commit may hold old rows, so it must end first.
      await Promise.allSettled(
        queryClient
          .getQueryCache()
          .findAll({...filters, fetchStatus: 'fetching'})
          .map(query => query.promise),
      );
      await queryClient.invalidateQueries(filters);
      if (pendingTables.size > 0) {
        await new Promise<void>(resolve =>
          setTimeout(resolve, THROTTLE_INTERVAL_MS),
        );
      }
    }
    isRunning = false;
  }

  return database.subscribe(changedTables => {
    changedTables.forEach(table => pendingTables.add(table));
    if (!isRunning) {
      void invalidatePendingTables();
    }
  });
}
