import type {SqlRow, SqlValue} from '@phrasetrail/corpus';

import type {Queryable} from '@core/db';

import type {Page} from '../page';
import {selectCount} from '../selectCount';
import {
  combineConditions,
  type Condition,
  createFilterConditions,
  createSearchConditions,
  createSearchTiers,
  type PhraseFilter,
} from './conditions';
import {decodePhrase, type Phrase} from './details';

export const PHRASE_SORT_MODES = ['count', 'recent', 'alphabetical'] as const;
export type PhraseSortMode = (typeof PHRASE_SORT_MODES)[number];

export interface PhraseQuery extends PhraseFilter {
  sortMode: PhraseSortMode;
}

export interface PhraseListItem extends Phrase {
  /** The Occurrences in the query's Source, or `occurrenceCount` if it names none. */
  filteredOccurrenceCount: number;
}

export interface PhraseCursor {
  tierIndex: number;
  sortValue: SqlValue;
  phraseId: string;
}

const PAGE_SIZE = 50;

function selectRows(
  queryable: Queryable,
  query: PhraseQuery,
  tier: Condition[],
  cursor: PhraseCursor | null,
): Promise<SqlRow[]> {
  const {sourceId, sortMode} = query;
  const countSql = sourceId
    ? '(SELECT occurrence_count FROM source_phrases WHERE source_id = ? AND phrase_rowid = phrases.rowid)'
    : 'occurrence_count';
  const sortColumn = {
    count: 'filtered_count',
    recent: 'updated_at',
    alphabetical: 'lemma',
  }[sortMode];
  const [direction, comparison] =
    sortMode === 'alphabetical' ? ['ASC', '>'] : ['DESC', '<'];
  const conditions = [...createFilterConditions(query), ...tier];
  if (cursor) {
    conditions.push({
      sql: `(${sortColumn}, id) ${comparison} (?, ?)`,
      parameters: [cursor.sortValue, cursor.phraseId],
    });
  }
  const {sql, parameters} = combineConditions(conditions);
  return queryable.selectAll(
    `SELECT *, ${sortColumn} AS sort_value FROM (
      SELECT *, ${countSql} AS filtered_count FROM phrases WHERE ${sql}
      ORDER BY ${sortColumn} ${direction}, id ${direction} LIMIT ${PAGE_SIZE + 1}
    )`,
    sourceId ? [sourceId, ...parameters] : parameters,
  );
}

/** Lists one page of Phrases. A search orders them by relevance first and `sortMode` second. */
export async function listPhrases(
  queryable: Queryable,
  query: PhraseQuery,
  cursor: PhraseCursor | null = null,
): Promise<Page<PhraseListItem, PhraseCursor>> {
  const items: PhraseListItem[] = [];
  let lastCursor = cursor;
  const tiers = [...createSearchTiers(query).entries()];
  for (const [tierIndex, tier] of tiers.slice(cursor?.tierIndex)) {
    const tierCursor = cursor?.tierIndex === tierIndex ? cursor : null;
    for (const row of await selectRows(queryable, query, tier, tierCursor)) {
      if (items.length === PAGE_SIZE) {
        return {items, nextCursor: lastCursor};
      }
      const phrase = decodePhrase(row);
      const sortValue = row.sort_value ?? null;
      items.push({
        ...phrase,
        filteredOccurrenceCount: Number(row.filtered_count),
      });
      lastCursor = {tierIndex, sortValue, phraseId: phrase.id};
    }
  }
  return {items, nextCursor: null};
}

export function countPhrases(
  queryable: Queryable,
  filter: PhraseFilter = {},
): Promise<number> {
  const {sql, parameters} = combineConditions([
    ...createFilterConditions(filter),
    ...createSearchConditions(filter),
  ]);
  return selectCount(queryable, `phrases WHERE ${sql}`, parameters);
}
