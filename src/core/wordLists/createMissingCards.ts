import type {CardRecord} from '@phrasetrail/corpus';

import {insertSyncedRecords, type Transaction} from '@core/db';

/** Gives a Card to each saved Phrase of `items` that has none. The Cards enter review in this order. */
export async function createMissingCards(
  transaction: Transaction,
  items: {lemma: string}[],
  createId: () => string,
  now: number,
): Promise<void> {
  const rows = await transaction.selectAll<{phraseId: string}>(
    `SELECT phrases.id AS phraseId FROM json_each(?) CROSS JOIN phrases ON lemma = value
     WHERE state = 'saved' AND NOT EXISTS (SELECT 1 FROM cards WHERE phrase_id = phrases.id)
     ORDER BY key`,
    [JSON.stringify(items.map(({lemma}) => lemma))],
  );
  const cards = rows.map(({phraseId}): CardRecord => ({
    id: createId(),
    phraseId,
    mode: 'recall',
    context: null,
    isSuspended: false,
    isImported: true,
    savedDay: null,
    prioritizedAt: null,
    createdAt: now,
  }));
  await insertSyncedRecords(transaction, 'card', cards);
}
