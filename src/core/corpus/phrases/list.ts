import type {SqlRow, SqlValue} from '@phrasetrail/corpus';

import {createRankScoreSql, type Queryable} from '@core/db';

import type {Page} from '../page';
import {
  combineConditions,
  type Condition,
  createFilterConditions,
  type PhraseFilter,
} from './conditions';
import {decodePhrase, type Phrase} from './details';
import {
  createFtsCondition,
  createMatchCondition,
  createSearchTiers,
  type SearchTier,
  SELECT_SEARCH_ROWIDS,
} from './search';

export const PHRASE_SORT_MODES = [
  'usefulness',
  'count',
  'recent',
  'alphabetical',
] as const;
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
/** A search first looks for its page among this many Phrases in sort order. */
const LEADING_ROW_COUNT = 300;

const PHRASES_WITH_SOURCE_COUNT = `phrases CROSS JOIN (
  SELECT phrase_rowid AS counted_rowid, occurrence_count AS source_count
  FROM source_phrases WHERE source_id = ?
) ON counted_rowid = +phrases.rowid`;

function getSortSql({sourceId, sortMode}: PhraseQuery) {
  const countColumn = sourceId ? 'source_count' : 'occurrence_count';
  const sortColumn = {
    usefulness: sourceId ? createRankScoreSql(countColumn) : 'rank_score',
    count: countColumn,
    recent: 'updated_at',
    alphabetical: 'lemma',
  }[sortMode];
  const [direction, comparison] =
    sortMode === 'alphabetical' ? ['ASC', '>'] : ['DESC', '<'];
  const table = sourceId ? PHRASES_WITH_SOURCE_COUNT : 'phrases';
  return {table, countColumn, sortColumn, direction, comparison};
}

/** Returns a SELECT of the keys of the first `limit` Phrases after `cursor`. */
function createKeyQuery(
  query: PhraseQuery,
  rowConditions: Condition[],
  cursor: PhraseCursor | null,
  limit: number,
) {
  const {sourceId} = query;
  const {table, countColumn, sortColumn, direction, comparison} =
    getSortSql(query);
  const conditions = [...rowConditions];
  if (cursor) {
    conditions.push({
      sql: `(${sortColumn}, id) ${comparison} (?, ?)`,
      parameters: [cursor.sortValue, cursor.phraseId],
    });
  }
  const {sql, parameters} = combineConditions(conditions);
  return {
    sql: `SELECT phrases.rowid AS page_rowid, ${countColumn} AS filtered_count, ${sortColumn} AS sort_value
      FROM ${table} WHERE ${sql}
      ORDER BY sort_value ${direction}, id ${direction} LIMIT ${limit}`,
    parameters: sourceId ? [sourceId, ...parameters] : parameters,
  };
}

function selectRows(
  queryable: Queryable,
  query: PhraseQuery,
  conditions: Condition[],
  cursor: PhraseCursor | null,
): Promise<SqlRow[]> {
  const {direction} = getSortSql(query);
  // The subquery sorts keys only, so that whole rows are read just for the page.
  const keys = createKeyQuery(query, conditions, cursor, PAGE_SIZE + 1);
  return queryable.selectAll(
    `SELECT phrases.*, filtered_count, sort_value FROM (${keys.sql})
    CROSS JOIN phrases ON phrases.rowid = page_rowid
    ORDER BY sort_value ${direction}, id ${direction}`,
    keys.parameters,
  );
}

async function selectTierRows(
  queryable: Queryable,
  query: PhraseQuery,
  {conditions, ftsQuery}: SearchTier,
  cursor: PhraseCursor | null,
): Promise<SqlRow[]> {
  if (!ftsQuery) {
    return selectRows(queryable, query, conditions, cursor);
  }
  const selectMatches = (condition: Condition) =>
    selectRows(queryable, query, [...conditions, condition], cursor);
  const hasSelectiveFilter =
    query.sourceId || query.folderId || query.isFavorite || query.isSnippet;
  if (!hasSelectiveFilter) {
    // A frequent word fills the page from the start of the sort index, so its other matches need no temporary index.
    const keys = createKeyQuery(
      query,
      [{sql: 'is_visible = 1'}],
      cursor,
      LEADING_ROW_COUNT,
    );
    const rows = await selectMatches({
      sql: `phrases.rowid IN (${SELECT_SEARCH_ROWIDS} AND +rowid IN (SELECT page_rowid FROM (${keys.sql})))`,
      parameters: [ftsQuery, ...keys.parameters],
    });
    if (rows.length > PAGE_SIZE) {
      return rows;
    }
  }
  return selectMatches(await createFtsCondition(queryable, ftsQuery));
}

/** Lists one page of Phrases. A search orders them by relevance first and `sortMode` second. */
export async function listPhrases(
  queryable: Queryable,
  query: PhraseQuery,
  cursor: PhraseCursor | null = null,
): Promise<Page<PhraseListItem, PhraseCursor>> {
  const items: PhraseListItem[] = [];
  let lastCursor = cursor;
  const filterConditions = await createFilterConditions(queryable, query);
  const tiers = [...createSearchTiers(queryable, query).entries()];
  for (const [tierIndex, createTier] of tiers.slice(cursor?.tierIndex)) {
    const tier = await createTier();
    const conditions = [...filterConditions, ...tier.conditions];
    const tierCursor = cursor?.tierIndex === tierIndex ? cursor : null;
    const rows = await selectTierRows(
      queryable,
      query,
      {...tier, conditions},
      tierCursor,
    );
    for (const row of rows) {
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

/** Lists the ids of all matches by `sortMode`, without regard to a search's relevance. */
export async function listPhraseIds(
  queryable: Queryable,
  query: PhraseQuery,
): Promise<string[]> {
  const {sourceId} = query;
  const {table, sortColumn, direction} = getSortSql(query);
  const {sql, parameters} = await createMatchCondition(queryable, query);
  const rows = await queryable.selectAll<{id: string}>(
    `SELECT id FROM ${table} WHERE ${sql} ORDER BY ${sortColumn} ${direction}, id ${direction}`,
    sourceId ? [sourceId, ...parameters] : parameters,
  );
  return rows.map(row => row.id);
}
