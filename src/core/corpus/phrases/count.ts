import type {Queryable} from '@core/db';

import {selectCount} from '../selectCount';
import {
  createFieldConditions,
  type PhraseFilter,
  SELECT_FOLDER_ROWIDS,
  SELECT_SOURCE_ROWIDS,
} from './conditions';
import {
  createMatchCondition,
  createSearchQuery,
  SELECT_SEARCH_ROWIDS,
} from './search';

const HIDDEN_PHRASES = 'phrases WHERE is_visible = 0';

/** SQLite counts a whole table by its pages, without reading a row. */
async function countVisiblePhrases(queryable: Queryable): Promise<number> {
  const row = await queryable.selectOne<{row_count: number}>(
    `SELECT (SELECT count(*) FROM phrases) - (SELECT count(*) FROM ${HIDDEN_PHRASES}) AS row_count`,
  );
  return row?.row_count ?? 0;
}

/** Intersects the rowids of the search, the Source and the Folder, without reading `phrases`. */
function countRowids(
  queryable: Queryable,
  filter: PhraseFilter,
): Promise<number> {
  // The search is first, because the FTS5 index is slow to probe by rowid.
  const [first, ...others] = [
    {sql: SELECT_SEARCH_ROWIDS, parameter: createSearchQuery(filter)},
    {sql: SELECT_SOURCE_ROWIDS, parameter: filter.sourceId ?? null},
    {sql: SELECT_FOLDER_ROWIDS, parameter: filter.folderId ?? null},
  ].filter(({parameter}) => parameter);
  if (!first) {
    return countVisiblePhrases(queryable);
  }
  const joins = others.map(
    ({sql}) => `CROSS JOIN (${sql}) USING (phrase_rowid)`,
  );
  return selectCount(
    queryable,
    `(${first.sql}) ${joins.join(' ')} WHERE phrase_rowid NOT IN (SELECT rowid FROM ${HIDDEN_PHRASES})`,
    [first, ...others].map(({parameter}) => parameter),
  );
}

export async function countPhrases(
  queryable: Queryable,
  filter: PhraseFilter = {},
): Promise<number> {
  if (createFieldConditions(filter).length === 0) {
    return countRowids(queryable, filter);
  }
  const {sql, parameters} = await createMatchCondition(queryable, filter);
  return selectCount(queryable, `phrases WHERE ${sql}`, parameters);
}
