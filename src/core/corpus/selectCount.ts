import type {SqlValue} from '@phrasetrail/corpus';

import type {Queryable} from '@core/db';

/** Counts the rows of `rowsSql`, the part of a SELECT statement after FROM. */
export async function selectCount(
  queryable: Queryable,
  rowsSql: string,
  parameters?: SqlValue[],
): Promise<number> {
  const row = await queryable.selectOne<{row_count: number}>(
    `SELECT count(*) AS row_count FROM ${rowsSql}`,
    parameters,
  );
  return row?.row_count ?? 0;
}
