import type {ReviewLogRecord} from '@phrasetrail/corpus';

import {findRecord, insertRecords, touchRecord} from '../../records/repository';
import type {UserScope} from '../../records/userScope';
import type {EntityRules} from './types';

/** Keeps the grade of a deleted Card for Stats. The deleting device may not have pulled it. */
export function archiveReviewLog(scope: UserScope, log: ReviewLogRecord): void {
  if (findRecord(scope, 'archivedReviewLog', log.id)) {
    touchRecord(scope, 'archivedReviewLog', log.id);
  } else {
    insertRecords(scope, 'archivedReviewLog', [log]);
  }
}

export const REVIEW_LOG_RULES: EntityRules<'reviewLog'> = {
  parents: {cardId: 'card'},
  dropInsert: archiveReviewLog,
};

export const ARCHIVED_REVIEW_LOG_RULES: EntityRules<'archivedReviewLog'> = {
  insert(scope, log) {
    // The ReviewLog still exists if the delete of its Phrase was dropped.
    if (!findRecord(scope, 'reviewLog', log.id)) {
      insertRecords(scope, 'archivedReviewLog', [log]);
    }
  },
};
