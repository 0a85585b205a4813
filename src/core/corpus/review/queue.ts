import type {SqlRow, SqlValue} from '@phrasetrail/corpus';

import type {Queryable} from '@core/db';
import {getStudyDay, type LocalTime} from '@core/scheduler';

import {decodePhrase, type Phrase} from '../phrases/details';
import {selectCount} from '../selectCount';
import {type Card, decodeCard} from './cards';

export interface ReviewCard extends Card {
  phrase: Phrase;
}

export interface ReviewSummary {
  newCount: number;
  relearningCount: number;
  dueCount: number;
  /** The sum of the three counts above. */
  remainingCount: number;
  /** The new Cards that the daily limit keeps out of today's queue. */
  waitingNewCount: number;
  /** The number of grades given on this study day. */
  reviewedCount: number;
  /** 0 if a Card remains today, 1 for tomorrow, and null if there is no Card. */
  daysUntilNextCard: number | null;
}

/** Time zones span 26 hours, so a move to the west sets the study day back by at most 2. */
const MAX_STUDY_DAY_SHIFT = 2;

/** The Cards of Phrases that are not pending deletion. A further condition follows with AND. */
const ACTIVE_CARDS = `cards WHERE cards.rowid NOT IN (
  SELECT rowid FROM cards WHERE phrase_id IN (SELECT id FROM phrases WHERE is_pending_deletion = 1)
)`;

/** Resolves with how many more new Cards the daily limit allows. */
async function getNewCardAllowance(
  queryable: Queryable,
  today: number,
  dailyNewLimit: number,
): Promise<number> {
  const startedCount = await selectCount(
    queryable,
    `cards WHERE first_study_day BETWEEN ? AND ? AND (
      prioritized_at IS NULL
      OR prioritized_at > (SELECT min(reviewed_at) FROM review_logs WHERE card_id = cards.id)
    )`,
    [today, today + MAX_STUDY_DAY_SHIFT],
  );
  return Math.max(dailyNewLimit - startedCount, 0);
}

/** `order` defaults to that of the index `cards_by_queue`. */
function selectFirstCard(
  queryable: Queryable,
  condition: string,
  parameters: SqlValue[] = [],
  order = 'due_day, created_at, id',
): Promise<SqlRow | null> {
  return queryable.selectOne(
    `SELECT * FROM ${ACTIVE_CARDS} AND ${condition} ORDER BY ${order} LIMIT 1`,
    parameters,
  );
}

async function loadReviewCard(
  queryable: Queryable,
  cardRow: SqlRow,
): Promise<ReviewCard | null> {
  const card = decodeCard(cardRow);
  const phraseRow = await queryable.selectOne(
    'SELECT * FROM phrases WHERE id = ?',
    [card.phraseId],
  );
  return phraseRow && {...card, phrase: decodePhrase(phraseRow)};
}

export async function getReviewCard(
  queryable: Queryable,
  cardId: string,
): Promise<ReviewCard | null> {
  const row = await selectFirstCard(queryable, 'id = ?', [cardId]);
  return row && loadReviewCard(queryable, row);
}

/**
 * Resolves with the first of: the last prioritized Card, a relearning Card whose
 * delay has passed, a due Card, a new Card within the limit, any relearning Card.
 */
export async function getNextCard(
  queryable: Queryable,
  time: LocalTime,
  dailyNewLimit: number,
): Promise<ReviewCard | null> {
  const today = getStudyDay(time);
  const selectPrioritized = () =>
    selectFirstCard(
      queryable,
      "queue = 'prioritized'",
      [],
      'prioritized_at DESC, id DESC',
    );
  const selectRelearning = (dueBy: number) =>
    selectFirstCard(
      queryable,
      "queue = 'learning' AND relearn_at <= ?",
      [dueBy],
      'relearn_at',
    );
  const selectDue = () =>
    selectFirstCard(queryable, "queue = 'review' AND due_day <= ?", [today]);
  const selectNew = async () =>
    (await getNewCardAllowance(queryable, today, dailyNewLimit)) > 0
      ? selectFirstCard(queryable, "queue = 'new'")
      : null;
  const row =
    (await selectPrioritized()) ??
    (await selectRelearning(time.now)) ??
    (await selectDue()) ??
    (await selectNew()) ??
    (await selectRelearning(Number.MAX_SAFE_INTEGER));
  return row && loadReviewCard(queryable, row);
}

/** Applies when no Card remains today. */
async function getDaysUntilNextCard(
  queryable: Queryable,
  today: number,
): Promise<number | null> {
  if (await selectFirstCard(queryable, "queue = 'new'")) {
    return 1;
  }
  const row = await selectFirstCard(queryable, "queue = 'review'");
  return row && Number(row.due_day) - today;
}

export async function getReviewSummary(
  queryable: Queryable,
  time: LocalTime,
  dailyNewLimit: number,
): Promise<ReviewSummary> {
  const today = getStudyDay(time);
  const countCards = (condition: string, ...parameters: SqlValue[]) =>
    selectCount(queryable, `${ACTIVE_CARDS} AND ${condition}`, parameters);
  const countPrioritized = (state: string) =>
    countCards("queue = 'prioritized' AND state = ?", state);

  const allowance = await getNewCardAllowance(queryable, today, dailyNewLimit);
  const unstartedCount = await countCards("queue = 'new'");
  const newCount =
    Math.min(unstartedCount, allowance) + (await countPrioritized('new'));
  const relearningCount =
    (await countCards("queue = 'learning'")) +
    (await countPrioritized('learning'));
  const dueCount =
    (await countCards("queue = 'review' AND due_day <= ?", today)) +
    (await countPrioritized('review'));
  const remainingCount = newCount + relearningCount + dueCount;
  return {
    newCount,
    relearningCount,
    dueCount,
    remainingCount,
    waitingNewCount: Math.max(unstartedCount - allowance, 0),
    reviewedCount: await selectCount(
      queryable,
      'review_logs WHERE study_day = ?',
      [today],
    ),
    daysUntilNextCard:
      remainingCount > 0 ? 0 : await getDaysUntilNextCard(queryable, today),
  };
}
