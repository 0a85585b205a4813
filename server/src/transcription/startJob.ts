import type {SourceRecord} from '@phrasetrail/corpus';
import {v7 as createId} from 'uuid';

import {getStoredFile, requireSource} from '../files/service';
import {ApiError} from '../http/apiError';
import {enqueueExtraction} from '../jobs';
import {updateRecord} from '../records/repository';
import {AudioError, measureAudioDuration} from '../speech/decodeAudio';
import type {SyncContext} from '../sync/rules/types';
import {getChargedMs, getTranscriptionLimitMs} from './allowance';
import {
  cancelTranscriptions,
  findTranscriptionOfFile,
  isActive,
  queueTranscription,
  readRecognitionState,
} from './repository';
import {storeTranscript} from './storeTranscript';

const MEASUREMENT_TIMEOUT_MS = 50_000;

/** Decodes the file, because its header can state any duration. */
async function measureFile(path: string, maxDurationMs: number) {
  try {
    const signal = AbortSignal.timeout(MEASUREMENT_TIMEOUT_MS);
    return await measureAudioDuration(path, maxDurationMs, signal);
  } catch (error) {
    if (!(error instanceof AudioError)) {
      throw error;
    }
    throw error.code === 'noAudio'
      ? new ApiError(422, 'no_audio', 'File has no audio stream')
      : new ApiError(422, 'unreadable_audio', 'File cannot be decoded');
  }
}

function assertAllowance(requiredMs: number, remainingMs: number): void {
  if (requiredMs > remainingMs) {
    throw new ApiError(
      402,
      'transcription_limit',
      `Audio duration exceeds the remaining ${remainingMs} ms`,
    );
  }
}

/** Synchronous, so that no other request can come between the check and the reservation. */
function reserveJob(
  context: SyncContext,
  source: SourceRecord,
  fileSha256: string,
  durationMs: number,
): string {
  const {userId, jobQueue} = context;
  const sourceId = source.id;
  const existing = findTranscriptionOfFile(context, sourceId, fileSha256);
  if (existing && isActive(existing)) {
    return existing.id;
  }
  if (existing?.status === 'ready') {
    // A phone syncs this status before a new request. Without it, the request is a replay.
    if (source.status === 'transcribing') {
      const {sentences} = readRecognitionState(context, existing.id);
      storeTranscript(context, source, sentences);
      enqueueExtraction(jobQueue, userId, sourceId);
    }
    return existing.id;
  }

  cancelTranscriptions(context, sourceId);
  assertAllowance(
    durationMs - (existing ? getChargedMs(existing) : 0),
    getTranscriptionLimitMs(context),
  );
  const id = existing?.id ?? createId();
  queueTranscription(context, {id, sourceId, fileSha256, durationMs});
  updateRecord(context, 'source', sourceId, {
    status: 'transcribing',
    errorCode: null,
  });
  jobQueue.enqueue(userId, 'transcription', id);
  return id;
}

/** Returns the id of the job for the Source's uploaded file. Each file has one job, which a repeat continues. */
export async function startJob(
  context: SyncContext,
  sourceId: string,
): Promise<string> {
  const {type, file} = requireSource(context, sourceId);
  if (!file || (type !== 'video' && type !== 'podcast')) {
    throw new ApiError(422, 'not_media', 'Source has no video or audio file');
  }
  const {filePath} = getStoredFile(context, sourceId, 'file');
  let durationMs = findTranscriptionOfFile(
    context,
    sourceId,
    file.sha256,
  )?.durationMs;
  if (durationMs === undefined) {
    const remainingMs = getTranscriptionLimitMs(context);
    durationMs = await measureFile(filePath, remainingMs);
    // Past `remainingMs` the result is only a lower bound, which must not be stored.
    assertAllowance(durationMs, remainingMs);
  }
  const source = requireSource(context, sourceId);
  return context.database.write(() =>
    reserveJob(context, source, file.sha256, durationMs),
  );
}
