import {
  createLemmaKey,
  decodeRow,
  mergePhraseFields,
  type PhraseRecord,
} from '@phrasetrail/corpus';

import type {Transaction} from './database';
import {deleteRecords, findRecord, updateRecord} from './records';
import {updateSyncedRecord} from './syncedWrites';

async function findCardId(
  transaction: Transaction,
  phraseId: string,
): Promise<string | null> {
  const row = await transaction.selectOne<{id: string}>(
    'SELECT id FROM cards WHERE phrase_id = ?',
    [phraseId],
  );
  return row?.id ?? null;
}

/** Logs nothing: the server performs the same merge when it receives the new lemma. */
async function mergePhrases(
  transaction: Transaction,
  target: PhraseRecord,
  duplicate: PhraseRecord,
): Promise<void> {
  const targetCardId = await findCardId(transaction, target.id);
  if (targetCardId === null) {
    await transaction.modify(
      'cards',
      'UPDATE cards SET phrase_id = ? WHERE phrase_id = ?',
      [target.id, duplicate.id],
    );
  } else {
    await transaction.modify(
      'review_logs',
      'UPDATE review_logs SET card_id = ? WHERE card_id IN (SELECT id FROM cards WHERE phrase_id = ?)',
      [targetCardId, duplicate.id],
    );
  }
  await transaction.modify(
    'occurrences',
    `UPDATE occurrences SET phrase_id = ? WHERE phrase_id = ? AND (sentence_id, char_start)
     NOT IN (SELECT sentence_id, char_start FROM occurrences WHERE phrase_id = ?)`,
    [target.id, duplicate.id, target.id],
  );
  await deleteRecords(transaction, 'phrase', [duplicate.id]);
  await updateRecord(
    transaction,
    'phrase',
    target.id,
    mergePhraseFields(target, duplicate),
  );
}

/**
 * Changes the lemma of a Phrase. If another Phrase has that lemma, it is merged
 * into this one, and the caller must refresh the schedule of `cardId`.
 */
export async function renameSyncedPhrase(
  transaction: Transaction,
  phraseId: string,
  lemma: string,
): Promise<{phraseId: string; cardId: string | null}> {
  const lemmaKey = createLemmaKey(lemma);
  const phrase = await findRecord(transaction, 'phrase', phraseId);
  if (phrase && phrase.lemma !== lemmaKey) {
    const duplicateRow = await transaction.selectOne(
      'SELECT * FROM phrases WHERE lemma = ?',
      [lemmaKey],
    );
    await updateSyncedRecord(transaction, 'phrase', phraseId, {
      lemma: lemmaKey,
    });
    if (duplicateRow) {
      await mergePhrases(
        transaction,
        phrase,
        decodeRow('phrase', duplicateRow),
      );
    }
  }
  return {phraseId, cardId: await findCardId(transaction, phraseId)};
}
