import {LEVELS} from '@phrasetrail/corpus';

import type {Config} from '../config';
import {getLevel, listSourceIds} from '../extraction/repository';
import type {JobQueue} from '../jobs';
import type {UserScope} from '../records/userScope';
import {
  FREE_ALLOWANCE_MS,
  getRemainingTranscriptionMs,
} from '../transcription/allowance';
import {getMembership, type MembershipScope} from './membership';
import {getAccount, updateSettings} from './repository';
import type {StudySettings, User} from './schemas';

export function getUser(scope: MembershipScope & {config: Config}): User {
  return {
    ...getAccount(scope.database, scope.userId),
    ...getMembership(scope),
    freeLimits: {
      sourceCount: scope.config.maxSourcesPerUser,
      transcriptionMs: FREE_ALLOWANCE_MS,
    },
    remainingTranscriptionMs: getRemainingTranscriptionMs(scope),
  };
}

/** Stores `changes`, with the jobs that adapt the suggestions to a new level. */
export function changeSettings(
  scope: UserScope,
  jobQueue: JobQueue,
  changes: Partial<StudySettings>,
): void {
  const {database, userId} = scope;
  database.write(() => {
    const previousLevel = getLevel(scope);
    updateSettings(database, userId, changes);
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
  });
}
