import type {SeenRange} from '@phrasetrail/corpus';

import {listOccurrencesWhere, type PhraseOccurrence} from '@core/corpus';
import type {Queryable} from '@core/db';

/** SQL on `sources`: where the range ends that counts as seen while none is recorded. */
const ASSUMED_RANGE_END = `CASE
  WHEN EXISTS (SELECT 1 FROM activity_ranges WHERE source_id = sources.id) THEN 0
  WHEN position ->> 'timeMs' IS NOT NULL THEN position ->> 'timeMs'
  WHEN position ->> 'progress' = 1 THEN sentence_count
  ELSE coalesce(position ->> 'sentenceIndex', 0)
END`;

/** SQL on `sources` and `sentences`: the Sentence's location in the unit of a SeenRange. */
const SENTENCE_LOCATION = `iif(
  sources.type IN ('video', 'podcast'),
  (start_ms + coalesce(end_ms, start_ms)) / 2 + subtitle_offset_ms,
  sentence_index
)`;

const OPENED_SOURCE_IDS = `SELECT id FROM sources
  WHERE EXISTS (SELECT 1 FROM activities WHERE source_id = sources.id) OR position IS NOT NULL`;

const IS_SEEN = `EXISTS (
  SELECT 1 FROM sources WHERE sources.id = sentences.source_id AND (
    ${SENTENCE_LOCATION} < ${ASSUMED_RANGE_END} OR EXISTS (
      SELECT 1 FROM activity_ranges WHERE activity_ranges.source_id = sources.id
        AND range_end > ${SENTENCE_LOCATION} AND range_start <= ${SENTENCE_LOCATION}
    )
  )
)`;

const IS_FIRST_IN_SENTENCE = `NOT EXISTS (
  SELECT 1 FROM occurrences AS earlier
  WHERE earlier.sentence_id = occurrences.sentence_id AND earlier.phrase_id = occurrences.phrase_id
    AND earlier.char_start < occurrences.char_start
)`;

/** Returns the union of `ranges` as ordered, disjoint ranges. */
export function mergeRanges(ranges: SeenRange[]): SeenRange[] {
  const merged: SeenRange[] = [];
  for (const [start, end] of [...ranges].sort((a, b) => a[0] - b[0])) {
    const last = merged.at(-1);
    if (last && start <= last[1]) {
      last[1] = Math.max(last[1], end);
    } else if (start < end) {
      merged.push([start, end]);
    }
  }
  return merged;
}

/** Resolves with the range before the Source's position, which is empty if the Source has recorded ranges. */
export async function getAssumedRange(
  queryable: Queryable,
  sourceId: string,
): Promise<SeenRange> {
  const row = await queryable.selectOne<{rangeEnd: number}>(
    `SELECT ${ASSUMED_RANGE_END} AS rangeEnd FROM sources WHERE id = ?`,
    [sourceId],
  );
  return [0, Math.round(row?.rangeEnd ?? 0)];
}

/** Lists the first Occurrences that the learner has read or heard: one per Sentence, and none in the Card's own. */
export function listSeenOccurrences(
  queryable: Queryable,
  phraseId: string,
): Promise<PhraseOccurrence[]> {
  return listOccurrencesWhere(
    queryable,
    `phrase_id = ? AND occurrences.source_id IN (${OPENED_SOURCE_IDS})
      AND sentence_id IS NOT (SELECT context ->> 'sentenceId' FROM cards WHERE cards.phrase_id = ?)
      AND ${IS_FIRST_IN_SENTENCE} AND ${IS_SEEN}`,
    [phraseId, phraseId],
  );
}
