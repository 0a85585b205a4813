import type {Database} from '../database/database';
import {decodeEmbedding, encodeFeatures} from './features';
import {MAX_MATRIX_ROW_COUNT} from './searchMatrices';
import type {Embedding, EmbeddingMatrix, MatrixRow} from './types';
import {decodeFloats, DIMENSION_COUNT, encodeFloats, getRow} from './vectors';

/** `entry_matrix` has one row, so that loading it is one read. `lemmas` is tab-separated. */
export const ENTRY_INDEX_SCHEMA = `
  CREATE TABLE entry_matrix (lemmas TEXT, vectors BLOB, mean BLOB);
  CREATE TABLE entry_features (row_index INTEGER PRIMARY KEY, json TEXT);`;

type StoredMatrix = {lemmas: string; vectors: Uint8Array; mean: Uint8Array};

export function writeEntryIndex(
  database: Database,
  entries: Embedding[],
  mean: Float32Array,
): void {
  const vectors = new Float32Array(entries.length * DIMENSION_COUNT);
  for (const [rowIndex, entry] of entries.entries()) {
    getRow(vectors, rowIndex).set(entry.vector);
    database.modify('INSERT INTO entry_features VALUES (?, ?)', [
      rowIndex,
      encodeFeatures(entry),
    ]);
  }
  database.modify('INSERT INTO entry_matrix VALUES (?, ?, ?)', [
    entries.map(({lemma}) => lemma).join('\t'),
    encodeFloats(vectors),
    encodeFloats(mean),
  ]);
}

export function readEntryIndex(database: Database) {
  const row = database.selectOne<StoredMatrix>('SELECT * FROM entry_matrix');
  if (!row) {
    throw new Error('Table entry_matrix has no row');
  }
  const lemmas = row.lemmas.split('\t');
  const vectors = decodeFloats(row.vectors);

  function readEntry(rowIndex: number): MatrixRow {
    const featureRow = database.selectOne<{json: string}>(
      'SELECT json FROM entry_features WHERE row_index = ?',
      [rowIndex],
    );
    if (!featureRow) {
      throw new Error(`Table entry_features has no row_index ${rowIndex}`);
    }
    const lemma = lemmas[rowIndex] ?? '';
    const vector = getRow(vectors, rowIndex);
    return {lemma, embedding: decodeEmbedding(lemma, vector, featureRow.json)};
  }

  const matrices: EmbeddingMatrix[] = [];
  for (let start = 0; start < lemmas.length; start += MAX_MATRIX_ROW_COUNT) {
    const end = start + MAX_MATRIX_ROW_COUNT;
    matrices.push({
      vectors: vectors.subarray(start * DIMENSION_COUNT, end * DIMENSION_COUNT),
      readRow: rowIndex => readEntry(start + rowIndex),
    });
  }
  return {lemmas: new Set(lemmas), mean: decodeFloats(row.mean), matrices};
}
