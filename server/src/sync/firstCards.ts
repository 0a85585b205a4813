import type {UserScope} from '../records/userScope';
import {HOUR_MS} from '../time';
import {yieldToRequests} from '../yieldToRequests';
import {SCAN_ROW_COUNT} from './streams';

/** Covers any device's today: a study day lasts 24 hours, and time zones span 26. */
const RECENT_DURATION_MS = 50 * HOUR_MS;
const MAX_STARTED_COUNT = 1000;
const NEW_CARD_COUNT = 100;

interface CardSummary {
  id: string;
  status: 'startedEarlier' | 'startedRecently' | 'suspended' | 'new';
  prioritizedAt: number;
  isImported: number;
  createdAt: number;
}

const SELECT_CARD_LOGS = `SELECT 1 FROM review_logs INDEXED BY review_logs_by_card
  WHERE user_id = cards.user_id AND card_id = cards.id`;

function listCardSummaries(
  {database, userId}: UserScope,
  previousId: string,
  now: number,
): CardSummary[] {
  return database.selectAll<CardSummary>(
    `SELECT id, ifnull(prioritized_at, -1) AS prioritizedAt, is_imported AS isImported, created_at AS createdAt,
       CASE
         WHEN EXISTS (${SELECT_CARD_LOGS} AND reviewed_at < ?) THEN 'startedEarlier'
         WHEN EXISTS (${SELECT_CARD_LOGS}) THEN 'startedRecently'
         WHEN is_suspended OR (
           SELECT state = 'known' FROM phrases WHERE user_id = cards.user_id AND id = cards.phrase_id
         ) THEN 'suspended'
         ELSE 'new'
       END AS status
     FROM cards WHERE user_id = ? AND id > ? ORDER BY id LIMIT ${SCAN_ROW_COUNT}`,
    [now - RECENT_DURATION_MS, userId, previousId],
  );
}

/** The order in which a phone shows new Cards. */
function compareNewCards(left: CardSummary, right: CardSummary): number {
  return (
    right.prioritizedAt - left.prioritizedAt ||
    left.isImported - right.isImported ||
    left.createdAt - right.createdAt
  );
}

/**
 * Lists what a device needs before it can show a new Card: the Cards that may
 * count toward today's limit, and then the next new ones.
 */
export async function listFirstCardIds(
  scope: UserScope,
  now: number,
): Promise<string[]> {
  const startedCards: CardSummary[] = [];
  let newCards: CardSummary[] = [];
  let previousId: string | undefined = '';
  while (previousId !== undefined) {
    const cards = listCardSummaries(scope, previousId, now);
    startedCards.push(
      ...cards.filter(({status}) => status === 'startedRecently'),
    );
    newCards = [...newCards, ...cards.filter(({status}) => status === 'new')]
      .sort(compareNewCards)
      .slice(0, NEW_CARD_COUNT);
    previousId = cards[SCAN_ROW_COUNT - 1]?.id;
    await yieldToRequests();
  }
  return newCards.length === 0 || startedCards.length > MAX_STARTED_COUNT
    ? []
    : [...startedCards, ...newCards].map(({id}) => id);
}
