import {LEVELS} from '@phrasetrail/corpus';

import {getLevel, listSourceIds} from '../extraction/repository';
import type {JobQueue} from '../jobs';
import type {UserScope} from '../records/userScope';
import {updateSettings} from './repository';
import type {StudySettings, User} from './schemas';

/** Stores `changes`, with the jobs that adapt the suggestions to a new level. */
export function changeSettings(
  scope: UserScope,
  jobQueue: JobQueue,
  changes: Partial<StudySettings>,
): User {
  const {database, userId} = scope;
  return database.write(() => {
    const previousLevel = getLevel(scope);
    const user = updateSettings(database, userId, changes);
    const level = getLevel(scope);
    if (level !== previousLevel) {
      jobQueue.enqueue(userId, 'reranking', userId);
    }
    // The suggestions of a higher level are a subset of the stored ones.
    if (LEVELS.indexOf(level) < LEVELS.indexOf(previousLevel)) {
      for (const sourceId of listSourceIds(scope)) {
        jobQueue.enqueue(userId, 'reextraction', sourceId);
      }
    }
    return user;
  });
}
