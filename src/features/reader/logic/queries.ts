import {useQuery} from '@tanstack/react-query';

import {
  getSentence,
  getSource,
  listSectionSentences,
  QUERY_TABLES,
  searchSentences,
  type SentenceMatch,
} from '@core/corpus';
import type {StackRoutes} from '@core/navigation';
import {useDatabaseQuery, usePagedDatabaseQuery} from '@core/query';
import {useServices} from '@core/services';

import {ensurePageFile} from './pageFile';
import {getSentencePosition} from './positions';

export function usePagePathQuery() {
  const {files} = useServices().platform;
  return useQuery({
    queryKey: ['reader', 'pagePath'],
    queryFn: () => ensurePageFile(files),
  });
}

export function useSourceQuery(sourceId: string) {
  return useDatabaseQuery({
    queryKey: ['reader', 'source', sourceId],
    tables: QUERY_TABLES.library,
    read: database => getSource(database, sourceId),
  });
}

/** The data is null without a `sentenceId`, and if that Sentence is not stored. */
export function useLinkedPositionQuery(
  {sentenceId, phraseId}: StackRoutes['Reader'],
  enabled: boolean,
) {
  return useDatabaseQuery({
    queryKey: ['reader', 'linkedPosition', sentenceId, phraseId],
    tables: [],
    enabled,
    async read(database) {
      const sentence = sentenceId && (await getSentence(database, sentenceId));
      return sentence ? getSentencePosition(sentence, phraseId) : null;
    },
  });
}

export function useSearchQuery(sourceId: string, searchText: string) {
  return usePagedDatabaseQuery<SentenceMatch, number>({
    queryKey: ['reader', 'search', sourceId, searchText],
    tables: ['sentences'],
    keepsPreviousData: true,
    readPage: (database, cursor) =>
      searchSentences(database, sourceId, searchText, cursor),
  });
}

export function useSectionQuery(
  sourceId: string,
  sectionIndex: number,
  enabled: boolean,
) {
  return useDatabaseQuery({
    queryKey: ['reader', 'section', sourceId, sectionIndex],
    tables: QUERY_TABLES.reading,
    enabled,
    read: database => listSectionSentences(database, sourceId, sectionIndex),
  });
}
