import {isServedByLink, type SourceSummary} from '@core/corpus';

export type FileStatus =
  /** On this device, and on the server or at its link. */
  | 'cached'
  | 'uploadWaiting'
  | 'uploading'
  | 'uploadStopped'
  /** Only on the server. */
  | 'remote'
  /** Only at its link, from which it streams. */
  | 'linked'
  /** An HLS stream, which cannot be cached. */
  | 'streamOnly'
  | 'downloading'
  | 'downloadFailed'
  /** Imported on another device, which has not uploaded it yet. */
  | 'onOtherDevice'
  /** Lost, and not on the server. */
  | 'missing';

export function getFileStatus(
  source: SourceSummary,
  isTransferring: boolean,
): FileStatus {
  const {cacheState, isFileUploaded, transferError, mediaLink} = source;
  const hasOtherCopy = isFileUploaded || mediaLink !== null;
  if (mediaLink?.isHls) {
    return 'streamOnly';
  }
  if (cacheState === 'downloading') {
    return 'downloading';
  }
  if (cacheState !== 'cached') {
    if (!hasOtherCopy) {
      return transferError === 'lost' ? 'missing' : 'onOtherDevice';
    }
    if (cacheState === 'failed') {
      return 'downloadFailed';
    }
    return isServedByLink(source) ? 'linked' : 'remote';
  }
  if (hasOtherCopy) {
    return 'cached';
  }
  if (transferError !== null) {
    return 'uploadStopped';
  }
  return isTransferring ? 'uploading' : 'uploadWaiting';
}
