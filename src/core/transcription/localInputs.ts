import {throwIfAborted} from '@core/async';
import {getLocalFile, getSource, getSourceFilePath} from '@core/corpus';

import {attributeFailure, TranscriptionError} from './localError';
import type {LocalDependencies, RunControls} from './localTypes';

export async function ensureModel(
  {speechModel}: LocalDependencies,
  {signal, onProgress}: RunControls,
): Promise<void> {
  const unsubscribe = speechModel.store.subscribe(state => {
    if (state.status === 'downloading') {
      onProgress({phase: 'downloadingModel', progress: state.progress});
    }
  });
  await attributeFailure(
    'modelDownloadFailed',
    speechModel.ensureDownloaded(signal).finally(unsubscribe),
  );
}

/** An abort ends the wait only, not the download. */
async function waitForDownload(
  {sourceFiles}: LocalDependencies,
  sourceId: string,
  {signal, onProgress}: RunControls,
): Promise<void> {
  throwIfAborted(signal);
  const unsubscribe = sourceFiles.progressStore.subscribe(transfers => {
    const progress = transfers[sourceId];
    if (progress !== undefined) {
      onProgress({phase: 'downloadingMedia', progress});
    }
  });
  await Promise.race([
    sourceFiles.downloadFile(sourceId),
    new Promise(resolve => signal.addEventListener('abort', resolve)),
  ]).finally(unsubscribe);
  throwIfAborted(signal);
}

/** Resolves with the file that the learner plays, after downloading it if necessary. */
export async function ensureMedia(
  dependencies: LocalDependencies,
  sourceId: string,
  controls: RunControls,
): Promise<{path: string; sha256: string}> {
  await waitForDownload(dependencies, sourceId, controls);
  const source = await getSource(dependencies.database, sourceId);
  const file = source?.cacheState === 'cached' && getLocalFile(source);
  if (!file) {
    throw new TranscriptionError(
      source?.transferError === 'diskFull' ? 'diskFull' : 'mediaUnavailable',
      `Source ${sourceId} has no file on this device`,
    );
  }
  return {path: getSourceFilePath(source), sha256: file.sha256};
}
