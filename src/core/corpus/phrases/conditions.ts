import type {PhraseState, SqlValue} from '@phrasetrail/corpus';

import type {Queryable} from '@core/db';

/** The criteria combine with AND. One that is absent, null or false does not filter. */
export interface PhraseFilter {
  searchText?: string;
  sourceId?: string | null;
  folderId?: string | null;
  state?: PhraseState | null;
  isFavorite?: boolean;
  isSnippet?: boolean;
}

/** A condition on the table `phrases`. */
export interface Condition {
  sql: string;
  parameters?: SqlValue[];
}

/** Up to this many rows, reading and sorting them all is faster than scanning a sort index. */
const MAX_SORTED_ROW_COUNT = 1500;

export function combineConditions(
  conditions: Condition[],
): Required<Condition> {
  return {
    sql: conditions.map(condition => condition.sql).join(' AND '),
    parameters: conditions.flatMap(condition => condition.parameters ?? []),
  };
}

/**
 * Restricts the Phrases to the rowids of `subquery`. SQLite cannot estimate their
 * number, so this picks the plan. `scanSql` is an equivalent condition that allows
 * no rowid lookup, so SQLite scans the sort index and stops at the end of the page.
 */
export async function createRowidCondition(
  queryable: Queryable,
  subquery: string,
  parameter: string,
  scanSql = `+phrases.rowid IN (${subquery})`,
): Promise<Condition> {
  const row = await queryable.selectOne<{row_count: number; rowids: string}>(
    `SELECT count(*) AS row_count, json_group_array(phrase_rowid) AS rowids
    FROM (${subquery} LIMIT ${MAX_SORTED_ROW_COUNT + 1})`,
    [parameter],
  );
  if (!row?.row_count) {
    return {sql: 'false'};
  }
  return row.row_count > MAX_SORTED_ROW_COUNT
    ? {sql: scanSql, parameters: [parameter]}
    : {
        sql: 'phrases.rowid IN (SELECT value FROM json_each(?))',
        parameters: [row.rowids],
      };
}

export const SELECT_SOURCE_ROWIDS =
  'SELECT phrase_rowid FROM source_phrases WHERE source_id = ?';
export const SELECT_FOLDER_ROWIDS =
  'SELECT phrase_rowid FROM folder_phrases WHERE folder_rowid = (SELECT rowid FROM folders WHERE id = ?)';

/** Returns the conditions for the criteria that are fields of a Phrase. */
export function createFieldConditions(filter: PhraseFilter): Condition[] {
  const conditions: Condition[] = [];
  if (filter.state) {
    conditions.push({sql: 'state = ?', parameters: [filter.state]});
  }
  if (filter.isFavorite) {
    conditions.push({sql: 'is_favorite = 1'});
  }
  if (filter.isSnippet) {
    conditions.push({sql: "kind = 'snippet'"});
  }
  return conditions;
}

/** Returns the conditions for every criterion except `searchText`. */
export async function createFilterConditions(
  queryable: Queryable,
  filter: PhraseFilter,
): Promise<Condition[]> {
  const conditions = [
    {sql: 'is_visible = 1'},
    ...createFieldConditions(filter),
  ];
  if (filter.sourceId) {
    conditions.push({
      sql: `phrases.rowid IN (${SELECT_SOURCE_ROWIDS})`,
      parameters: [filter.sourceId],
    });
  }
  if (filter.folderId) {
    conditions.push(
      await createRowidCondition(
        queryable,
        SELECT_FOLDER_ROWIDS,
        filter.folderId,
        `EXISTS (${SELECT_FOLDER_ROWIDS} AND phrase_rowid = +phrases.rowid)`,
      ),
    );
  }
  return conditions;
}
