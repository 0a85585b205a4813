import {
  keepPreviousData,
  type QueryKey,
  useInfiniteQuery,
  useQuery,
} from '@tanstack/react-query';

import type {Page} from '@core/corpus';
import type {Database, TableName} from '@core/db';
import {useAccount} from '@core/services';

interface QueryOptions {
  queryKey: QueryKey;
  /** A commit that changes one of these tables refetches the query. */
  tables: readonly TableName[];
  enabled?: boolean;
  /** Keeps the result of the previous `queryKey` until the new one has loaded. */
  keepsPreviousData?: boolean;
}

function getSharedOptions({
  queryKey,
  tables,
  enabled,
  keepsPreviousData,
}: QueryOptions) {
  return {
    queryKey,
    enabled,
    meta: {tables},
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
  };
}

/** Reads from the account's database and stays current. */
export function useDatabaseQuery<Result>({
  read,
  ...options
}: QueryOptions & {read(database: Database): Promise<Result>}) {
  const {database} = useAccount();
  return useQuery({
    ...getSharedOptions(options),
    queryFn: () => read(database),
  });
}

/** Like `useDatabaseQuery`, for a long list. `data` holds the items of all loaded pages. */
export function usePagedDatabaseQuery<Item, Cursor>({
  readPage,
  ...options
}: QueryOptions & {
  readPage(
    database: Database,
    cursor: Cursor | null,
  ): Promise<Page<Item, Cursor>>;
}) {
  const {database} = useAccount();
  return useInfiniteQuery({
    ...getSharedOptions(options),
    initialPageParam: null as Cursor | null,
    queryFn: ({pageParam}) => readPage(database, pageParam as Cursor | null),
    getNextPageParam: page => page.nextCursor,
    select: flattenPages,
  });
}

function flattenPages<Item>({pages}: {pages: {items: Item[]}[]}): Item[] {
  return pages.flatMap(page => page.items);
}
