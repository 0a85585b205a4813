import {decodeRow} from '@phrasetrail/corpus';

import {
  type Database,
  deleteSyncedRecords,
  insertSyncedRecords,
  type Transaction,
} from '@core/db';

/** Deletes Phrases here and on the server, and archives their ReviewLogs for Stats. */
export async function deleteSyncedPhrases(
  transaction: Transaction,
  phraseIds: string[],
): Promise<void> {
  const rows = await transaction.selectAll(
    `SELECT review_logs.* FROM cards JOIN review_logs ON card_id = cards.id
    WHERE phrase_id IN (SELECT value FROM json_each(?))
      AND review_logs.id NOT IN (SELECT id FROM archived_review_logs)`,
    [JSON.stringify(phraseIds)],
  );
  // The delete goes first, because the server drops the copy of a ReviewLog that still exists.
  await deleteSyncedRecords(transaction, 'phrase', phraseIds);
  await insertSyncedRecords(
    transaction,
    'archivedReviewLog',
    rows.map(row => decodeRow('reviewLog', row)),
  );
}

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
    await deleteSyncedPhrases(transaction, [id]);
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
