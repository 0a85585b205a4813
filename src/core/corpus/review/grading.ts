import type {Grade} from '@phrasetrail/corpus';

import {
  createId,
  type Database,
  deleteSyncedRecord,
  findRecord,
  insertSyncedRecords,
} from '@core/db';
import {getStudyDay, type LocalTime} from '@core/scheduler';

import {
  type Card,
  decodeCard,
  getNextEventTime,
  refreshSchedules,
} from './cards';

export interface Answer {
  /** The Card as it was shown. */
  card: Card;
  grade: Grade;
  durationMs: number;
}

/**
 * Resolves with the id of the new ReviewLog. It writes nothing and resolves
 * with null if the Card was deleted or graded after it was shown, as on the
 * second tap of a double tap.
 */
export function gradeCard(
  database: Database,
  {card, grade, durationMs}: Answer,
  time: LocalTime,
): Promise<string | null> {
  return database.write(async transaction => {
    const row = await transaction.selectOne(
      'SELECT * FROM cards WHERE id = ? AND reps = ?',
      [card.id, card.schedule.reps],
    );
    if (!row) {
      return null;
    }
    const log = {
      id: createId(),
      cardId: card.id,
      grade,
      reviewedAt: getNextEventTime(decodeCard(row), time.now),
      studyDay: getStudyDay(time),
      durationMs: Math.max(Math.round(durationMs), 0),
    };
    await insertSyncedRecords(transaction, 'reviewLog', [log]);
    await refreshSchedules(transaction, [card.id]);
    return log.id;
  });
}

/** Deletes a ReviewLog and resolves with the id of its Card, or with null if it is already deleted. */
export function undoGrade(
  database: Database,
  reviewLogId: string,
): Promise<string | null> {
  return database.write(async transaction => {
    const log = await findRecord(transaction, 'reviewLog', reviewLogId);
    if (!log) {
      return null;
    }
    await deleteSyncedRecord(transaction, 'reviewLog', log.id);
    await refreshSchedules(transaction, [log.cardId]);
    return log.cardId;
  });
}
