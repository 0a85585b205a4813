import {type Database, deleteSyncedRecord, type Transaction} from '@core/db';

export async function setPendingDeletion(
  transaction: Transaction,
  phraseId: string,
  isPending: boolean,
): Promise<void> {
  await transaction.modify(
    'phrases',
    'UPDATE phrases SET is_pending_deletion = ? WHERE id = ?',
    [Number(isPending), phraseId],
  );
}

/** Deletes the pending Phrases that satisfy `predicate`, here and on the server. */
export async function commitPendingDeletions(
  transaction: Transaction,
  predicate: (phrase: {id: string; lemma: string}) => boolean,
): Promise<void> {
  const phrases = await transaction.selectAll<{id: string; lemma: string}>(
    'SELECT id, lemma FROM phrases WHERE is_pending_deletion = 1',
  );
  for (const {id} of phrases.filter(predicate)) {
    await deleteSyncedRecord(transaction, 'phrase', id);
  }
}

/**
 * Hides the Phrase, its marks and its Card on this device. The server treats a
 * deletion as final, so nothing is sent before `commitPhraseDeletion`.
 */
export function deletePhrase(
  database: Database,
  phraseId: string,
): Promise<void> {
  return database.write(transaction =>
    setPendingDeletion(transaction, phraseId, true),
  );
}

export function undoPhraseDeletion(
  database: Database,
  phraseId: string,
): Promise<void> {
  return database.write(transaction =>
    setPendingDeletion(transaction, phraseId, false),
  );
}

/** Ends the undo period of one deletion. It has no effect after an undo. */
export function commitPhraseDeletion(
  database: Database,
  phraseId: string,
): Promise<void> {
  return database.write(transaction =>
    commitPendingDeletions(transaction, ({id}) => id === phraseId),
  );
}

/** Commits the deletions whose undo period was cut short when the app last exited. */
export function commitPhraseDeletions(database: Database): Promise<void> {
  return database.write(transaction =>
    commitPendingDeletions(transaction, () => true),
  );
}
