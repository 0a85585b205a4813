import type {CardContext} from '@phrasetrail/corpus';

import {
  countPhrases,
  countSources,
  getReviewSummary,
  getSentence,
  getSource,
  QUERY_TABLES,
} from '@core/corpus';
import {useDatabaseQuery} from '@core/query';
import {getLocalTime} from '@core/scheduler';
import {useSetting} from '@core/services';

import {useStudyDay} from './useStudyDay';

export function useReviewSummary() {
  const dailyNewLimit = useSetting('dailyNewLimit');
  const studyDay = useStudyDay();
  return useDatabaseQuery({
    queryKey: ['review', 'summary', studyDay, dailyNewLimit],
    tables: QUERY_TABLES.review,
    keepsPreviousData: true,
    read: database =>
      getReviewSummary(database, getLocalTime(Date.now()), dailyNewLimit),
  });
}

/** Reads the step that brings a learner without Cards closest to the first one. */
export function useFirstCardStep() {
  return useDatabaseQuery({
    queryKey: ['review', 'firstCardStep'],
    tables: QUERY_TABLES.phrases,
    async read(database): Promise<'save' | 'read' | 'import'> {
      if ((await countPhrases(database, {state: 'suggested'})) > 0) {
        return 'save';
      }
      return (await countSources(database)) > 0 ? 'read' : 'import';
    },
  });
}

export interface SentenceLocation {
  sourceId: string;
  sentenceId: string;
}

export function getSentenceLocation({
  sourceId,
  sentenceId,
}: CardContext): SentenceLocation | null {
  return sourceId && sentenceId ? {sourceId, sentenceId} : null;
}

/** `source` is null if it is deleted. On a new device, it arrives before its Sentences. */
export function useCardSource({sourceId, sentenceId}: SentenceLocation) {
  return useDatabaseQuery({
    queryKey: ['review', 'source', sourceId, sentenceId],
    tables: QUERY_TABLES.library,
    read: async database => ({
      source: await getSource(database, sourceId),
      sentence: await getSentence(database, sentenceId),
    }),
  });
}
