import type {Queryable} from '@core/db';

import {selectCount} from '../selectCount';
import {getSource, IS_READABLE, type Source} from './queries';
import {findSectionIndex, getSectionRange} from './sections';

export interface ContinueReading {
  source: Source;
  sectionIndex: number;
  /** The number of distinct saved Phrases in that Section, without snippets. */
  savedPhraseCount: number;
}

/** Resolves with the most recently opened Source that is not finished. */
export async function getContinueReading(
  queryable: Queryable,
): Promise<ContinueReading | null> {
  const row = await queryable.selectOne<{id: string}>(
    `SELECT id FROM sources
    WHERE is_deleted = 0 AND last_opened_at IS NOT NULL AND (type IN ('pdf', 'video', 'podcast') OR ${IS_READABLE})
      AND coalesce(position ->> 'progress', 0) < 1
    ORDER BY last_opened_at DESC LIMIT 1`,
  );
  const source = row && (await getSource(queryable, row.id));
  if (!source) {
    return null;
  }
  const sentenceIndex = source.position?.sentenceIndex ?? 0;
  const sectionIndex = findSectionIndex(source.sections, sentenceIndex);
  const savedPhraseCount = await selectCount(
    queryable,
    `phrases WHERE state = 'saved' AND kind <> 'snippet' AND is_pending_deletion = 0 AND id IN (
      SELECT phrase_id FROM sentences JOIN occurrences ON sentence_id = sentences.id
      WHERE sentences.source_id = ? AND sentence_index >= ? AND sentence_index < ?
    )`,
    [source.id, ...getSectionRange(source, sectionIndex)],
  );
  return {source, sectionIndex, savedPhraseCount};
}
