import type {SourceFile} from '@phrasetrail/corpus';

import type {Database} from '../database/database';
import type {UserScope} from '../records/userScope';
import type {Dictionary} from './schemas';

export interface StoredDictionary extends Dictionary {
  inputFiles: SourceFile[];
  /** Equal for dictionaries whose input files have the same content. */
  fingerprint: string;
}

type JsonField = 'inputFiles' | 'missingFileNames' | 'file';
type DictionaryRow = Omit<StoredDictionary, JsonField> &
  Record<JsonField, string>;

const SELECT_DICTIONARIES = `
  SELECT id, state, progress, error_code AS errorCode, name,
    entry_count AS entryCount, skipped_row_count AS skippedRowCount,
    missing_file_names AS missingFileNames, file,
    input_files AS inputFiles, fingerprint, created_at AS createdAt
  FROM dictionaries WHERE user_id = ?`;

function decodeDictionary(row: DictionaryRow): StoredDictionary {
  return {
    ...row,
    inputFiles: JSON.parse(row.inputFiles),
    missingFileNames: JSON.parse(row.missingFileNames),
    file: JSON.parse(row.file),
  };
}

/** An import reserves the size of its input files until the converted file replaces them. */
export function getDictionaryBytes({
  state,
  file,
  inputFiles,
}: StoredDictionary): number {
  return state === 'failed'
    ? 0
    : (file?.size ?? inputFiles.reduce((sum, {size}) => sum + size, 0));
}

export function findDictionary(
  {database, userId}: UserScope,
  id: string,
): StoredDictionary | null {
  const sql = `${SELECT_DICTIONARIES} AND id = ?`;
  const row = database.selectOne<DictionaryRow>(sql, [userId, id]);
  return row && decodeDictionary(row);
}

export function listDictionaries({
  database,
  userId,
}: UserScope): StoredDictionary[] {
  const sql = `${SELECT_DICTIONARIES} ORDER BY created_at, id`;
  return database.selectAll<DictionaryRow>(sql, [userId]).map(decodeDictionary);
}

export function saveDictionary(
  {database, userId}: UserScope,
  dictionary: StoredDictionary,
): void {
  database.modify(
    `INSERT OR REPLACE INTO dictionaries (user_id, id, state, progress, error_code,
       name, entry_count, skipped_row_count, missing_file_names, file, input_files,
       fingerprint, stored_bytes, created_at)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      userId,
      dictionary.id,
      dictionary.state,
      dictionary.progress,
      dictionary.errorCode,
      dictionary.name,
      dictionary.entryCount,
      dictionary.skippedRowCount,
      JSON.stringify(dictionary.missingFileNames),
      JSON.stringify(dictionary.file),
      JSON.stringify(dictionary.inputFiles),
      dictionary.fingerprint,
      getDictionaryBytes(dictionary),
      dictionary.createdAt,
    ],
  );
}

export function deleteDictionaryRow(
  {database, userId}: UserScope,
  id: string,
): void {
  database.modify('DELETE FROM dictionaries WHERE user_id = ? AND id = ?', [
    userId,
    id,
  ]);
}

/** Lists, for all users, the failed and the incompletely uploaded imports from before `time`. */
export function listAbandonedImports(database: Database, time: number) {
  return database.selectAll<{userId: string; id: string}>(
    `SELECT user_id AS userId, id FROM dictionaries
     WHERE state IN ('uploading', 'failed') AND created_at < ?`,
    [time],
  );
}
