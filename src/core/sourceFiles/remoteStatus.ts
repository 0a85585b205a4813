import {ApiError} from '@core/api';
import type {SourceSummary} from '@core/corpus';
import {type Database, updateRecord} from '@core/db';

import type {TransferDependencies} from './types';

type UploadFlags = Pick<SourceSummary, 'isFileUploaded' | 'isCoverUploaded'>;

/** Stores what the next sync would pull. The server owns the flags, so no change is logged. */
export function storeUploadFlags(
  database: Database,
  sourceId: string,
  flags: Partial<UploadFlags>,
): Promise<void> {
  return database.write(transaction =>
    updateRecord(transaction, 'source', sourceId, flags),
  );
}

/**
 * Resolves with null if the server does not have the Source. A transfer asks
 * first, because a phone reads a refusal only after it has sent the whole body.
 */
export async function fetchRemoteStatus(
  {api, database}: TransferDependencies,
  source: SourceSummary,
  signal: AbortSignal,
): Promise<(UploadFlags & {remainingBytes: number}) | null> {
  try {
    const status = await api.request('get', '/sources/{id}/file-status', {
      params: {id: source.id},
      signal,
    });
    const {isFileUploaded, isCoverUploaded} = status;
    if (
      isFileUploaded !== source.isFileUploaded ||
      isCoverUploaded !== source.isCoverUploaded
    ) {
      await storeUploadFlags(database, source.id, {
        isFileUploaded,
        isCoverUploaded,
      });
    }
    return status;
  } catch (error) {
    if (error instanceof ApiError && error.code === 'source_not_found') {
      return null;
    }
    throw error;
  }
}
