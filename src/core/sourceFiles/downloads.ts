import {ApiError, NetworkError, SignInRequiredError} from '@core/api';
import {
  assertFreeSpace,
  detectFullDisk,
  type FileDependencies,
  type FileSource,
  getSourceDirectory,
  restoreSourceFile,
  setCacheState,
  type SourceSummary,
  type TransferError,
} from '@core/corpus';
import {ImportError} from '@core/formats';
import {LinkError} from '@core/links';

import {deleteCachedFiles, deleteOrphanedDirectory} from './reconcile';
import {fetchRemoteStatus} from './remoteStatus';
import type {TransferControls, TransferDependencies} from './types';

function getDownloadError(error: unknown): TransferError {
  if (error instanceof NetworkError) {
    return 'network';
  }
  if (error instanceof ApiError || error instanceof SignInRequiredError) {
    return 'server';
  }
  if (error instanceof LinkError) {
    return error.code === 'notFound' || error.code === 'forbidden'
      ? 'linkExpired'
      : 'network';
  }
  return error instanceof ImportError &&
    (error.code === 'diskFull' || error.code === 'fileTooLarge')
    ? error.code
    : 'corrupt';
}

export async function fetchUploadedFile(
  dependencies: TransferDependencies,
  source: FileSource,
  controls: TransferControls,
): Promise<void> {
  const {api, database, files} = dependencies;
  const status = await fetchRemoteStatus(dependencies, source, controls.signal);
  if (!status?.isFileUploaded) {
    return setCacheState(database, source.id, 'none', 'lost');
  }
  await assertFreeSpace(files, source.file.size);
  const path = `${getSourceDirectory(source.id)}/download`;
  await api.transferFile({
    ...controls,
    route: '/sources/{id}/file',
    params: {id: source.id},
    path,
    transfer: files.download,
  });
  await restoreSourceFile(dependencies, source, path, controls.signal);
}

/**
 * Stores the outcome in `cacheState`. An abort leaves it at `downloading`,
 * which makes the next start repeat the download.
 */
export async function runDownload(
  dependencies: FileDependencies,
  source: SourceSummary,
  signal: AbortSignal,
  fetchFile: () => Promise<void>,
): Promise<void> {
  const {database, files} = dependencies;
  try {
    await setCacheState(database, source.id, 'downloading');
    await detectFullDisk(files, fetchFile());
  } catch (error) {
    await deleteCachedFiles(files, source);
    if (!signal.aborted) {
      await setCacheState(
        database,
        source.id,
        'failed',
        getDownloadError(error),
      );
    }
  } finally {
    await deleteOrphanedDirectory(dependencies, source.id);
  }
}
