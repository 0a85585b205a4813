import {type Database, type Queryable, updateSyncedRecord} from '@core/db';

import {decodePhrase, type Phrase} from '../phrases/details';
import {selectCount} from '../selectCount';
import {findCardOfPhrase} from './cards';

/** Resuming the Card of a known Phrase would not return it to the queue. */
const SUSPENDED_PHRASES = `cards CROSS JOIN phrases ON phrases.id = cards.phrase_id
  WHERE is_suspended = 1 AND is_known = 0 AND is_pending_deletion = 0`;

/** A suspended Card stays out of the queue and keeps its schedule. */
export function setCardSuspended(
  database: Database,
  phraseId: string,
  isSuspended: boolean,
): Promise<void> {
  return database.write(async transaction => {
    const card = await findCardOfPhrase(transaction, phraseId);
    if (card) {
      await updateSyncedRecord(transaction, 'card', card.id, {isSuspended});
    }
  });
}

export function countSuspendedPhrases(queryable: Queryable): Promise<number> {
  return selectCount(queryable, SUSPENDED_PHRASES);
}

export async function listSuspendedPhrases(
  queryable: Queryable,
): Promise<Phrase[]> {
  const rows = await queryable.selectAll(
    `SELECT phrases.* FROM ${SUSPENDED_PHRASES} ORDER BY lemma`,
  );
  return rows.map(decodePhrase);
}
