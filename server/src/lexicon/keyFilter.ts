import type {Database} from '../database/database';
import {hashText} from './hashText';

/** A prime that is 7 times the number of keys. */
const FILTER_SIZE = 4_000_037;
/** Marks a hash value that several keys have. */
const ANY_LENGTH = 255;

/** Stores the length of each lemma and inflection at its hash value. */
export function insertKeyFilter(database: Database): void {
  const lengths = new Uint8Array(FILTER_SIZE);
  for (const {key} of database.selectAll<{key: string}>(
    'SELECT lemma AS key FROM entries UNION SELECT form FROM inflections',
  )) {
    const hash = hashText(key, FILTER_SIZE);
    lengths[hash] =
      lengths[hash] === 0 ? Math.min(key.length, ANY_LENGTH) : ANY_LENGTH;
  }
  database.modify('INSERT INTO key_filter VALUES (?)', [lengths]);
}

/** Returns a function that accepts every lemma and inflection, and few other strings. */
export function loadKeyFilter(database: Database): (key: string) => boolean {
  const row = database.selectOne<{lengths: Uint8Array}>(
    'SELECT lengths FROM key_filter',
  );
  return key => {
    const length = row?.lengths[hashText(key, FILTER_SIZE)] ?? ANY_LENGTH;
    return length === key.length || length === ANY_LENGTH;
  };
}
