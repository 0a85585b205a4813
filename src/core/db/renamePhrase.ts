import {
  type CardRecord,
  createLemmaKey,
  decodeRow,
  mergeCardFields,
  mergePhraseFields,
  type PhraseRecord,
} from '@phrasetrail/corpus';

import type {Transaction} from './database';
import {deleteRecords, findRecord, updateRecord} from './records';
import {updateSyncedRecord} from './syncedWrites';

async function findCard(
  transaction: Transaction,
  phraseId: string,
): Promise<CardRecord | null> {
  const row = await transaction.selectOne(
    'SELECT * FROM cards WHERE phrase_id = ? ORDER BY id',
    [phraseId],
  );
  return row && decodeRow('card', row);
}

async function moveCard(
  transaction: Transaction,
  phraseId: string,
  targetId: string,
): Promise<void> {
  const card = await findCard(transaction, phraseId);
  const targetCard = await findCard(transaction, targetId);
  if (card && targetCard) {
    await transaction.modify(
      'review_logs',
      'UPDATE review_logs SET card_id = ? WHERE card_id = ?',
      [targetCard.id, card.id],
    );
    await updateRecord(
      transaction,
      'card',
      targetCard.id,
      mergeCardFields(targetCard, card),
    );
  } else if (card) {
    await updateRecord(transaction, 'card', card.id, {phraseId: targetId});
  }
}

/** Gives the Phrase `targetId` each Occurrence of `phraseId` that it lacks. Logs nothing. */
export async function moveOccurrences(
  transaction: Transaction,
  phraseId: string,
  targetId: string,
): Promise<void> {
  await transaction.modify(
    'occurrences',
    `UPDATE occurrences SET phrase_id = ? WHERE phrase_id = ? AND (sentence_id, char_start)
     NOT IN (SELECT sentence_id, char_start FROM occurrences WHERE phrase_id = ?)`,
    [targetId, phraseId, targetId],
  );
}

/** Logs nothing: the server performs the same merge when it receives the new lemma. */
async function mergePhrases(
  transaction: Transaction,
  target: PhraseRecord,
  duplicate: PhraseRecord,
): Promise<void> {
  await moveCard(transaction, duplicate.id, target.id);
  await moveOccurrences(transaction, duplicate.id, target.id);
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
 * into this one, and the caller must refresh the schedule of its Card.
 */
export async function renameSyncedPhrase(
  transaction: Transaction,
  phraseId: string,
  lemma: string,
): Promise<void> {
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
}
