import {createCardRelocator, type SentenceRecord} from '@phrasetrail/corpus';
import {tokenize} from '@phrasetrail/text';

import {createTimeSlicer} from '@core/async';
import {
  createId,
  insertSyncedRecords,
  type Transaction,
  updateSyncedRecord,
} from '@core/db';

import {listSourceCards} from './sourceCards';

/** Links each Card of the Source to the most similar new Sentence that has its words. Any other Card keeps its copy. */
export async function relocateCards(
  transaction: Transaction,
  sourceId: string,
  oldSentences: SentenceRecord[],
  newSentences: SentenceRecord[],
): Promise<void> {
  const cards = await listSourceCards(transaction, sourceId);
  if (cards.length === 0) {
    return;
  }
  const yieldIfDue = createTimeSlicer();
  const relocateCard = createCardRelocator(
    oldSentences,
    newSentences,
    tokenize,
  );
  for (const {id, phraseId, context, isSnippet} of cards) {
    await yieldIfDue();
    const result = relocateCard(context, isSnippet);
    if (result) {
      await insertSyncedRecords(transaction, 'occurrence', [
        {...result.occurrence, id: createId(), phraseId},
      ]);
      await updateSyncedRecord(transaction, 'card', id, {
        context: result.context,
      });
    }
  }
}
