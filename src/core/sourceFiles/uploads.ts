import {ApiError, NetworkError} from '@core/api';
import {
  type FileSource,
  getSourceFilePath,
  listSourcesWithFiles,
  setCacheState,
} from '@core/corpus';
import type {Database} from '@core/db';

import type {ActiveTransfers} from './activeTransfers';
import {reconcileFile} from './reconcile';
import {fetchRemoteStatus, storeUploadFlags} from './remoteStatus';
import type {TransferControls, TransferDependencies} from './types';

/** Each attempt starts at the first byte, so endless attempts would use up mobile data. */
const MAX_ATTEMPT_COUNT = 3;
const STORAGE_LIMIT_STATUS = 403;
const FILE_MISMATCH_STATUS = 422;
/** A link's download is uploaded only for a cloud transcription. */
const IS_UPLOAD_WAITING = `cache_state = 'cached' AND transfer_error IS NULL
  AND NOT is_file_uploaded AND NOT is_refused
  AND (media_link IS NULL OR coalesce(downloaded_file, file) ->> 'sha256' =
    (SELECT upload_sha256 FROM cloud_transcriptions WHERE source_id = sources.id AND NOT has_failed))`;

/** Queues each stopped upload again, unless the learner cancelled it. */
export async function clearUploadErrors(database: Database): Promise<void> {
  const sources = await listSourcesWithFiles(
    database,
    "cache_state = 'cached' AND transfer_error <> 'cancelled'",
  );
  for (const {id} of sources) {
    await setCacheState(database, id, 'cached');
  }
}

async function recordRefusal(
  {database, files}: TransferDependencies,
  source: FileSource,
  {statusCode}: ApiError,
): Promise<void> {
  const path = getSourceFilePath(source);
  if (
    statusCode === FILE_MISMATCH_STATUS &&
    (await files.computeSha256(path)) !== source.file.sha256
  ) {
    await files.delete(path);
    return setCacheState(database, source.id, 'none', 'lost');
  }
  const error = statusCode === STORAGE_LIMIT_STATUS ? 'storageLimit' : 'server';
  return setCacheState(database, source.id, 'cached', error);
}

/** Returns a task that uploads, one at a time, the waiting files that `filter` accepts. */
export function createUploadTask(
  dependencies: TransferDependencies,
  {runTransfer}: ActiveTransfers,
  filter: (source: FileSource) => boolean,
) {
  const {api, database, files, onUploaded} = dependencies;
  const failureCounts = new Map<string, number>();

  async function recordNetworkFailure({id}: FileSource): Promise<void> {
    const failureCount = (failureCounts.get(id) ?? 0) + 1;
    failureCounts.set(id, failureCount % MAX_ATTEMPT_COUNT);
    if (failureCount === MAX_ATTEMPT_COUNT) {
      await setCacheState(database, id, 'cached', 'network');
    }
  }

  async function sendFile(source: FileSource, controls: TransferControls) {
    try {
      await api.transferFile({
        ...controls,
        route: '/sources/{id}/file',
        params: {id: source.id},
        path: getSourceFilePath(source),
        transfer: files.upload,
      });
    } catch (error) {
      if (error instanceof ApiError) {
        return recordRefusal(dependencies, source, error);
      }
      if (error instanceof NetworkError) {
        await recordNetworkFailure(source);
      }
      throw error;
    }
    await storeUploadFlags(database, source.id, {isFileUploaded: true});
    onUploaded();
  }

  async function uploadFile(source: FileSource, controls: TransferControls) {
    try {
      const status =
        (await reconcileFile(dependencies, source)) &&
        (await fetchRemoteStatus(dependencies, source, controls.signal));
      if (!status || status.isFileUploaded) {
        return;
      }
      await (source.file.size > status.remainingBytes
        ? setCacheState(database, source.id, 'cached', 'storageLimit')
        : sendFile(source, controls));
    } catch (error) {
      if (!controls.signal.aborted) {
        throw error;
      }
    }
  }

  return async function uploadFiles(signal: AbortSignal): Promise<void> {
    const attemptedIds = new Set<string>();
    while (true) {
      const sources = await listSourcesWithFiles(database, IS_UPLOAD_WAITING);
      const source = sources
        .filter(filter)
        .find(({id}) => !attemptedIds.has(id));
      if (!source || signal.aborted) {
        return;
      }
      attemptedIds.add(source.id);
      await runTransfer(source, controls => uploadFile(source, controls));
    }
  };
}
