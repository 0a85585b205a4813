import {splitIntoBatches} from '@phrasetrail/corpus';

import {createTimeSlicer} from '@core/async';
import {type Database, type Transaction, updateSyncedRecord} from '@core/db';

import {deleteSyncedPhrases} from './deletion';
import {listPhrasesById, type Phrase} from './details';
import {restoreKnownPhrase} from './known';
import {storePhrase} from './storePhrase';

export interface BulkOptions {
  signal?: AbortSignal;
  /** `progress` is from 0 to 1. */
  onProgress?(progress: number): void;
}

interface Operation {
  isApplicable(phrase: Phrase): boolean;
  writeBatch(
    transaction: Transaction,
    phrases: Phrase[],
    now: number,
  ): Promise<void>;
}

/** Saving one Phrase takes about fifteen statements. */
const PHRASES_PER_TRANSACTION = 25;

const OPERATIONS = {
  save: {
    isApplicable: ({state}) => state !== 'saved',
    async writeBatch(transaction, phrases, now) {
      for (const phrase of phrases) {
        await storePhrase(transaction, phrase, null, now);
      }
    },
  },
  markKnown: {
    isApplicable: ({state}) => state !== 'known',
    async writeBatch(transaction, phrases, now) {
      for (const {id} of phrases) {
        await updateSyncedRecord(transaction, 'phrase', id, {
          state: 'known',
          updatedAt: now,
        });
      }
    },
  },
  unmarkKnown: {
    isApplicable: ({state}) => state === 'known',
    async writeBatch(transaction, phrases, now) {
      for (const {id} of phrases) {
        await restoreKnownPhrase(transaction, id, now);
      }
    },
  },
  delete: {
    isApplicable: () => true,
    writeBatch: (transaction, phrases) =>
      deleteSyncedPhrases(
        transaction,
        phrases.map(({id}) => id),
      ),
  },
} satisfies Record<string, Operation>;

export interface BulkChange {
  action: keyof typeof OPERATIONS;
  phraseIds: readonly string[];
}

/**
 * Applies `action` in one transaction per batch, and resolves with the ids of the
 * Phrases that it changed. An abort keeps the committed batches and skips the rest.
 */
export async function changePhrases(
  database: Database,
  {action, phraseIds}: BulkChange,
  now: number,
  {signal, onProgress}: BulkOptions = {},
): Promise<string[]> {
  const {isApplicable, writeBatch}: Operation = OPERATIONS[action];
  const yieldIfDue = createTimeSlicer();
  const batches = splitIntoBatches(phraseIds, PHRASES_PER_TRANSACTION);
  const changedIds: string[] = [];
  for (const [batchIndex, batch] of batches.entries()) {
    if (signal?.aborted) {
      break;
    }
    await database.write(async transaction => {
      const phrases = (await listPhrasesById(transaction, batch)).filter(
        isApplicable,
      );
      await writeBatch(transaction, phrases, now);
      changedIds.push(...phrases.map(({id}) => id));
    });
    onProgress?.((batchIndex + 1) / batches.length);
    await yieldIfDue();
  }
  return changedIds;
}
