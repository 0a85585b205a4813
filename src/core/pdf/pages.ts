import type {SeenRange} from '@phrasetrail/corpus';

import type {Queryable} from '@core/db';
import type {PdfOutlineEntry} from '@core/platform';

/** Resolves with the page on which the Sentence starts, or with 1 if it is not stored. */
export async function getSentencePage(
  queryable: Queryable,
  sourceId: string,
  sentenceIndex: number,
): Promise<number> {
  const row = await queryable.selectOne<{page: number | null}>(
    'SELECT page FROM sentences WHERE source_id = ? AND sentence_index = ?',
    [sourceId, sentenceIndex],
  );
  return row?.page ?? 1;
}

/** Resolves with the index of the first Sentence from `page` on, or else of the last one, or else with 0. */
export async function getFirstSentenceIndex(
  queryable: Queryable,
  sourceId: string,
  page: number,
): Promise<number> {
  const row = await queryable.selectOne<{sentenceIndex: number | null}>(
    `SELECT coalesce(
      (SELECT min(sentence_index) FROM sentences WHERE source_id = ? AND page >= ?),
      (SELECT max(sentence_index) FROM sentences WHERE source_id = ?)
    ) AS sentenceIndex`,
    [sourceId, page, sourceId],
  );
  return row?.sentenceIndex ?? 0;
}

/** Resolves with the Sentences that start on `page`. The range is empty if there is none. */
export async function getPageSentenceRange(
  queryable: Queryable,
  sourceId: string,
  page: number,
): Promise<SeenRange> {
  const row = await queryable.selectOne<{
    startIndex: number | null;
    endIndex: number | null;
  }>(
    `SELECT min(sentence_index) AS startIndex, max(sentence_index) + 1 AS endIndex
    FROM sentences WHERE source_id = ? AND page = ?`,
    [sourceId, page],
  );
  return [row?.startIndex ?? 0, row?.endIndex ?? 0];
}

/** Lists the titled Sections with their pages, for a file without bookmarks. */
export function listSectionPages(
  queryable: Queryable,
  sourceId: string,
): Promise<PdfOutlineEntry[]> {
  return queryable.selectAll<PdfOutlineEntry>(
    `SELECT section.value ->> 'title' AS title, page, 0 AS depth
    FROM sources CROSS JOIN json_each(sections) AS section
    CROSS JOIN sentences ON source_id = sources.id AND sentence_index = section.value ->> 'firstSentenceIndex'
    WHERE sources.id = ? AND section.value ->> 'title' IS NOT NULL
    ORDER BY section.key`,
    [sourceId],
  );
}

/** Returns 0 on the first page and 1 on the last. */
export function getPageProgress(page: number, pageCount: number): number {
  return pageCount > 1 ? (page - 1) / (pageCount - 1) : 1;
}

export function getPageAtProgress(progress: number, pageCount: number): number {
  return Math.round(progress * (pageCount - 1)) + 1;
}
