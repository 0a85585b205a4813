import type {CardContext} from '@phrasetrail/corpus';
import {useIsFocused} from '@react-navigation/native';

import {ACTIVITY_TABLES, listSeenOccurrences} from '@core/activity';
import {
  countPhrases,
  countSources,
  countSuspendedPhrases,
  getReviewResults,
  getReviewSummary,
  getSentence,
  getSource,
  listReviewScopes,
  listSuspendedPhrases,
  QUERY_TABLES,
  type ReviewScope,
} from '@core/corpus';
import {useDatabaseQuery} from '@core/query';
import {getLocalTime} from '@core/scheduler';
import {useSetting, useStudyDay} from '@core/services';

export function useReviewSummary(scope?: ReviewScope) {
  const dailyNewLimit = useSetting('dailyNewLimit');
  const studyDay = useStudyDay();
  const isFocused = useIsFocused();
  return useDatabaseQuery({
    queryKey: ['review', 'summary', studyDay, dailyNewLimit, scope],
    tables: QUERY_TABLES.review,
    // A list of scopes under a session would otherwise count them all after each grade.
    enabled: isFocused || !scope,
    keepsPreviousData: true,
    read: database =>
      getReviewSummary(
        database,
        getLocalTime(Date.now()),
        dailyNewLimit,
        scope,
      ),
  });
}

export function useReviewResults(scope?: ReviewScope) {
  const studyDay = useStudyDay();
  return useDatabaseQuery({
    queryKey: ['review', 'results', studyDay, scope],
    tables: QUERY_TABLES.review,
    read: database => getReviewResults(database, studyDay, scope),
  });
}

export function useReviewScopes() {
  return useDatabaseQuery({
    queryKey: ['review', 'scopes'],
    tables: ['folders', ...QUERY_TABLES.phrases],
    enabled: useIsFocused(),
    read: listReviewScopes,
  });
}

export function useSuspendedCount() {
  return useDatabaseQuery({
    queryKey: ['review', 'suspendedCount'],
    tables: QUERY_TABLES.phrases,
    enabled: useIsFocused(),
    read: countSuspendedPhrases,
  });
}

export function useSuspendedPhrases() {
  return useDatabaseQuery({
    queryKey: ['review', 'suspendedPhrases'],
    tables: QUERY_TABLES.phrases,
    read: listSuspendedPhrases,
  });
}

export function useSeenOccurrences(phraseId: string) {
  return useDatabaseQuery({
    queryKey: ['review', 'seenOccurrences', phraseId],
    tables: ACTIVITY_TABLES,
    read: database => listSeenOccurrences(database, phraseId),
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
