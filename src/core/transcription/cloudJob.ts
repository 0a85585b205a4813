import {ApiError, NetworkError} from '@core/api';
import {
  getSource,
  type SourceSummary,
  type TranscriptionErrorCode,
} from '@core/corpus';

import {
  type CloudRequest,
  deleteRequest,
  hasRequest,
  setRequestField,
  storeFailure,
} from './cloudRequests';
import type {CloudContext} from './cloudTypes';

/** The server decodes the whole file before it answers. */
const SUBMIT_TIMEOUT_MS = 60_000;
const RETRYABLE_STATUS_CODES = [401, 404, 408, 429];
const ERROR_CODES: Partial<Record<string, TranscriptionErrorCode>> = {
  transcription_limit: 'transcriptionLimit',
  no_audio: 'noAudio',
  unreadable_audio: 'unreadableAudio',
};

/** Unlike `syncNow`, it rejects if the sync did not complete. */
export async function requireSync({syncEngine}: CloudContext): Promise<void> {
  await syncEngine.syncNow();
  const {phase} = syncEngine.store.getState();
  if (phase !== 'idle') {
    throw new NetworkError(`Sync ended in phase ${phase}`);
  }
}

export async function submitJob(
  {api, database, syncEngine, signal, onLimitReached}: CloudContext,
  source: SourceSummary,
): Promise<void> {
  const sourceId = source.id;
  let errorCode: TranscriptionErrorCode | undefined;
  try {
    const {jobId} = await api.request('post', '/transcribe', {
      body: {sourceId, model: 'cloud'},
      timeoutMs: SUBMIT_TIMEOUT_MS,
      signal,
    });
    await setRequestField(database, sourceId, 'jobId', jobId);
    if (!(await hasRequest(database, sourceId))) {
      // The cancellation may have synced before the job existed.
      await api.request('delete', '/jobs/{id}', {params: {id: jobId}, signal});
    }
  } catch (error) {
    if (
      !(error instanceof ApiError) ||
      RETRYABLE_STATUS_CODES.includes(error.statusCode)
    ) {
      throw error;
    }
    errorCode = ERROR_CODES[error.code] ?? 'transcriptionFailed';
    await storeFailure(database, sourceId, errorCode);
  }
  // Brings the remaining allowance, and makes the engine poll for the result.
  await syncEngine.syncNow();
  if (errorCode === 'transcriptionLimit' && !signal.aborted) {
    onLimitReached(source);
  }
}

/** Stores the job's progress. Its result arrives by sync. */
export async function pollJob(
  context: CloudContext,
  {sourceId, progress}: CloudRequest,
  jobId: string,
): Promise<void> {
  const {api, database, signal} = context;
  const job = await api
    .request('get', '/jobs/{id}', {params: {id: jobId}, signal})
    .catch(error => {
      if (error instanceof ApiError && error.statusCode === 404) {
        return null;
      }
      throw error;
    });
  if (!job) {
    // A server that was restored from a backup gets the request again.
    await setRequestField(database, sourceId, 'jobId', null);
  } else if (job.status === 'transcribing') {
    if (job.progress !== progress) {
      await setRequestField(database, sourceId, 'progress', job.progress);
    }
  } else if (job.status !== 'queued') {
    await requireSync(context);
    if ((await getSource(database, sourceId))?.status === 'transcribing') {
      // Another request has followed this one.
      await database.write(transaction =>
        deleteRequest(transaction, sourceId, jobId),
      );
    }
  }
}
