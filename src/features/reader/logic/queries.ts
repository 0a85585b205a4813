import {useQuery} from '@tanstack/react-query';

import {
  getSentence,
  getSource,
  listSectionSentences,
  QUERY_TABLES,
} from '@core/corpus';
import type {StackRoutes} from '@core/navigation';
import {useDatabaseQuery} from '@core/query';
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
