import {useIsFocused} from '@react-navigation/native';

import {
  countPhrases,
  listPhrases,
  type PhraseCursor,
  type PhraseFilter,
  type PhraseListItem,
  type PhraseQuery,
  QUERY_TABLES,
} from '@core/corpus';
import {useDatabaseQuery, usePagedDatabaseQuery} from '@core/query';

/** The tab stays mounted, and would otherwise reload every page after each page turn or grade. */
function useListOptions() {
  return {
    tables: QUERY_TABLES.phrases,
    enabled: useIsFocused(),
    keepsPreviousData: true,
  };
}

export function usePhraseList(query: PhraseQuery) {
  return usePagedDatabaseQuery<PhraseListItem, PhraseCursor>({
    ...useListOptions(),
    queryKey: ['phrases', 'list', query],
    readPage: (database, cursor) => listPhrases(database, query, cursor),
  });
}

export function usePhraseCount(filter: PhraseFilter): number | undefined {
  return useDatabaseQuery({
    ...useListOptions(),
    queryKey: ['phrases', 'count', filter],
    read: database => countPhrases(database, filter),
  }).data;
}
