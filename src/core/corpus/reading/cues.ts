import type {Cue} from '@core/audio';
import type {Queryable} from '@core/db';

interface CueRow {
  sentence_index: number;
  audio_path: string;
  start_ms: number;
  end_ms: number | null;
  text_length: number;
}

/** Lists the timings of a Source's Sentences that have audio, in reading order. */
export async function listCues(
  queryable: Queryable,
  sourceId: string,
): Promise<Cue[]> {
  const rows = await queryable.selectAll<CueRow>(
    `SELECT sentence_index, audio_path, start_ms, end_ms, length(text) AS text_length
    FROM sentences WHERE source_id = ? AND audio_path IS NOT NULL AND start_ms IS NOT NULL
    ORDER BY sentence_index`,
    [sourceId],
  );
  return rows.map(row => ({
    sentenceIndex: row.sentence_index,
    audioPath: row.audio_path,
    startMs: row.start_ms,
    endMs: row.end_ms,
    textLength: row.text_length,
  }));
}
