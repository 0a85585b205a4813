import {createLemmaKey} from '@phrasetrail/corpus';

import {
  createId,
  type Database,
  insertSyncedRecords,
  type Transaction,
  updateSyncedRecord,
} from '@core/db';

import {findCardOfPhrase} from '../review/cards';
import {commitPendingDeletions} from './deletion';
import {createPhraseContent, type PhraseInput} from './saving';

/** Removes a lemma's marks and takes its Card out of the queue. The Card keeps its ReviewLogs. */
export function markKnown(
  database: Database,
  input: PhraseInput,
  now: number,
): Promise<void> {
  return database.write(async transaction => {
    const content = createPhraseContent(input);
    await commitPendingDeletions(
      transaction,
      ({lemma}) => lemma === content.lemma,
    );
    // Until the server merges them, two Phrases can share a lemma.
    const rows = await transaction.selectAll<{id: string}>(
      'SELECT id FROM phrases WHERE lemma = ?',
      [content.lemma],
    );
    for (const {id} of rows) {
      await updateSyncedRecord(transaction, 'phrase', id, {
        state: 'known',
        updatedAt: now,
      });
    }
    if (rows.length === 0) {
      await insertSyncedRecords(transaction, 'phrase', [
        {
          ...content,
          id: createId(),
          state: 'known',
          // After `unmarkKnown` it is an orphaned suggestion, which no list shows.
          origin: 'auto',
          isFavorite: false,
          usefulness: 0,
          createdAt: now,
          updatedAt: now,
        },
      ]);
    }
  });
}

/** Makes a known Phrase saved again if it has a Card, and otherwise a suggestion. */
export async function restoreKnownPhrase(
  transaction: Transaction,
  phraseId: string,
  now: number,
): Promise<void> {
  const card = await findCardOfPhrase(transaction, phraseId);
  await updateSyncedRecord(transaction, 'phrase', phraseId, {
    state: card ? 'saved' : 'suggested',
    updatedAt: now,
  });
}

export function unmarkKnown(
  database: Database,
  lemma: string,
  now: number,
): Promise<void> {
  return database.write(async transaction => {
    const rows = await transaction.selectAll<{id: string}>(
      "SELECT id FROM phrases WHERE lemma = ? AND state = 'known'",
      [createLemmaKey(lemma)],
    );
    for (const {id} of rows) {
      await restoreKnownPhrase(transaction, id, now);
    }
  });
}
