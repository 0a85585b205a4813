import {decodeEmbedding, encodeFeatures} from '../embeddings/features';
import {createKeyFilter} from '../embeddings/keyFilter';
import {MAX_MATRIX_ROW_COUNT} from '../embeddings/searchMatrices';
import type {Embedding, MatrixRow, Term} from '../embeddings/types';
import {encodeFloats} from '../embeddings/vectors';
import type {UserScope} from '../records/userScope';

const PHRASE_PAGE_SIZE = 100;
/** Its parameters are the user id, twice, and the version. */
const CHANGED_PHRASE_CONDITION = `user_id = ? AND revision > ifnull(
  (SELECT revision FROM embedded_revisions WHERE user_id = ? AND version = ?), 0)`;
const TERM_COLUMNS =
  'lemma, definition_zh AS definitionZh, definition_en AS definitionEn';

export interface ChangedPhrase extends Term {
  id: string;
  revision: number;
  kind: string;
  /** Null if it has no stored embedding. */
  storedHash: string | null;
}

export interface EmbeddedPhrase extends ChangedPhrase {
  inputHash: string | null;
  senses: Embedding[];
}

export interface EmbeddingKey {
  revision: number;
  senseIndex: number;
}

interface StoredVector extends EmbeddingKey {
  baseLemma: string;
  vector: Uint8Array;
  keyFilter: Uint8Array;
}

/** Returns the user's Phrase of `lemma`, unless it is a snippet. */
export function findTerm(
  {database, userId}: UserScope,
  lemma: string,
): Term | null {
  return database.selectOne<Term>(
    `SELECT ${TERM_COLUMNS} FROM phrases WHERE user_id = ? AND kind != 'snippet' AND lemma = ?`,
    [userId, lemma],
  );
}

/** Lists one page of the Phrases that were written since they were embedded with `version`. */
export function listChangedPhrases(
  {database, userId}: UserScope,
  version: string,
): ChangedPhrase[] {
  return database.selectAll<ChangedPhrase>(
    `SELECT id, revision, kind, ${TERM_COLUMNS}, (
       SELECT input_hash FROM phrase_embeddings INDEXED BY phrase_embeddings_by_phrase
       WHERE user_id = phrases.user_id AND phrase_id = phrases.id
     ) AS storedHash
     FROM phrases WHERE ${CHANGED_PHRASE_CONDITION}
     ORDER BY revision LIMIT ${PHRASE_PAGE_SIZE}`,
    [userId, userId, version],
  );
}

/** True if `listChangedPhrases` would return a full page. It reads no Phrase. */
export function hasFullPageOfChanges(
  {database, userId}: UserScope,
  version: string,
): boolean {
  const row = database.selectOne(
    `SELECT 1 FROM phrases WHERE ${CHANGED_PHRASE_CONDITION} LIMIT 1 OFFSET ${PHRASE_PAGE_SIZE - 1}`,
    [userId, userId, version],
  );
  return row !== null;
}

export function setEmbeddedRevision(
  {database, userId}: UserScope,
  version: string,
  revision: number,
): void {
  database.modify(
    'REPLACE INTO embedded_revisions (user_id, version, revision) SELECT id, ?, ? FROM users WHERE id = ?',
    [version, revision, userId],
  );
}

/** Stores nothing if the Phrase has since been deleted. */
export function replaceEmbeddings(
  {database, userId}: UserScope,
  {id, revision, lemma, inputHash, senses}: EmbeddedPhrase,
): void {
  database.modify(
    'DELETE FROM phrase_embeddings INDEXED BY phrase_embeddings_by_phrase WHERE user_id = ? AND phrase_id = ?',
    [userId, id],
  );
  for (const embedding of senses) {
    database.modify(
      `INSERT INTO phrase_embeddings
         (user_id, phrase_id, revision, sense_index, lemma, base_lemma, input_hash, vector, key_filter, features)
       SELECT user_id, id, ?, ?, ?, ?, ?, ?, ?, ? FROM phrases WHERE user_id = ? AND id = ?`,
      [
        revision,
        embedding.senseIndex,
        lemma,
        embedding.lemma,
        inputHash,
        encodeFloats(embedding.vector),
        createKeyFilter(embedding),
        encodeFeatures(embedding),
        userId,
        id,
      ],
    );
  }
}

/** Lists one page of the stored vectors after `previousKey`. A later write always has a later key. */
export function listVectors(
  {database, userId}: UserScope,
  previousKey: EmbeddingKey,
): StoredVector[] {
  return database.selectAll(
    `SELECT revision, sense_index AS senseIndex, base_lemma AS baseLemma, vector, key_filter AS keyFilter
     FROM phrase_embeddings WHERE user_id = ? AND (revision, sense_index) > (?, ?)
     ORDER BY revision, sense_index LIMIT ${MAX_MATRIX_ROW_COUNT}`,
    [userId, previousKey.revision, previousKey.senseIndex],
  );
}

export function findEmbedding(
  {database, userId}: UserScope,
  {revision, senseIndex}: EmbeddingKey,
  vector: Float32Array,
): MatrixRow | null {
  const row = database.selectOne<{
    lemma: string;
    baseLemma: string;
    features: string;
  }>(
    `SELECT lemma, base_lemma AS baseLemma, features FROM phrase_embeddings
     WHERE user_id = ? AND revision = ? AND sense_index = ?`,
    [userId, revision, senseIndex],
  );
  return (
    row && {
      lemma: row.lemma,
      embedding: decodeEmbedding(row.baseLemma, vector, row.features),
    }
  );
}
