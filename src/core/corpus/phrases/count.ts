import type {PhraseState} from '@phrasetrail/corpus';

import type {Queryable} from '@core/db';

import {selectCount} from '../selectCount';
import {
  combineConditions,
  createFieldConditions,
  type PhraseFilter,
  SELECT_FOLDER_ROWIDS,
  SELECT_SOURCE_ROWIDS,
} from './conditions';
import {createSearchQuery, SELECT_SEARCH_ROWIDS} from './search';

const HIDDEN_PHRASES = 'phrases WHERE is_visible = 0';
/** The second comparison enables the partial index `phrases_by_state`. */
const PHRASES_IN_STATE = "phrases WHERE state = ? AND state <> ''";

/** SQLite counts a whole table by its pages, without reading a row. */
async function countVisiblePhrases(queryable: Queryable): Promise<number> {
  const row = await queryable.selectOne<{row_count: number}>(
    `SELECT (SELECT count(*) FROM phrases) - (SELECT count(*) FROM ${HIDDEN_PHRASES}) AS row_count`,
  );
  return row?.row_count ?? 0;
}

/** Returns a join with one `phrase_rowid` for each Phrase in the search, the Source and the Folder, or null without these. */
function createRowidJoin(filter: PhraseFilter) {
  // The search is first, because the FTS5 index is slow to probe by rowid.
  const subqueries = [
    {sql: SELECT_SEARCH_ROWIDS, parameter: createSearchQuery(filter)},
    {sql: SELECT_SOURCE_ROWIDS, parameter: filter.sourceId ?? null},
    {sql: SELECT_FOLDER_ROWIDS, parameter: filter.folderId ?? null},
  ].filter(({parameter}) => parameter);
  if (subqueries.length === 0) {
    return null;
  }
  return {
    sql: subqueries
      .map(({sql}) => `(${sql})`)
      .reduce(
        (left, right) => `${left} CROSS JOIN ${right} USING (phrase_rowid)`,
      ),
    parameters: subqueries.map(({parameter}) => parameter),
  };
}

async function countPhrasesInState(
  queryable: Queryable,
  state: PhraseState,
  rowids: ReturnType<typeof createRowidJoin>,
): Promise<number> {
  if (!rowids) {
    return (
      (await selectCount(queryable, PHRASES_IN_STATE, [state])) -
      (await selectCount(queryable, `${HIDDEN_PHRASES} AND state = ?`, [state]))
    );
  }
  // With ORDER BY, SQLite merges the sorted rowids. Without a LIMIT, it would drop that clause.
  return selectCount(
    queryable,
    `(SELECT rowid FROM ${PHRASES_IN_STATE} INTERSECT SELECT phrase_rowid FROM ${rowids.sql}
      EXCEPT SELECT rowid FROM ${HIDDEN_PHRASES} ORDER BY 1 LIMIT -1)`,
    [state, ...rowids.parameters],
  );
}

/** Reads the rows of `phrases` only for favorites and snippets. */
export function countPhrases(
  queryable: Queryable,
  filter: PhraseFilter = {},
): Promise<number> {
  const rowids = createRowidJoin(filter);
  const fieldConditions = createFieldConditions(filter);
  if (fieldConditions.length === 0) {
    return rowids
      ? selectCount(
          queryable,
          `${rowids.sql} WHERE phrase_rowid NOT IN (SELECT rowid FROM ${HIDDEN_PHRASES})`,
          rowids.parameters,
        )
      : countVisiblePhrases(queryable);
  }
  if (filter.state && fieldConditions.length === 1) {
    return countPhrasesInState(queryable, filter.state, rowids);
  }
  const {sql, parameters} = combineConditions(fieldConditions);
  const table = rowids
    ? `${rowids.sql} CROSS JOIN phrases ON phrases.rowid = phrase_rowid`
    : 'phrases';
  return selectCount(queryable, `${table} WHERE ${sql} AND is_visible = 1`, [
    ...(rowids?.parameters ?? []),
    ...parameters,
  ]);
}
