import type {SqlValue} from '@phrasetrail/corpus';

import type {Queryable} from '@core/db';
import {getStudyDay, type LocalTime} from '@core/scheduler';

import {selectCount} from '../selectCount';
import {getNewCardAllowance} from './queue';
import {createScopeCondition, type ReviewScope} from './scope';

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

async function getDaysUntilNextDue(
  queryable: Queryable,
  today: number,
  scope?: ReviewScope,
): Promise<number | null> {
  const {sql, parameters} = createScopeCondition(scope);
  const row = await queryable.selectOne<{due_day: number}>(
    `SELECT due_day FROM cards WHERE queue = 'review' AND ${sql} ORDER BY due_day LIMIT 1`,
    parameters,
  );
  return row && row.due_day - today;
}

export async function getReviewSummary(
  queryable: Queryable,
  time: LocalTime,
  dailyNewLimit: number,
  scope?: ReviewScope,
): Promise<ReviewSummary> {
  const today = getStudyDay(time);
  const {sql, parameters} = createScopeCondition(scope);
  const countInScope = (rowsSql: string, ...rowsParameters: SqlValue[]) =>
    selectCount(queryable, `${rowsSql} AND ${sql}`, [
      ...rowsParameters,
      ...parameters,
    ]);
  const countPrioritized = (state: string) =>
    countInScope("cards WHERE queue = 'prioritized' AND state = ?", state);

  const allowance = await getNewCardAllowance(queryable, today, dailyNewLimit);
  const unstartedCount = await countInScope("cards WHERE queue = 'new'");
  const newCount =
    Math.min(unstartedCount, allowance) + (await countPrioritized('new'));
  const relearningCount =
    (await countInScope("cards WHERE queue = 'learning'")) +
    (await countPrioritized('learning'));
  const dueCount =
    (await countInScope(
      "cards WHERE queue = 'review' AND due_day <= ?",
      today,
    )) + (await countPrioritized('review'));
  const remainingCount = newCount + relearningCount + dueCount;

  async function getDaysUntilNextCard(): Promise<number | null> {
    if (remainingCount > 0) {
      return 0;
    }
    return unstartedCount > 0
      ? 1
      : getDaysUntilNextDue(queryable, today, scope);
  }

  return {
    newCount,
    relearningCount,
    dueCount,
    remainingCount,
    waitingNewCount: Math.max(unstartedCount - allowance, 0),
    reviewedCount: await countInScope(
      'review_logs JOIN cards ON cards.id = card_id WHERE study_day = ?',
      today,
    ),
    daysUntilNextCard: await getDaysUntilNextCard(),
  };
}
