import type {SourceSummary} from '@core/corpus';
import {isUnextractable} from '@core/pdf';
import type {ConnectionState} from '@core/services';
import {getFileStatus} from '@core/sourceFiles';

/** Returns the reason why this device does not have a PDF's text. */
export function getMissingTextReason(
  source: SourceSummary,
  connection: ConnectionState,
) {
  if (source.status === 'ready' && source.sentenceCount === 0) {
    return 'scan';
  }
  if (isUnextractable(source)) {
    return 'unextractable';
  }
  // The pages are open, so their password is on its way to the server.
  if (source.status === 'failed' && source.errorCode !== 'passwordRequired') {
    return 'failed';
  }
  if (source.isRefused) {
    return 'sourceLimit';
  }
  if (connection === 'online') {
    return getFileStatus(source, false) === 'uploadStopped'
      ? 'uploadStopped'
      : 'preparing';
  }
  return connection === 'guest' ? 'guest' : 'offline';
}
