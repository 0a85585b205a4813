import {useQuery} from '@tanstack/react-query';

import type {Source} from '@core/corpus';
import {
  getPageSentenceRange,
  getSentencePage,
  listSectionPages,
} from '@core/pdf';
import {useDatabaseQuery} from '@core/query';
import {useAccount} from '@core/services';

export function useSentencePageQuery(sourceId: string, sentenceIndex: number) {
  return useDatabaseQuery({
    queryKey: ['reader', 'sentencePage', sourceId, sentenceIndex],
    tables: [],
    keepsPreviousData: true,
    read: database => getSentencePage(database, sourceId, sentenceIndex),
  });
}

export function usePageRangeQuery(sourceId: string, page: number) {
  return useDatabaseQuery({
    queryKey: ['reader', 'pageRange', sourceId, page],
    tables: ['sentences'],
    keepsPreviousData: true,
    read: database => getPageSentenceRange(database, sourceId, page),
  });
}

export function useSectionPagesQuery({id, isReadable}: Source) {
  return useDatabaseQuery({
    queryKey: ['reader', 'sectionPages', id],
    tables: [],
    enabled: isReadable,
    read: database => listSectionPages(database, id),
  });
}

export function useStoredPasswordQuery(sourceId: string) {
  const {pdfPasswords} = useAccount();
  return useQuery({
    queryKey: ['reader', 'pdfPassword', sourceId],
    // A keychain failure must not keep a file without a password from opening.
    queryFn: () => pdfPasswords.getPassword(sourceId).catch(() => null),
    gcTime: 0,
  });
}
