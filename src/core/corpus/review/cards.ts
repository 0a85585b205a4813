import {
  type CardRecord,
  decodeRow,
  splitIntoBatches,
  type SqlRow,
} from '@phrasetrail/corpus';

import type {Queryable, Transaction} from '@core/db';
import {computeSchedule, type Schedule} from '@core/scheduler';

export interface Card extends CardRecord {
  schedule: Schedule;
  /** True from "Add to review now" until the next grade. */
  isPrioritized: boolean;
}

const SCHEDULE_COLUMNS = Object.entries({
  state: 'state',
  intervalDays: 'interval_days',
  ease: 'ease',
  reps: 'reps',
  lapses: 'lapses',
  dueDay: 'due_day',
  relearnAt: 'relearn_at',
  firstStudyDay: 'first_study_day',
  lastStudyDay: 'last_study_day',
  lastReviewedAt: 'last_reviewed_at',
} satisfies Record<keyof Schedule, string>);

/** Its parameter is a JSON object that maps Card ids to Schedules. */
const UPDATE_SCHEDULES = `
  UPDATE cards
  SET ${SCHEDULE_COLUMNS.map(([field, column]) => `${column} = schedules.value ->> '${field}'`).join(', ')}
  FROM json_each(?) AS schedules WHERE cards.id = schedules.key`;

export function decodeCard(row: SqlRow): Card {
  const schedule = Object.fromEntries(
    SCHEDULE_COLUMNS.map(([field, column]) => [field, row[column]]),
  );
  return {
    ...decodeRow('card', row),
    schedule: schedule as unknown as Schedule,
    isPrioritized: row.queue === 'prioritized',
  };
}

export async function findCardOfPhrase(
  queryable: Queryable,
  phraseId: string,
): Promise<Card | null> {
  const row = await queryable.selectOne(
    'SELECT * FROM cards WHERE phrase_id = ? ORDER BY id LIMIT 1',
    [phraseId],
  );
  return row && decodeCard(row);
}

/**
 * Returns the timestamp for a new grade or prioritization of `card`: `now`,
 * unless a clock that was ahead has dated an earlier one after that.
 */
export function getNextEventTime(card: Card, now: number): number {
  const lastEventTime = Math.max(
    card.schedule.lastReviewedAt ?? -1,
    card.prioritizedAt ?? -1,
  );
  return Math.max(now, lastEventTime + 1);
}

/** Recomputes the stored schedules of `cardIds` from their ReviewLogs. Unknown ids are ignored. */
export async function refreshSchedules(
  transaction: Transaction,
  cardIds: Iterable<string>,
): Promise<void> {
  for (const batch of splitIntoBatches([...new Set(cardIds)])) {
    const rows = await transaction.selectAll(
      'SELECT * FROM review_logs WHERE card_id IN (SELECT value FROM json_each(?))',
      [JSON.stringify(batch)],
    );
    const logs = rows.map(row => decodeRow('reviewLog', row));
    const schedules = batch.map(cardId => [
      cardId,
      computeSchedule(logs.filter(log => log.cardId === cardId)),
    ]);
    await transaction.modify('cards', UPDATE_SCHEDULES, [
      JSON.stringify(Object.fromEntries(schedules)),
    ]);
  }
}
