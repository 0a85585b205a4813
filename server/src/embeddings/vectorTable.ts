import type {Database} from '../database/database';
import {memoize} from '../lexicon/memoize';
import {decodeFloats, encodeFloats} from './vectors';

export const VECTOR_SCHEMA =
  'CREATE TABLE vectors (key TEXT PRIMARY KEY, weight REAL, vector BLOB);';

export interface WeightedVector {
  vector: Float32Array;
  /** Its share in a sum, from 0 to 1. */
  weight: number;
}

export type FindVector = (key: string) => WeightedVector | null;

export function insertVector(
  database: Database,
  key: string,
  {vector, weight}: WeightedVector,
): void {
  database.modify('INSERT INTO vectors VALUES (?, ?, ?)', [
    key,
    weight,
    encodeFloats(vector),
  ]);
}

export function createVectorFinder(database: Database): FindVector {
  return memoize(key => {
    const row = database.selectOne<{weight: number; vector: Uint8Array}>(
      'SELECT weight, vector FROM vectors WHERE key = ?',
      [key],
    );
    return row && {weight: row.weight, vector: decodeFloats(row.vector)};
  });
}
