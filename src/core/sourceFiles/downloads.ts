import {ApiError, NetworkError, SignInRequiredError} from '@core/api';
import {
  assertFreeSpace,
  detectFullDisk,
  type FileSource,
  getSourceCoverPath,
  getSourceDirectory,
  restoreSourceFile,
  setCacheState,
  type TransferError,
} from '@core/corpus';
import {ImportError} from '@core/formats';
import type {FileStore} from '@core/platform';

import {deleteOrphanedDirectory} from './reconcile';
import {fetchRemoteStatus} from './remoteStatus';
import type {TransferControls, TransferDependencies} from './types';

function getDownloadError(error: unknown): TransferError {
  if (error instanceof NetworkError) {
    return 'network';
  }
  if (error instanceof ApiError || error instanceof SignInRequiredError) {
    return 'server';
  }
  return error instanceof ImportError && error.code === 'diskFull'
    ? 'diskFull'
    : 'corrupt';
}

/** Deletes a partial download and whatever was unpacked from it. The cover stays. */
async function deletePartialFiles(
  files: FileStore,
  source: FileSource,
): Promise<void> {
  const directory = getSourceDirectory(source.id);
  const coverPath = source.cover && getSourceCoverPath(source);
  for (const name of await files.listDirectory(directory)) {
    if (`${directory}/${name}` !== coverPath) {
      await files.delete(`${directory}/${name}`);
    }
  }
}

async function fetchFile(
  dependencies: TransferDependencies,
  source: FileSource,
  controls: TransferControls,
): Promise<void> {
  const {api, database, files} = dependencies;
  const status = await fetchRemoteStatus(dependencies, source, controls.signal);
  if (!status?.isFileUploaded) {
    return setCacheState(database, source.id, 'none');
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
export async function downloadSourceFile(
  dependencies: TransferDependencies,
  source: FileSource,
  controls: TransferControls,
): Promise<void> {
  const {database, files} = dependencies;
  try {
    await setCacheState(database, source.id, 'downloading');
    await detectFullDisk(files, fetchFile(dependencies, source, controls));
  } catch (error) {
    await deletePartialFiles(files, source);
    if (!controls.signal.aborted) {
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
