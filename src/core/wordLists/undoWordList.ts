import {createTimeSlicer} from '@core/async';
import {
  type Database,
  deleteSyncedRecords,
  type Transaction,
  updateSyncedRecord,
} from '@core/db';

import {
  countWordListEntries,
  setWordListResult,
  WORDS_PER_TRANSACTION,
} from './repository';
import {
  findStoredPhrases,
  type StoredPhrase,
  updateMergedFields,
} from './storedPhrases';
import type {UndoEntry} from './types';

interface RemovedEntry extends UndoEntry {
  importedAt: number;
  /** The next list with this lemma, if it found the Phrase as this list left it. */
  nextListId: string | null;
}

async function removeNextEntries(
  transaction: Transaction,
  listId: string,
): Promise<RemovedEntry[]> {
  const rows = await transaction.selectAll<
    Omit<RemovedEntry, 'snapshot'> & {snapshot: string | null}
  >(
    `SELECT lemma, snapshot, updated_at AS updatedAt, imported_at AS importedAt, (
       SELECT min(list_id) FROM word_list_entries AS later
       WHERE later.list_id IN (SELECT id FROM word_lists WHERE id > entry.list_id)
         AND later.lemma = entry.lemma AND later.snapshot ->> 'updatedAt' = entry.updated_at
     ) AS nextListId
     FROM word_list_entries AS entry WHERE list_id = ? LIMIT ?`,
    [listId, WORDS_PER_TRANSACTION],
  );
  await transaction.modify(
    'word_list_entries',
    'DELETE FROM word_list_entries WHERE list_id = ? AND lemma IN (SELECT value FROM json_each(?))',
    [listId, JSON.stringify(rows.map(({lemma}) => lemma))],
  );
  return rows.map(row => ({
    ...row,
    snapshot: JSON.parse(row.snapshot ?? 'null'),
  }));
}

function hasOtherWork(
  {phrase, lastReviewedAt}: StoredPhrase,
  {snapshot, updatedAt, importedAt}: RemovedEntry,
): boolean {
  return (
    phrase.updatedAt !== updatedAt ||
    // The server has merged it with an older Phrase that this device lacked.
    (!snapshot && phrase.createdAt < importedAt) ||
    (phrase.origin === 'manual' && snapshot?.origin !== 'manual') ||
    (lastReviewedAt !== null &&
      (!snapshot?.hasCard || lastReviewedAt >= importedAt))
  );
}

/** Reverts the `updatedAt` that a later list set, which the server would take for another device's edit. */
async function resetUpdatedAt(
  transaction: Transaction,
  {phrase}: StoredPhrase,
  importedAt: number,
): Promise<void> {
  if (phrase.updatedAt !== importedAt) {
    await updateSyncedRecord(transaction, 'phrase', phrase.id, {
      updatedAt: importedAt,
    });
  }
}

/** Resolves with the number of Phrases that stay as they are. */
async function undoEntries(
  transaction: Transaction,
  entries: RemovedEntry[],
): Promise<number> {
  const storedPhrases = await findStoredPhrases(transaction, entries);
  const createdPhraseIds: string[] = [];
  let keptCount = 0;
  for (const entry of entries) {
    const {lemma, snapshot, importedAt, nextListId} = entry;
    const stored = storedPhrases.get(lemma);
    if (!stored) {
      continue;
    }
    if (nextListId) {
      // The Phrase stays for that list, whose undo then reverts both imports.
      await transaction.modify(
        'word_list_entries',
        'UPDATE word_list_entries SET snapshot = ?, imported_at = ? WHERE list_id = ? AND lemma = ?',
        [snapshot && JSON.stringify(snapshot), importedAt, nextListId, lemma],
      );
      keptCount++;
    } else if (hasOtherWork(stored, entry)) {
      keptCount++;
    } else if (snapshot) {
      // The Card goes first, because the server keeps a Phrase with a Card saved.
      if (stored.cardId && !snapshot.hasCard) {
        await resetUpdatedAt(transaction, stored, importedAt);
        await deleteSyncedRecords(transaction, 'card', [stored.cardId], {
          isUndo: true,
        });
      }
      await updateMergedFields(transaction, stored.phrase, snapshot);
    } else {
      await resetUpdatedAt(transaction, stored, importedAt);
      createdPhraseIds.push(stored.phrase.id);
    }
  }
  await deleteSyncedRecords(transaction, 'phrase', createdPhraseIds, {
    isUndo: true,
  });
  return keptCount;
}

/**
 * Deletes the Phrases that a list added and restores those that it changed.
 * Resolves with the number that stay, for later work or for a later list.
 */
export async function undoWordList(
  database: Database,
  listId: string,
  onProgress?: (fraction: number) => void,
): Promise<number> {
  await setWordListResult(database, listId, null);
  const entryCount = await countWordListEntries(database, listId);
  const batchCount = Math.ceil(entryCount / WORDS_PER_TRANSACTION);
  const yieldIfDue = createTimeSlicer();
  let keptCount = 0;
  for (let index = 0; index < batchCount; index++) {
    await database.write(async transaction => {
      const entries = await removeNextEntries(transaction, listId);
      keptCount += await undoEntries(transaction, entries);
    });
    onProgress?.((index + 1) / batchCount);
    await yieldIfDue();
  }
  await database.write(transaction =>
    transaction.modify('word_lists', 'DELETE FROM word_lists WHERE id = ?', [
      listId,
    ]),
  );
  return keptCount;
}

/** Undoes each list whose import or undo the app's last exit interrupted. Call it once at start. */
export async function undoUnfinishedWordLists(
  database: Database,
): Promise<void> {
  const rows = await database.selectAll<{id: string}>(
    'SELECT id FROM word_lists WHERE result IS NULL',
  );
  for (const {id} of rows) {
    await undoWordList(database, id);
  }
}
