import type {SourceSummary} from '@core/corpus';

export type FileStatus =
  /** On this device and on the server. */
  | 'cached'
  | 'uploadWaiting'
  | 'uploading'
  | 'uploadStopped'
  /** Only on the server. */
  | 'remote'
  | 'downloading'
  | 'downloadFailed'
  /** Neither on this device nor on the server. */
  | 'missing';

export function getFileStatus(
  {cacheState, isFileUploaded, transferError}: SourceSummary,
  isTransferring: boolean,
): FileStatus {
  if (cacheState === 'downloading') {
    return 'downloading';
  }
  if (cacheState !== 'cached') {
    if (!isFileUploaded) {
      return 'missing';
    }
    return cacheState === 'failed' ? 'downloadFailed' : 'remote';
  }
  if (isFileUploaded) {
    return 'cached';
  }
  if (transferError !== null) {
    return 'uploadStopped';
  }
  return isTransferring ? 'uploading' : 'uploadWaiting';
}
