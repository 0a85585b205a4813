import type {OccurrenceRecord} from '@phrasetrail/corpus';

import {
  findRecords,
  insertRecords,
  updateRecord,
} from '../../records/repository';
import {replaceWithTombstone} from '../../records/tombstones';
import type {UserScope} from '../../records/userScope';
import type {EntityRules} from './types';

/**
 * Merges `occurrence` into the one that the Phrase `phraseId` has at the same
 * offset. Returns false if it has none.
 */
export function mergeIntoExistingOccurrence(
  scope: UserScope,
  occurrence: OccurrenceRecord,
  phraseId: string,
): boolean {
  const {id, sentenceId, charStart} = occurrence;
  const [target] = findRecords(scope, 'occurrence', {
    phraseId,
    sentenceId,
    charStart,
  });
  if (!target) {
    return false;
  }
  replaceWithTombstone(scope, 'occurrence', id, {
    cause: 'merged',
    targetId: target.id,
  });
  updateRecord(scope, 'occurrence', target.id, {
    meaningZh: occurrence.meaningZh ?? target.meaningZh,
    meaningEn: occurrence.meaningEn ?? target.meaningEn,
  });
  return true;
}

export const OCCURRENCE_RULES: EntityRules<'occurrence'> = {
  parents: {phraseId: 'phrase', sentenceId: 'sentence', sourceId: 'source'},
  insert(context, occurrence) {
    if (
      !mergeIntoExistingOccurrence(context, occurrence, occurrence.phraseId)
    ) {
      insertRecords(context, 'occurrence', [occurrence]);
    }
  },
};
