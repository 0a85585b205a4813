import type {SqlRow, SqlValue} from '@phrasetrail/corpus';

import type {Queryable} from '@core/db';
import {
  getStudyDay,
  type LocalTime,
  MAX_STUDY_DAY_SHIFT,
} from '@core/scheduler';

import {copyFirstOccurrence} from '../phrases/copyFirstOccurrence';
import {decodePhrase, type Phrase} from '../phrases/details';
import {selectCount} from '../selectCount';
import {type Card, decodeCard} from './cards';
import {createScopeCondition, type ReviewScope} from './scope';

export interface ReviewCard extends Card {
  phrase: Phrase;
}

/** Resolves with how many more new Cards the daily limit allows, in all scopes together. */
export async function getNewCardAllowance(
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

function createCardSelector(queryable: Queryable, scope?: ReviewScope) {
  const scopeCondition = createScopeCondition(scope);
  return (condition: string, order: string, parameters: SqlValue[] = []) =>
    queryable.selectOne(
      `SELECT * FROM cards WHERE ${condition} AND ${scopeCondition.sql} ORDER BY ${order} LIMIT 1`,
      [...parameters, ...scopeCondition.parameters],
    );
}

/** A Card without a stored context, such as a word list's, shows its Phrase's first Occurrence. */
async function loadReviewCard(
  queryable: Queryable,
  cardRow: SqlRow,
): Promise<ReviewCard | null> {
  const card = decodeCard(cardRow);
  const phraseRow = await queryable.selectOne(
    'SELECT * FROM phrases WHERE id = ?',
    [card.phraseId],
  );
  if (!phraseRow) {
    return null;
  }
  const phrase = decodePhrase(phraseRow);
  const context = card.context
    ? null
    : await copyFirstOccurrence(queryable, phrase.id);
  return {...card, phrase, ...(context && {context, mode: 'cloze'})};
}

/** Resolves with the Card of a Phrase, due or not, unless it is suspended, known or deleted. */
export async function getReviewCard(
  queryable: Queryable,
  phraseId: string,
): Promise<ReviewCard | null> {
  const selectFirstCard = createCardSelector(queryable);
  const row = await selectFirstCard(
    "phrase_id = ? AND queue <> 'suspended'",
    'id',
    [phraseId],
  );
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
  scope?: ReviewScope,
): Promise<ReviewCard | null> {
  const today = getStudyDay(time);
  const selectFirstCard = createCardSelector(queryable, scope);
  const selectPrioritized = () =>
    selectFirstCard("queue = 'prioritized'", 'prioritized_at DESC, id DESC');
  const selectRelearning = (dueBy: number) =>
    selectFirstCard("queue = 'learning' AND relearn_at <= ?", 'relearn_at', [
      dueBy,
    ]);
  const selectDue = () =>
    selectFirstCard(
      "queue = 'review' AND due_day <= ?",
      'due_day, created_at, id',
      [today],
    );
  const selectNew = async () =>
    (await getNewCardAllowance(queryable, today, dailyNewLimit)) > 0
      ? selectFirstCard("queue = 'new'", 'is_imported, created_at, id')
      : null;
  const row =
    (await selectPrioritized()) ??
    (await selectRelearning(time.now)) ??
    (await selectDue()) ??
    (await selectNew()) ??
    (await selectRelearning(Number.MAX_SAFE_INTEGER));
  return row && loadReviewCard(queryable, row);
}
