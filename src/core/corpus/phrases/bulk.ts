import {splitIntoBatches} from '@phrasetrail/corpus';

import {createTimeSlicer} from '@core/async';
import {type Database, type Transaction, updateSyncedRecord} from '@core/db';

import {deleteSyncedPhrases} from './deletion';
import {listPhrasesById, type Phrase} from './details';
import {restoreKnownPhrase} from './known';
import {storePhrase} from './storePhrase';
import {type PreviousPhrase, undoSave} from './undoSave';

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

export interface BulkResult {
  /** The Phrases that changed, as they were before. */
  previousPhrases: PreviousPhrase[];
  changedAt: number;
}

/** Runs one transaction per batch. An abort keeps the committed batches and skips the rest. */
async function writeInBatches<Item>(
  database: Database,
  items: readonly Item[],
  writeBatch: (transaction: Transaction, batch: Item[]) => Promise<void>,
  {signal, onProgress}: BulkOptions = {},
): Promise<void> {
  const yieldIfDue = createTimeSlicer();
  const batches = splitIntoBatches(items, PHRASES_PER_TRANSACTION);
  for (const [batchIndex, batch] of batches.entries()) {
    if (signal?.aborted) {
      break;
    }
    await database.write(transaction => writeBatch(transaction, batch));
    onProgress?.((batchIndex + 1) / batches.length);
    await yieldIfDue();
  }
}

export async function changePhrases(
  database: Database,
  {action, phraseIds}: BulkChange,
  now: number,
  options?: BulkOptions,
): Promise<BulkResult> {
  const {isApplicable, writeBatch}: Operation = OPERATIONS[action];
  const previousPhrases: PreviousPhrase[] = [];
  async function changeBatch(transaction: Transaction, ids: string[]) {
    const phrases = (await listPhrasesById(transaction, ids)).filter(
      isApplicable,
    );
    await writeBatch(transaction, phrases, now);
    for (const {id, state, origin, updatedAt} of phrases) {
      previousPhrases.push({id, state, origin, updatedAt});
    }
  }
  await writeInBatches(database, phraseIds, changeBatch, options);
  return {previousPhrases, changedAt: now};
}

/** Unlike a delete, this leaves the Phrases suggested or known, as they were. */
export function undoBulkSave(
  database: Database,
  {previousPhrases, changedAt}: BulkResult,
): Promise<void> {
  return writeInBatches(
    database,
    previousPhrases,
    async (transaction, batch) => {
      for (const previousPhrase of batch) {
        await undoSave(transaction, previousPhrase, changedAt);
      }
    },
  );
}
