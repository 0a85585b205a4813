import type {Database} from '../database/database';

/**
 * Each of these tables is stored as one text and held in memory, because a query
 * for each new word and pattern of a Source costs more than tagging it.
 */
type TableName =
  | 'analyses'
  | 'analysisLists'
  | 'elements'
  | 'emptyPatterns'
  | 'expressionIndex'
  | 'forms'
  | 'indexedWords'
  | 'rules';

/** Stores `text` as ASCII, with JSON's escapes for the other characters. */
export function insertExtractionTable(
  database: Database,
  name: TableName,
  text: string,
): void {
  const asciiText = text.replace(
    /[\u0080-\uffff]/g,
    character => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
  database.modify('INSERT INTO extraction_tables VALUES (?, ?)', [
    name,
    asciiText,
  ]);
}

export function readExtractionTable(
  database: Database,
  name: TableName,
): string {
  const row = database.selectOne<{bytes: Buffer}>(
    'SELECT CAST(text AS BLOB) AS bytes FROM extraction_tables WHERE name = ?',
    [name],
  );
  if (!row) {
    throw new Error(`The lexicon has no extraction table with name "${name}"`);
  }
  // Node keeps a long Latin-1 string outside V8's heap, where it triggers no garbage collection.
  return row.bytes.toString('latin1');
}
