import {
  decodeRow,
  type PhraseRecord,
  type RecordFields,
} from '@phrasetrail/corpus';

import {type Queryable, type Transaction, updateSyncedRecord} from '@core/db';

import {MERGED_FIELDS, type MergedFields} from './types';

export interface StoredPhrase {
  phrase: PhraseRecord;
  cardId: string | null;
  lastReviewedAt: number | null;
}

/** Resolves with the Phrases by lemma. Of two that await a merge, the one with a Card wins. */
export async function findStoredPhrases(
  queryable: Queryable,
  items: {lemma: string}[],
): Promise<Map<string, StoredPhrase>> {
  const rows = await queryable.selectAll(
    `SELECT phrases.*, cards.id AS card_id, last_reviewed_at
     FROM phrases LEFT JOIN cards ON phrase_id = phrases.id
     WHERE lemma IN (SELECT value FROM json_each(?)) ORDER BY card_id`,
    [JSON.stringify(items.map(({lemma}) => lemma))],
  );
  return new Map(
    rows.map(row => [
      String(row.lemma),
      {
        phrase: decodeRow('phrase', row),
        cardId: row.card_id as string | null,
        lastReviewedAt: row.last_reviewed_at as number | null,
      },
    ]),
  );
}

/** Writes those of `fields` that differ from `phrase`. */
export async function updateMergedFields(
  transaction: Transaction,
  phrase: PhraseRecord,
  fields: MergedFields,
): Promise<void> {
  const names = MERGED_FIELDS.filter(name => fields[name] !== phrase[name]);
  if (names.length > 0) {
    const changes: RecordFields<'phrase'> = Object.fromEntries(
      names.map(name => [name, fields[name]]),
    );
    await updateSyncedRecord(transaction, 'phrase', phrase.id, changes);
  }
}
