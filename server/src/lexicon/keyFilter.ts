import type {Database} from '../database/database';
import {hashText} from './hashText';

/** A prime that is 7 times the number of keys, so about 1 in 8 other strings passes. */
const FILTER_SIZE = 4_000_037;

/** Stores one byte for each hash value: 1 if a lemma or an inflection has it. */
export function insertKeyFilter(database: Database): void {
  const bytes = new Uint8Array(FILTER_SIZE);
  for (const {key} of database.selectAll<{key: string}>(
    'SELECT lemma AS key FROM entries UNION ALL SELECT form FROM inflections',
  )) {
    bytes[hashText(key, FILTER_SIZE)] = 1;
  }
  database.modify('INSERT INTO key_filter VALUES (?)', [bytes]);
}

/** Returns a function that is false only if `key` is neither a lemma nor an inflection. It saves the queries for most guessed lemmas. */
export function loadKeyFilter(database: Database): (key: string) => boolean {
  const bytes = database.selectOne<{bytes: Uint8Array}>(
    'SELECT bytes FROM key_filter',
  )?.bytes;
  return key => bytes?.[hashText(key, FILTER_SIZE)] !== 0;
}
