import type {Database} from '../database/database';
import {MIN_LINK_COSINE} from './score';
import type {Embedding} from './types';
import {
  computeDotProduct,
  decodeFloats,
  DIMENSION_COUNT,
  encodeFloats,
  getRow,
} from './vectors';

/** `entry_matrix` has one row, so that loading it is one read. `lemmas` is tab-separated. */
export const ENTRY_INDEX_SCHEMA = `
  CREATE TABLE entry_matrix (lemmas TEXT, vectors BLOB, mean BLOB);
  CREATE TABLE entry_features (row_index INTEGER PRIMARY KEY, json TEXT);`;

type MatrixRow = {lemmas: string; vectors: Uint8Array; mean: Uint8Array};

export function writeEntryIndex(
  database: Database,
  entries: Embedding[],
  mean: Float32Array,
): void {
  const vectors = new Float32Array(entries.length * DIMENSION_COUNT);
  for (const [rowIndex, entry] of entries.entries()) {
    const {vector, features, characters, mentions, senseIndex} = entry;
    getRow(vectors, rowIndex).set(vector);
    database.modify('INSERT INTO entry_features VALUES (?, ?)', [
      rowIndex,
      JSON.stringify([[...features], [...characters], mentions, senseIndex]),
    ]);
  }
  database.modify('INSERT INTO entry_matrix VALUES (?, ?, ?)', [
    entries.map(({lemma}) => lemma).join('\t'),
    encodeFloats(vectors),
    encodeFloats(mean),
  ]);
}

export function readEntryIndex(database: Database) {
  const row = database.selectOne<MatrixRow>('SELECT * FROM entry_matrix');
  if (!row) {
    throw new Error('Table entry_matrix has no row');
  }
  const lemmas = row.lemmas.split('\t');
  const vectors = decodeFloats(row.vectors);

  function readEntry(lemma: string, rowIndex: number): Embedding {
    const featureRow = database.selectOne<{json: string}>(
      'SELECT json FROM entry_features WHERE row_index = ?',
      [rowIndex],
    );
    if (!featureRow) {
      throw new Error(`Table entry_features has no row_index ${rowIndex}`);
    }
    const [features, characters, mentions, senseIndex] = JSON.parse(
      featureRow.json,
    );
    return {
      lemma,
      senseIndex,
      vector: getRow(vectors, rowIndex),
      features: new Map(features),
      characters: new Map(characters),
      mentions,
    };
  }

  return {
    lemmas: new Set(lemmas),
    mean: decodeFloats(row.mean),
    /** Lists the entries whose cosine with `vector` is at least `MIN_LINK_COSINE`. */
    listCandidates(vector: Float32Array): Embedding[] {
      const candidates: Embedding[] = [];
      lemmas.forEach((lemma, rowIndex) => {
        if (computeDotProduct(vector, vectors, rowIndex) >= MIN_LINK_COSINE) {
          candidates.push(readEntry(lemma, rowIndex));
        }
      });
      return candidates;
    },
  };
}
