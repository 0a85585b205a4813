export {useDatabaseQuery, usePagedDatabaseQuery} from './hooks';
export {invalidateQueriesOnCommit} from './invalidation';
export {createQueryClient, subscribeToUnhandledErrors} from './queryClient';
export {useCancellableMutation} from './useCancellableMutation';
