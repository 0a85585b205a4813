import type {SqlRow} from '@phrasetrail/corpus';

import type {Queryable} from '@core/db';
import {getStudyDay, type LocalTime} from '@core/scheduler';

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

type Category = 'unstarted' | 'new' | 'learning' | 'review' | 'graded';

interface CategoryRow extends SqlRow {
  category: Category;
  row_count: number;
}

/** A prioritized Card counts under its state. Both parameters are the study day. */
const SELECT_CATEGORIZED_CARDS = `
  SELECT rowid, 'unstarted' AS category FROM cards WHERE queue = 'new'
  UNION ALL SELECT rowid, state FROM cards WHERE queue IN ('prioritized', 'learning')
  UNION ALL SELECT rowid, 'review' FROM cards WHERE queue = 'review' AND due_day <= ?
  UNION ALL SELECT cards.rowid, 'graded' FROM review_logs JOIN cards ON cards.id = card_id WHERE study_day = ?`;

/** Counts in one statement, so that SQLite collects the Cards of `scope` once. */
async function countByCategory(
  queryable: Queryable,
  today: number,
  scope?: ReviewScope,
): Promise<Record<Category, number>> {
  const {sql, parameters} = createScopeCondition(scope);
  const rows = await queryable.selectAll<CategoryRow>(
    `SELECT category, count(*) AS row_count FROM (${SELECT_CATEGORIZED_CARDS}) AS cards
    WHERE ${sql} GROUP BY category`,
    [today, today, ...parameters],
  );
  const counts = {unstarted: 0, new: 0, learning: 0, review: 0, graded: 0};
  for (const row of rows) {
    counts[row.category] = row.row_count;
  }
  return counts;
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
  const allowance = await getNewCardAllowance(queryable, today, dailyNewLimit);
  const counts = await countByCategory(queryable, today, scope);
  const newCount = Math.min(counts.unstarted, allowance) + counts.new;
  const remainingCount = newCount + counts.learning + counts.review;

  async function getDaysUntilNextCard(): Promise<number | null> {
    if (remainingCount > 0) {
      return 0;
    }
    return counts.unstarted > 0
      ? 1
      : getDaysUntilNextDue(queryable, today, scope);
  }

  return {
    newCount,
    relearningCount: counts.learning,
    dueCount: counts.review,
    remainingCount,
    waitingNewCount: Math.max(counts.unstarted - allowance, 0),
    reviewedCount: counts.graded,
    daysUntilNextCard: await getDaysUntilNextCard(),
  };
}
