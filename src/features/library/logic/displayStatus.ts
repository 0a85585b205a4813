import type {SourceSummary} from '@core/corpus';
import type {ConnectionState} from '@core/services';

const WAITING_STATUSES = {
  offline: 'waitingForConnection',
  storageFull: 'waitingForSync',
  failed: 'waitingForSync',
  guest: 'waitingForSignIn',
} as const;

/** Combines a Source's stored status with this device's import and sync state. */
export function getDisplayStatus(
  source: SourceSummary,
  connection: ConnectionState,
  isStoring: boolean,
) {
  if (isStoring) {
    return 'storing';
  }
  if (source.status === 'failed' || source.status === 'transcribing') {
    return source.status;
  }
  if (source.isRefused) {
    return 'refused';
  }
  if (source.status === 'ready' && !source.isDownloading) {
    return 'ready';
  }
  if (connection !== 'online') {
    return WAITING_STATUSES[connection];
  }
  if (source.isDownloading) {
    return 'downloading';
  }
  if (source.type === 'pdf' && !source.isReadable && !source.isFileUploaded) {
    return 'waitingForUpload';
  }
  return source.isReadable ? 'extracting' : 'preparing';
}
