import {cancel, listContents, subscribe, unzip} from 'react-native-zip-archive';

import {createSerialQueue, throwIfAborted} from '@core/async';
import {
  type ArchiveReader,
  CorruptArchiveError,
  type ExtractRequest,
} from '@core/platform';

import {getAbsolutePath} from './paths';

/** The library's error codes do not distinguish a full disk from a corrupt entry. */
const WRITE_FAILURE = /ENOSPC|No space left|failed to write/i;

// The library has one cancellation flag, which every call shares and resets.
const enqueueTask = createSerialQueue();

async function listEntries(path: string) {
  try {
    return await listContents(getAbsolutePath(path));
  } catch (error) {
    throw new CorruptArchiveError(error);
  }
}

/** The library's own `signal` option rejects while native code is still writing. */
async function extractEntries({
  path,
  directory,
  signal,
  onProgress,
}: ExtractRequest) {
  throwIfAborted(signal);
  const subscription = subscribe(({progress}) => onProgress?.(progress));
  signal?.addEventListener('abort', cancel);
  try {
    await unzip(getAbsolutePath(path), getAbsolutePath(directory));
  } catch (error) {
    throwIfAborted(signal);
    throw WRITE_FAILURE.test(String(error))
      ? error
      : new CorruptArchiveError(error);
  } finally {
    subscription.remove();
    signal?.removeEventListener('abort', cancel);
  }
}

export const archiveReader: ArchiveReader = {
  listEntries: path => enqueueTask(() => listEntries(path)),
  extract: request => enqueueTask(() => extractEntries(request)),
};
