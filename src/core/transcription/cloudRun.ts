import {
  getLocalFile,
  getSource,
  setCacheState,
  type SourceSummary,
} from '@core/corpus';
import {type Database, updateSyncedRecord} from '@core/db';

import {pollJob, requireSync, submitJob} from './cloudJob';
import {
  type CloudRequest,
  hasRequest,
  setRequestField,
  storeFailure,
} from './cloudRequests';
import {type CloudStep, getCloudStep} from './cloudSteps';
import type {CloudContext} from './cloudTypes';

type Action = (context: CloudContext, source: SourceSummary) => Promise<void>;

/** A step without an action ends with a commit to the Source's row. */
const ACTIONS: Partial<Record<CloudStep, Action>> = {
  async startDownload({sourceFiles, onError}, {id}) {
    sourceFiles.downloadFile(id).catch(onError);
  },
  // An uploaded file is final, so this device gives up its own download.
  async switchToUploadedFile({sourceFiles, onError}, {id}) {
    await sourceFiles.removeFile(id);
    sourceFiles.downloadFile(id).catch(onError);
  },
  declareFile: ({database}, source) =>
    database.write(transaction =>
      updateSyncedRecord(transaction, 'source', source.id, {
        file: getLocalFile(source),
        isTranscriptOutdated: source.areTimingsStale,
      }),
    ),
  async startUpload({database, sourceFiles}, {id, file}) {
    await setRequestField(database, id, 'uploadSha256', file?.sha256 ?? null);
    await sourceFiles.retryUpload(id);
  },
  submitJob,
  failDownload: ({database}, {id, transferError}) =>
    storeFailure(
      database,
      id,
      transferError === 'diskFull' ? transferError : 'mediaUnavailable',
    ),
  failUpload: ({database}, {id, transferError}) =>
    storeFailure(
      database,
      id,
      transferError === 'storageLimit' ? transferError : 'uploadFailed',
    ),
};

export async function resetFailedDownload(
  database: Database,
  {id, cacheState}: SourceSummary,
): Promise<void> {
  if (cacheState === 'failed') {
    await setCacheState(database, id, 'none');
  }
}

/** Runs the request's next step. It rejects if the step needs another attempt. */
export async function advanceRequest(
  context: CloudContext,
  request: CloudRequest,
): Promise<void> {
  const {database} = context;
  const {sourceId, jobId} = request;
  if (jobId !== null) {
    return pollJob(context, request, jobId);
  }
  const unsyncedSource = await getSource(database, sourceId);
  if (!unsyncedSource || !ACTIONS[getCloudStep(unsyncedSource, request)]) {
    return;
  }
  try {
    // The server needs this device's `file` and status, and another device may have uploaded.
    await requireSync(context);
  } catch (error) {
    // A download that failed offline starts again with the connection.
    await resetFailedDownload(database, unsyncedSource);
    throw error;
  }
  const source = await getSource(database, sourceId);
  if (
    source?.status === 'transcribing' &&
    (await hasRequest(database, sourceId))
  ) {
    await ACTIONS[getCloudStep(source, request)]?.(context, source);
  }
}
