import {useIsFocused} from '@react-navigation/native';
import {useQuery} from '@tanstack/react-query';
import {useEffect} from 'react';

import {ApiError, NetworkError} from '@core/api';
import {listPhrases, QUERY_TABLES} from '@core/corpus';
import {findInitialLemma, getNetwork, refreshLinks} from '@core/network';
import {useDatabaseQuery} from '@core/query';
import {
  useAccount,
  useConnectionState,
  useRequireMembership,
  useServices,
} from '@core/services';

type LinkFailure = 'offline' | 'locked' | 'failed';

const NETWORK_TABLES = [...QUERY_TABLES.phrases, 'links'] as const;

function getLinkFailure(error: Error): LinkFailure {
  if (error instanceof ApiError && error.statusCode === 402) {
    return 'locked';
  }
  return error instanceof NetworkError ? 'offline' : 'failed';
}

/** Reads the stored Links of `lemma`, and refreshes them on focus and after a reconnection. */
export function useNetwork(lemma: string) {
  const {api} = useServices();
  const {database, syncEngine} = useAccount();
  const requireMembership = useRequireMembership();
  const enabled = useIsFocused();
  const isOffline = useConnectionState() === 'offline';
  const storedQuery = useDatabaseQuery({
    queryKey: ['network', 'stored', lemma],
    tables: NETWORK_TABLES,
    enabled,
    keepsPreviousData: true,
    read: () => getNetwork(database, lemma),
  });

  async function handleError(error: Error): Promise<never> {
    if (getLinkFailure(error) === 'locked') {
      // The stored user is out of date, as after a refund.
      await syncEngine.syncNow();
      void requireMembership({kind: 'network'});
    }
    throw error;
  }

  const refreshQuery = useQuery({
    queryKey: ['network', 'refresh', lemma, isOffline],
    enabled,
    staleTime: 0,
    async queryFn() {
      await refreshLinks({api, database}, lemma, Date.now()).catch(handleError);
      return null;
    },
  });
  // Deleting the center's Phrase removes its Links while they are displayed.
  const isMissing = enabled && storedQuery.data?.neighbors === null;
  const {refetch: refetchLinks} = refreshQuery;
  useEffect(() => {
    if (isMissing) {
      refetchLinks({cancelRefetch: false});
    }
  }, [isMissing, refetchLinks]);

  const error = storedQuery.error ?? refreshQuery.error;
  return {
    network: storedQuery.data,
    failure: error && getLinkFailure(error),
    refetch: () => Promise.all([storedQuery.refetch(), refreshQuery.refetch()]),
  };
}

export function useInitialLemma() {
  return useDatabaseQuery({
    queryKey: ['network', 'initialLemma'],
    tables: QUERY_TABLES.phrases,
    enabled: useIsFocused(),
    read: findInitialLemma,
  });
}

/** Reads the first page of the Phrases that match `searchText`, without snippets. */
export function useSearchResults(searchText: string) {
  return useDatabaseQuery({
    queryKey: ['network', 'search', searchText],
    tables: QUERY_TABLES.phrases,
    keepsPreviousData: true,
    async read(database) {
      const page = await listPhrases(database, {
        searchText,
        sortMode: 'recent',
      });
      return page.items.filter(({kind}) => kind !== 'snippet');
    },
  });
}
