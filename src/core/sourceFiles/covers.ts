import {ApiError} from '@core/api';
import {
  assertSameFile,
  getSourceCoverPath,
  listSourcesWhere,
  type SourceSummary,
} from '@core/corpus';
import {ImportError} from '@core/formats';

import {deleteOrphanedDirectory, setCoverCached} from './reconcile';
import {fetchRemoteStatus, storeUploadFlags} from './remoteStatus';
import type {TransferDependencies} from './types';

const DOWNLOAD_PATH = 'downloads/cover';
/** The account's storage is full, the server has no such cover, or the phone's copy is damaged. */
const PERMANENT_STATUS_CODES = [403, 404, 422];

async function uploadCover(
  dependencies: TransferDependencies,
  source: SourceSummary,
  signal: AbortSignal,
): Promise<void> {
  const {api, database, files} = dependencies;
  const status = await fetchRemoteStatus(dependencies, source, signal);
  if (!status || status.isCoverUploaded) {
    return;
  }
  await api.transferFile({
    route: '/sources/{id}/cover',
    params: {id: source.id},
    path: getSourceCoverPath(source),
    transfer: files.upload,
    signal,
  });
  await storeUploadFlags(database, source.id, {isCoverUploaded: true});
}

async function downloadCover(
  dependencies: TransferDependencies,
  source: SourceSummary,
  signal: AbortSignal,
): Promise<void> {
  const {api, database, files} = dependencies;
  await api.transferFile({
    route: '/sources/{id}/cover',
    params: {id: source.id},
    path: DOWNLOAD_PATH,
    transfer: files.download,
    signal,
  });
  await assertSameFile(files, DOWNLOAD_PATH, source.cover);
  await files.move(DOWNLOAD_PATH, getSourceCoverPath(source));
  await setCoverCached(database, source.id, true);
  await deleteOrphanedDirectory(dependencies, source.id);
}

function isPermanentFailure(error: unknown): boolean {
  return (
    error instanceof ImportError ||
    (error instanceof ApiError &&
      PERMANENT_STATUS_CODES.includes(error.statusCode))
  );
}

/** Returns a task that transfers each cover that only one side has. */
export function createCoverTask(dependencies: TransferDependencies) {
  /** Skipped until the next start. Their rows show the type's icon meanwhile. */
  const failedIds = new Set<string>();

  return async function transferCovers(signal: AbortSignal): Promise<void> {
    const sources = await listSourcesWhere(
      dependencies.database,
      'is_cover_cached <> is_cover_uploaded AND NOT is_refused',
    );
    for (const source of sources.filter(({id}) => !failedIds.has(id))) {
      const transferCover = source.isCoverCached ? uploadCover : downloadCover;
      try {
        await transferCover(dependencies, source, signal);
      } catch (error) {
        if (!isPermanentFailure(error)) {
          throw error;
        }
        failedIds.add(source.id);
      }
    }
  };
}
