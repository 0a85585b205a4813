import type {Database, Queryable} from '@core/db';

import type {WordList, WordListResult} from './types';

/** Each commit rewrites pages of about ten indexes, so smaller transactions make a list much slower. */
export const WORDS_PER_TRANSACTION = 1000;

export async function insertWordList(
  database: Database,
  {id, name, state, createdAt}: WordList,
): Promise<void> {
  await database.write(transaction =>
    transaction.modify(
      'word_lists',
      'INSERT INTO word_lists (id, name, state, created_at) VALUES (?, ?, ?, ?)',
      [id, name, state, createdAt],
    ),
  );
}

/** A list whose `result` is null is unfinished, and the next start undoes it. */
export async function setWordListResult(
  database: Database,
  listId: string,
  result: WordListResult | null,
): Promise<void> {
  await database.write(transaction =>
    transaction.modify(
      'word_lists',
      'UPDATE word_lists SET result = ? WHERE id = ?',
      [result && JSON.stringify(result), listId],
    ),
  );
}

/** Resolves with the lists that this device has imported, the newest first. */
export async function listWordLists(queryable: Queryable): Promise<WordList[]> {
  const rows = await queryable.selectAll<
    Omit<WordList, 'result'> & {result: string}
  >(
    `SELECT id, name, state, created_at AS createdAt, result FROM word_lists
     WHERE result IS NOT NULL ORDER BY id DESC`,
  );
  return rows.map(row => ({...row, result: JSON.parse(row.result)}));
}

export async function countWordListEntries(
  queryable: Queryable,
  listId: string,
): Promise<number> {
  const row = await queryable.selectOne<{entryCount: number}>(
    'SELECT count(*) AS entryCount FROM word_list_entries WHERE list_id = ?',
    [listId],
  );
  return row?.entryCount ?? 0;
}
