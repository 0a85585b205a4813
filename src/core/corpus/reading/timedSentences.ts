import type {Queryable} from '@core/db';

export interface TimedSentence {
  id: string;
  sentenceIndex: number;
  text: string;
  translation: string | null;
  startMs: number;
  endMs: number;
}

/** Lists the transcript of a video or an episode, without the subtitle offset. */
export async function listTimedSentences(
  queryable: Queryable,
  sourceId: string,
): Promise<TimedSentence[]> {
  // One JSON value leaves SQLite faster than thousands of rows.
  const row = await queryable.selectOne<{json: string}>(
    `SELECT json_group_array(json_object(
      'id', id, 'sentenceIndex', sentence_index, 'text', text, 'translation', translation,
      'startMs', start_ms, 'endMs', coalesce(end_ms, start_ms)
    )) AS json
    FROM (
      SELECT * FROM sentences WHERE source_id = ? AND start_ms IS NOT NULL ORDER BY sentence_index
    )`,
    [sourceId],
  );
  return JSON.parse(row?.json ?? '[]');
}
