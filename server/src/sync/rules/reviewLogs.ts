import type {ReviewLogRecord} from '@phrasetrail/corpus';

import {findRecord, insertRecords, touchRecord} from '../../records/repository';
import {findTombstone, replaceWithTombstone} from '../../records/tombstones';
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

function deleteArchivedLog(scope: UserScope, id: string): void {
  replaceWithTombstone(scope, 'archivedReviewLog', id, {cause: 'deleted'});
}

export const REVIEW_LOG_RULES: EntityRules<'reviewLog'> = {
  parents: {cardId: 'card'},
  dropInsert: archiveReviewLog,
  dropDelete(scope, id) {
    // A device has undone the grade before it pulled the delete of the Phrase.
    if (findRecord(scope, 'archivedReviewLog', id)) {
      deleteArchivedLog(scope, id);
    }
  },
};

export const ARCHIVED_REVIEW_LOG_RULES: EntityRules<'archivedReviewLog'> = {
  insert(scope, log) {
    // The server archives with each delete of a Phrase, so this tombstone is that of an undo.
    if (findTombstone(scope, 'reviewLog', log.id)) {
      deleteArchivedLog(scope, log.id);
      return;
    }
    // The ReviewLog still exists if the delete of its Phrase was dropped.
    if (!findRecord(scope, 'reviewLog', log.id)) {
      insertRecords(scope, 'archivedReviewLog', [log]);
    }
  },
};
