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
  CREATE TABLE entry_features (row_index INTEGER PRIMARY KEY, features TEXT);`;

export interface IndexEntry extends Embedding {
  lemma: string;
}

type MatrixRow = {lemmas: string; vectors: Uint8Array; mean: Uint8Array};

export function writeEntryIndex(
  database: Database,
  entries: IndexEntry[],
  mean: Float32Array,
): void {
  const vectors = new Float32Array(entries.length * DIMENSION_COUNT);
  for (const [rowIndex, {vector, features}] of entries.entries()) {
    getRow(vectors, rowIndex).set(vector);
    database.modify('INSERT INTO entry_features VALUES (?, ?)', [
      rowIndex,
      JSON.stringify([...features]),
    ]);
  }
  database.modify('INSERT INTO entry_matrix VALUES (?, ?, ?)', [
    entries.map(({lemma}) => lemma).join('\t'),
    encodeFloats(vectors),
    encodeFloats(mean),
  ]);
}

export function readEntryIndex(database: Database) {
  const row = database.selectOne<MatrixRow>('SELECT * FROM entry_matrix')!;
  const lemmas = row.lemmas.split('\t');
  const vectors = decodeFloats(row.vectors);

  function readEntry(lemma: string, rowIndex: number): IndexEntry {
    const {features} = database.selectOne<{features: string}>(
      'SELECT features FROM entry_features WHERE row_index = ?',
      [rowIndex],
    )!;
    const vector = getRow(vectors, rowIndex);
    return {lemma, vector, features: new Map(JSON.parse(features))};
  }

  return {
    lemmas: new Set(lemmas),
    mean: decodeFloats(row.mean),
    /** Lists the entries whose cosine with `vector` is at least `MIN_LINK_COSINE`. */
    listCandidates(vector: Float32Array): IndexEntry[] {
      const candidates: IndexEntry[] = [];
      lemmas.forEach((lemma, rowIndex) => {
        if (computeDotProduct(vector, vectors, rowIndex) >= MIN_LINK_COSINE) {
          candidates.push(readEntry(lemma, rowIndex));
        }
      });
      return candidates;
    },
  };
}
