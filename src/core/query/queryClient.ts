import {MutationCache, QueryCache, QueryClient} from '@tanstack/react-query';

import type {TableName} from '@core/db';
import {reportJobError} from '@core/diagnostics';
import type {CrashReporter, JobKind, Unsubscribe} from '@core/platform';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** A commit that changes one of these tables invalidates the query. */
      tables?: readonly TableName[];
    };
    mutationMeta: {
      /** True if the screen shows the error itself. */
      isErrorHandled?: boolean;
      /** Names the mutation in the breadcrumb of its failure. */
      job?: JobKind;
    };
  }
}

export function createQueryClient(crashReporter: CrashReporter): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({
      onError: error => reportJobError(crashReporter, 'query', error),
    }),
    mutationCache: new MutationCache({
      onError: (error, _variables, _result, {meta}) =>
        reportJobError(crashReporter, meta?.job ?? 'action', error),
    }),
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
