import type {Database} from '../database/database';

/**
 * Each of these tables is stored as one text and held in memory, because a query
 * for each new word and pattern of a Source costs more than tagging it.
 */
type TableName =
  | 'analysisLists'
  | 'elements'
  | 'emptyPatterns'
  | 'expressionIndex'
  | 'forms'
  | 'indexedWords'
  | 'rules';

export function insertExtractionTable(
  database: Database,
  name: TableName,
  text: string,
): void {
  database.modify('INSERT INTO extraction_tables VALUES (?, ?)', [name, text]);
}

export function readExtractionTable(
  database: Database,
  name: TableName,
): string {
  const row = database.selectOne<{text: string}>(
    'SELECT text FROM extraction_tables WHERE name = ?',
    [name],
  );
  if (!row) {
    throw new Error(`The lexicon has no extraction table with name "${name}"`);
  }
  return row.text;
}
