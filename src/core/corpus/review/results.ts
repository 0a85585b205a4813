import type {Queryable} from '@core/db';
import {GRADES} from '@core/scheduler';

import {decodePhrase, type Phrase} from '../phrases/details';
import {createScopeCondition, type ReviewScope} from './scope';

export interface ReviewResults {
  /** The number of distinct Cards that were graded. */
  cardCount: number;
  /** The Cards that had their first grade. */
  startedCount: number;
  durationMs: number;
  /** The Phrases of the Cards that were graded Again, the most often first. */
  missedPhrases: Phrase[];
}

/** A longer duration means that the learner left the Card open. */
const MAX_ANSWER_DURATION_MS = 60_000;

export async function getReviewResults(
  queryable: Queryable,
  studyDay: number,
  scope?: ReviewScope,
): Promise<ReviewResults> {
  const {sql, parameters} = createScopeCondition(scope);
  const rows = await queryable.selectAll(
    `SELECT phrases.*, first_study_day, total(grade = ${GRADES.again}) AS miss_count,
      total(min(duration_ms, ${MAX_ANSWER_DURATION_MS})) AS total_duration_ms
    FROM review_logs
    CROSS JOIN cards ON cards.id = card_id
    CROSS JOIN phrases ON phrases.id = phrase_id
    WHERE study_day = ? AND ${sql}
    GROUP BY cards.rowid ORDER BY miss_count DESC, lemma`,
    [studyDay, ...parameters],
  );
  return {
    cardCount: rows.length,
    startedCount: rows.filter(row => row.first_study_day === studyDay).length,
    durationMs: rows.reduce(
      (sum, row) => sum + Number(row.total_duration_ms),
      0,
    ),
    missedPhrases: rows
      .filter(row => Number(row.miss_count) > 0)
      .map(decodePhrase),
  };
}
