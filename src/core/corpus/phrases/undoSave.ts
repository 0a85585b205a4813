import type {PhraseRecord} from '@phrasetrail/corpus';

import {
  deleteSyncedRecords,
  type Transaction,
  updateSyncedRecord,
} from '@core/db';

import {getPhrase} from './details';

/** The fields that a Phrase had before a change. */
export type PreviousPhrase = Pick<
  PhraseRecord,
  'id' | 'state' | 'origin' | 'updatedAt'
>;

/** Reverts the save at `savedAt`, unless the Phrase has been changed or graded since. */
export async function undoSave(
  transaction: Transaction,
  {id, ...previousFields}: PreviousPhrase,
  savedAt: number,
): Promise<void> {
  const phrase = await getPhrase(transaction, id);
  if (phrase?.updatedAt !== savedAt) {
    return;
  }
  const createdCard = phrase.card?.createdAt === savedAt ? phrase.card : null;
  if (createdCard) {
    if (createdCard.schedule.reps > 0) {
      return;
    }
    // The Card goes first, because the server keeps a Phrase with a Card saved.
    await deleteSyncedRecords(transaction, 'card', [createdCard.id], {
      isUndo: true,
    });
  }
  await updateSyncedRecord(transaction, 'phrase', id, previousFields);
}
