import {
  decodeRow,
  getStatusWithoutTranscription,
  type PhraseRecord,
} from '@phrasetrail/corpus';

import {requireSource} from '../files/service';
import {ApiError} from '../http/apiError';
import {updateRecord} from '../records/repository';
import type {UserScope} from '../records/userScope';
import {startExtractions} from '../sync/rules/sources';
import type {SyncContext} from '../sync/rules/types';
import {
  cancelTranscriptions,
  findTranscription,
  isActive,
  type Transcription,
} from './repository';
import type {Job} from './schemas';
import {listTranscript} from './storeTranscript';

function requireTranscription(scope: UserScope, id: string): Transcription {
  const transcription = findTranscription(scope, id);
  if (!transcription) {
    throw new ApiError(404, 'job_not_found', 'User has no job with id');
  }
  return transcription;
}

function listSourcePhrases(
  {database, userId}: UserScope,
  sourceId: string,
): PhraseRecord[] {
  return database
    .selectAll(
      `SELECT * FROM phrases WHERE user_id = ? AND id IN (
         SELECT phrase_id FROM sentences CROSS JOIN occurrences
           ON occurrences.user_id = sentences.user_id AND sentence_id = sentences.id
         WHERE sentences.user_id = ? AND sentences.source_id = ?)`,
      [userId, userId, sourceId],
    )
    .map(row => decodeRow('phrase', row));
}

export function getJob(context: SyncContext, id: string): Job {
  const {sourceId, status, errorCode, positionMs, durationMs} =
    requireTranscription(context, id);
  const source = requireSource(context, sourceId);
  if (status !== 'ready') {
    const progress = Math.min(positionMs / (durationMs || 1), 1);
    return {status, progress, errorCode, sentences: [], phrases: []};
  }
  return {
    // The extraction's state is the Source's. `transcribing` belongs to a later request.
    status: source.status === 'transcribing' ? 'ready' : source.status,
    progress: 1,
    errorCode: source.errorCode,
    sentences: listTranscript(context, sourceId),
    phrases: listSourcePhrases(context, sourceId),
  };
}

/** Has no effect on a job that has ended. */
export function cancelJob(context: SyncContext, id: string): Job {
  const transcription = requireTranscription(context, id);
  if (isActive(transcription)) {
    const source = requireSource(context, transcription.sourceId);
    context.database.write(() => {
      cancelTranscriptions(context, source.id);
      updateRecord(context, 'source', source.id, {
        status: getStatusWithoutTranscription(source),
      });
      startExtractions(context);
    });
  }
  return getJob(context, id);
}
