import {useMutation} from '@tanstack/react-query';

import {useAccount} from './hooks';

/** Returns the props with which pulling a list down starts a sync. */
export function usePullToSync() {
  const {syncEngine} = useAccount();
  const sync = useMutation({mutationFn: () => syncEngine.syncNow()});
  return {refreshing: sync.isPending, onRefresh: () => sync.mutate()};
}
