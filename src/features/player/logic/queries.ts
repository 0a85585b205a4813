import {
  getSource,
  listMarkedSentences,
  listTimedSentences,
  type Mark,
  QUERY_TABLES,
  type TimedSentence,
} from '@core/corpus';
import {useDatabaseQuery} from '@core/query';
import {useSetting} from '@core/services';

const MARK_PAGE_SIZE = 25;

export function useMediaSourceQuery(sourceId: string) {
  return useDatabaseQuery({
    queryKey: ['player', 'source', sourceId],
    tables: QUERY_TABLES.library,
    read: database => getSource(database, sourceId),
  });
}

export function useTranscriptQuery(sourceId: string) {
  return useDatabaseQuery({
    queryKey: ['player', 'transcript', sourceId],
    tables: ['sentences'],
    read: database => listTimedSentences(database, sourceId),
  });
}

/** Marks load by page, so only those near the visible rows are read. */
export function useMarks(
  sourceId: string,
  {id, sentenceIndex}: TimedSentence,
): Mark[] {
  const showsMarks = useSetting('showsMarks');
  const firstIndex = sentenceIndex - (sentenceIndex % MARK_PAGE_SIZE);
  const {data: sentences} = useDatabaseQuery({
    queryKey: ['player', 'marks', sourceId, firstIndex],
    tables: QUERY_TABLES.reading,
    read: database =>
      listMarkedSentences(database, sourceId, [
        firstIndex,
        firstIndex + MARK_PAGE_SIZE,
      ]),
  });
  const marks = sentences?.find(sentence => sentence.id === id)?.marks;
  return showsMarks && marks ? marks : [];
}
