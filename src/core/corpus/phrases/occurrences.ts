import {
  type CardContext,
  decodeRow,
  type OccurrenceRecord,
  type Section,
  type SourceType,
  type SqlRow,
  type SqlValue,
} from '@phrasetrail/corpus';

import type {Queryable} from '@core/db';

import type {Page} from '../page';
import {findCardOfPhrase} from '../review/cards';
import {isMediaSource} from '../sources/media';
import {findSectionIndex} from '../sources/sections';

export interface PhraseOccurrence extends OccurrenceRecord {
  sourceTitle: string;
  sourceType: SourceType;
  sectionTitle: string | null;
  page: number | null;
  /** The time in a video or an episode, with the subtitle offset. */
  timeMs: number | null;
  sentenceIndex: number;
  previousText: string | null;
  text: string;
  nextText: string | null;
  translation: string | null;
  /** True for the Occurrence that the Card was saved from. */
  isCardContext: boolean;
}

export type OccurrenceCursor = [
  sourceId: string,
  sentenceIndex: number,
  charStart: number,
];

interface OccurrenceRow extends SqlRow {
  title: string;
  type: SourceType;
  time_ms: number | null;
  sections: string;
  page: number | null;
  sentence_index: number;
  previous_text: string | null;
  text: string;
  next_text: string | null;
  translation: string | null;
}

const PAGE_SIZE = 20;

export function isContextOf(
  context: CardContext | null | undefined,
  occurrence: Pick<OccurrenceRecord, 'sentenceId' | 'charStart'>,
): context is CardContext {
  return (
    context?.sentenceId === occurrence.sentenceId &&
    context.spans[0]?.[0] === occurrence.charStart
  );
}

function selectAdjacentText(indexOffset: number): string {
  return `(
    SELECT text FROM sentences AS adjacent
    WHERE adjacent.source_id = sentences.source_id AND adjacent.is_heading = 0
      AND adjacent.sentence_index = sentences.sentence_index + ${indexOffset}
  )`;
}

function selectOccurrenceRows(
  queryable: Queryable,
  condition: string,
  parameters: SqlValue[],
): Promise<OccurrenceRow[]> {
  return queryable.selectAll<OccurrenceRow>(
    `SELECT page.*, title, type, sections, text, translation, sentences.page,
      max(start_ms + subtitle_offset_ms, 0) AS time_ms,
      ${selectAdjacentText(-1)} AS previous_text, ${selectAdjacentText(1)} AS next_text
    FROM (
      SELECT occurrences.*, sentence_index FROM occurrences
      JOIN sentences ON sentences.id = sentence_id
      WHERE ${condition}
        AND occurrences.source_id NOT IN (SELECT id FROM sources WHERE is_deleted = 1)
      ORDER BY occurrences.source_id, sentence_index, char_start LIMIT ${PAGE_SIZE + 1}
    ) AS page
    JOIN sentences ON sentences.id = page.sentence_id
    JOIN sources ON sources.id = page.source_id
    ORDER BY page.source_id, page.sentence_index, char_start`,
    parameters,
  );
}

function decodeOccurrence(
  row: OccurrenceRow,
  cardContext: CardContext | null,
): PhraseOccurrence {
  const record = decodeRow('occurrence', row);
  const sections: Section[] = JSON.parse(row.sections);
  const section = sections[findSectionIndex(sections, row.sentence_index)];
  return {
    ...record,
    sourceTitle: row.title,
    sourceType: row.type,
    sectionTitle: section?.title ?? null,
    page: row.page,
    timeMs: isMediaSource(row) ? row.time_ms : null,
    sentenceIndex: row.sentence_index,
    previousText: row.previous_text,
    text: row.text,
    nextText: row.next_text,
    translation: row.translation,
    isCardContext: isContextOf(cardContext, record),
  };
}

/** Lists the first page of the Occurrences for which the SQL `condition` holds. It does not set `isCardContext`. */
export async function listOccurrencesWhere(
  queryable: Queryable,
  condition: string,
  parameters: SqlValue[],
): Promise<PhraseOccurrence[]> {
  const rows = await selectOccurrenceRows(queryable, condition, parameters);
  return rows.slice(0, PAGE_SIZE).map(row => decodeOccurrence(row, null));
}

/** Lists one page of Occurrences: the Card's own first, then in reading order from the oldest Source. */
export async function listOccurrences(
  queryable: Queryable,
  phraseId: string,
  cursor: OccurrenceCursor | null = null,
): Promise<Page<PhraseOccurrence, OccurrenceCursor>> {
  const card = await findCardOfPhrase(queryable, phraseId);
  const context = card?.context ?? null;
  const cardRows =
    context && !cursor
      ? await selectOccurrenceRows(
          queryable,
          'phrase_id = ? AND sentence_id = ? AND char_start = ?',
          [phraseId, context.sentenceId, context.spans[0]?.[0] ?? null],
        )
      : [];
  const start: OccurrenceCursor = cursor ?? ['', 0, 0];
  const rows = await selectOccurrenceRows(
    queryable,
    `phrase_id = ? AND occurrences.source_id >= ?
      AND (occurrences.source_id, sentence_index, char_start) > (?, ?, ?)`,
    [phraseId, start[0], ...start],
  );
  const occurrences = rows
    .slice(0, PAGE_SIZE)
    .map(row => decodeOccurrence(row, context));
  const last = rows.length > PAGE_SIZE ? occurrences.at(-1) : undefined;
  return {
    items: [
      ...cardRows.map(row => decodeOccurrence(row, context)),
      ...occurrences.filter(occurrence => !occurrence.isCardContext),
    ],
    nextCursor: last
      ? [last.sourceId, last.sentenceIndex, last.charStart]
      : null,
  };
}
