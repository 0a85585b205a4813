import {getStatusWithoutTranscription} from '@phrasetrail/corpus';

import {getSource, type TranscriptionErrorCode} from '@core/corpus';
import {
  type Database,
  type Queryable,
  type Transaction,
  updateSyncedRecord,
} from '@core/db';

import {getTranscriptionError} from './sourceState';

const COLUMN_NAMES = {
  uploadSha256: 'upload_sha256',
  jobId: 'job_id',
  progress: 'progress',
};

/** This device's request that the server transcribe a Source. */
export interface CloudRequest {
  sourceId: string;
  /** Set once the server expects these bytes, which allows their upload. */
  uploadSha256: string | null;
  jobId: string | null;
  /** From 0 to 1, or null until the job runs. */
  progress: number | null;
  /** A failed request stays, so that Retry knows the model. */
  hasFailed: 0 | 1;
}

/** The oldest is first. */
export function listCloudRequests(
  queryable: Queryable,
): Promise<CloudRequest[]> {
  return queryable.selectAll<CloudRequest>(
    `SELECT source_id AS sourceId, upload_sha256 AS uploadSha256, job_id AS jobId,
      progress, has_failed AS hasFailed
    FROM cloud_transcriptions ORDER BY rowid`,
  );
}

export async function setRequestField<Field extends keyof typeof COLUMN_NAMES>(
  database: Database,
  sourceId: string,
  field: Field,
  value: CloudRequest[Field],
): Promise<void> {
  await database.write(transaction =>
    transaction.modify(
      'cloud_transcriptions',
      `UPDATE cloud_transcriptions SET ${COLUMN_NAMES[field]} = ? WHERE source_id = ?`,
      [value, sourceId],
    ),
  );
}

export async function hasRequest(
  queryable: Queryable,
  sourceId: string,
): Promise<boolean> {
  const sql = 'SELECT 1 FROM cloud_transcriptions WHERE source_id = ?';
  return (await queryable.selectOne(sql, [sourceId])) !== null;
}

/** With a `jobId`, it leaves a newer request alone. */
export async function deleteRequest(
  transaction: Transaction,
  sourceId: string,
  jobId: string | null = null,
): Promise<void> {
  await transaction.modify(
    'cloud_transcriptions',
    'DELETE FROM cloud_transcriptions WHERE source_id = ? AND job_id IS coalesce(?, job_id)',
    [sourceId, jobId],
  );
}

/** Updates or deletes each request whose Source is no longer `transcribing`, and resolves with the others. */
export function settleRequests(database: Database): Promise<CloudRequest[]> {
  return database.write(async transaction => {
    const activeRequests: CloudRequest[] = [];
    for (const request of await listCloudRequests(transaction)) {
      const {sourceId, hasFailed} = request;
      const source = await getSource(transaction, sourceId);
      if (source?.status === 'transcribing' && !hasFailed) {
        activeRequests.push(request);
      } else if (!source || !getTranscriptionError(source)) {
        await deleteRequest(transaction, sourceId);
      } else if (!hasFailed) {
        await transaction.modify(
          'cloud_transcriptions',
          'UPDATE cloud_transcriptions SET has_failed = 1 WHERE source_id = ?',
          [sourceId],
        );
      }
    }
    return activeRequests;
  });
}

export function insertRequest(
  database: Database,
  sourceId: string,
): Promise<void> {
  return database.write(async transaction => {
    await transaction.modify(
      'cloud_transcriptions',
      'REPLACE INTO cloud_transcriptions (source_id) VALUES (?)',
      [sourceId],
    );
    await updateSyncedRecord(transaction, 'source', sourceId, {
      status: 'transcribing',
      errorCode: null,
    });
  });
}

/** Has no effect on a request that was cancelled meanwhile. */
export function storeFailure(
  database: Database,
  sourceId: string,
  errorCode: TranscriptionErrorCode,
): Promise<void> {
  return database.write(async transaction => {
    if (await hasRequest(transaction, sourceId)) {
      await updateSyncedRecord(transaction, 'source', sourceId, {
        status: 'failed',
        errorCode,
      });
    }
  });
}

/** The server cancels the Source's job when it receives the new status, so this works offline. */
export function withdrawRequest(
  database: Database,
  sourceId: string,
): Promise<void> {
  return database.write(async transaction => {
    await deleteRequest(transaction, sourceId);
    const source = await getSource(transaction, sourceId);
    if (
      source &&
      (source.status === 'transcribing' || getTranscriptionError(source))
    ) {
      await updateSyncedRecord(transaction, 'source', sourceId, {
        status: getStatusWithoutTranscription(source),
        errorCode: null,
      });
    }
  });
}
