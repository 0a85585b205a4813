import {QueryClient} from '@tanstack/react-query';

import type {TableName} from '@core/db';
import type {Unsubscribe} from '@core/platform';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** A commit that changes one of these tables invalidates the query. */
      tables?: readonly TableName[];
    };
    mutationMeta: {
      /** True if the screen shows the error itself. */
      isErrorHandled?: boolean;
    };
  }
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        // Most queries read SQLite, and the others report a missing connection themselves.
        networkMode: 'always',
        retry: false,
        staleTime: Infinity,
        // Reading again is fast, and a cached result would first show outdated rows.
        gcTime: 0,
      },
      mutations: {networkMode: 'always', gcTime: 0},
    },
  });
}

/** Calls `listener` for each failed mutation that no screen reports, so that none is silent. */
export function subscribeToUnhandledErrors(
  queryClient: QueryClient,
  listener: () => void,
): Unsubscribe {
  return queryClient.getMutationCache().subscribe(event => {
    if (
      event.type === 'updated' &&
      event.action.type === 'error' &&
      !event.mutation.meta?.isErrorHandled
    ) {
      listener();
    }
  });
}
